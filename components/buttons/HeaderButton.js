import {StyleSheet} from 'react-native';

import {SPACING} from '../../styles/spacing';
import AppText from '../text/AppText';
import Touchable from './Touchable';

/** A text button for PageHeader. Its label grows no more than the bar's title. */
export default function HeaderButton({label, ...touchableProps}) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <AppText variant="barTitle" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {justifyContent: 'center', paddingHorizontal: SPACING.md},
});
