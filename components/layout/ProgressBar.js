import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useAnimatedNumber} from '../../styles/motion';
import {useThemedStyles} from '../../styles/ThemeContext';
import {createProgressBarStyles} from './progressBarStyles';

/** `progress` runs from 0 to 1. */
export default function ProgressBar({progress, label, style}) {
  const styles = useThemedStyles(createProgressBarStyles);
  const percentage = Math.round(progress * 100);
  const width = useAnimatedNumber(percentage);
  const fillStyle = useAnimatedStyle(() => ({width: `${width.get()}%`}));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}>
      <Animated.View style={[styles.fill, styles.roundedFill, fillStyle]} />
    </View>
  );
}
