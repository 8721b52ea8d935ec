import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {TIMINGS, useAnimatedNumber} from '../../styles/motion';
import {useThemedStyles} from '../../styles/ThemeContext';
import Icon from '../text/Icon';

const SIZE = 28;

/** The picture of a round checkbox. The enclosing row is the control. */
export default function CheckCircle({isChecked, testID}) {
  const styles = useThemedStyles(createStyles);
  const scale = useAnimatedNumber(isChecked ? 1 : 0.4, {
    timing: TIMINGS.overshoot,
  });
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  if (!isChecked) {
    return <View style={[styles.circle, styles.outline]} />;
  }
  return (
    <Animated.View
      testID={testID}
      style={[styles.circle, styles.fill, fillStyle]}>
      <Icon name="check" size={18} color="onAccent" />
    </Animated.View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    circle: {borderRadius: SIZE / 2, height: SIZE, width: SIZE},
    outline: {borderColor: colors.textMuted, borderWidth: 1.5},
    fill: {
      alignItems: 'center',
      backgroundColor: colors.accent,
      justifyContent: 'center',
    },
  });
}
