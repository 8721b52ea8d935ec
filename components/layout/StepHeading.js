import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../styles/spacing';
import Chip from '../buttons/Chip';
import AppText from '../text/AppText';

/** The title of a picker's step, with a chip that returns to the step before it. */
export default function StepHeading({title, backLabel, onBack}) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      <Chip icon="chevron-left" label={backLabel} onPress={onBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: {flexShrink: 1},
});
