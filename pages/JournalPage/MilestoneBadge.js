import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import Icon from '../../components/text/Icon';
import {TIMINGS, useAnimatedNumber} from '../../styles/motion';
import {RADII} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';

export default function MilestoneBadge() {
  const styles = useThemedStyles(createStyles);
  const scale = useAnimatedNumber(1, {
    initialValue: 0.4,
    timing: TIMINGS.overshoot,
  });
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  return (
    <Animated.View style={[styles.badge, scaleStyle]}>
      <Icon name="auto-awesome" color="onAccent" />
    </Animated.View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    badge: {
      alignItems: 'center',
      backgroundColor: colors.accent,
      borderRadius: RADII.pill,
      height: 44,
      justifyContent: 'center',
      width: 44,
    },
  });
}
