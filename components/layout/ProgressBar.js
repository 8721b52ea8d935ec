import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useAnimatedNumber} from '../../styles/motion';
import {RADII} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';

/** `progress` runs from 0 to 1. */
export default function ProgressBar({progress, label, style}) {
  const styles = useThemedStyles(createStyles);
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
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    track: {
      backgroundColor: colors.border,
      borderRadius: RADII.pill,
      height: 6,
      overflow: 'hidden',
    },
    fill: {
      backgroundColor: colors.accent,
      borderRadius: RADII.pill,
      height: '100%',
    },
  });
}
