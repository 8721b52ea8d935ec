import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import Column from './Column';
import ProgressBar from './ProgressBar';
import StaticProgressBar from './StaticProgressBar';

const AnimatedBar = memo(ProgressBar);
const StaticBar = memo(StaticProgressBar);

/** A bar for each step. `step` starts at 1, and `progress` runs from 0 to 1 within it. */
export default function StepProgress({
  step,
  stepCount,
  progress,
  isAnimated = true,
}) {
  const Bar = isAnimated ? AnimatedBar : StaticBar;

  function getBarProgress(index) {
    return Math.min(1, Math.max(0, step - 1 + progress - index));
  }

  return (
    <Column
      accessible
      role="progressbar"
      aria-label={translate('steps.position', {step, stepCount})}>
      <View aria-hidden style={styles.bars}>
        {Array.from({length: stepCount}, (_, index) => (
          <Bar
            key={index}
            progress={getBarProgress(index)}
            style={styles.bar}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', gap: SPACING.xs, paddingBottom: SPACING.sm},
  bar: {flex: 1},
});
