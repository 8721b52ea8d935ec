import {StyleSheet} from 'react-native';

import {SPACING} from '../../styles/spacing';
import AppText from '../text/AppText';

export default function GroupHeading({title, style}) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="textMuted"
      style={[styles.heading, style]}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {paddingVertical: SPACING.sm},
});
