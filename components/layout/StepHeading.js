import {StyleSheet, View} from 'react-native';

import Chip from '../buttons/Chip';
import AppText from '../text/AppText';
import AdaptiveRow from './AdaptiveRow';

/** The title of a picker's step, with a chip that returns to the step before it. */
export default function StepHeading({title, hint, backLabel, onBack}) {
  return (
    <AdaptiveRow>
      <View style={styles.text}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      </View>
      <Chip icon="chevron-left" label={backLabel} onPress={onBack} />
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  text: {flexGrow: 1, flexShrink: 1},
});
