import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useAnimatedNumber} from '../../styles/motion';
import {RADII} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';

const THUMB_TRAVEL = 20;

/** The picture of a switch. The enclosing row is the control. */
export default function SwitchIndicator({isOn}) {
  const styles = useThemedStyles(createStyles);
  const offset = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
      />
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    track: {
      backgroundColor: colors.border,
      borderRadius: RADII.pill,
      padding: 3,
      width: 50,
    },
    trackOn: {backgroundColor: colors.accent},
    thumb: {
      backgroundColor: colors.textMuted,
      borderRadius: RADII.pill,
      height: 24,
      width: 24,
    },
    thumbOn: {backgroundColor: colors.onAccent},
  });
}
