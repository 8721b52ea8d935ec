import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {useAnimatedNumber} from '../../styles/motion';
import {useTheme} from '../../styles/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `progress` runs from 0 to 1. Text beside the ring states it for screen readers. */
export default function ProgressRing({progress, size = 46, children}) {
  const {colors} = useTheme();
  const strokeWidth = Math.max(3, size / 12);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const dashOffset = useAnimatedNumber(circumference * (1 - progress));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: dashOffset.get(),
  }));
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth,
  };

  return (
    <View aria-hidden style={[styles.ring, {width: size, height: size}]}>
      <View style={styles.startAtTop}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.accentSoft} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors.accent}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap={progress > 0 ? 'round' : 'butt'}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  startAtTop: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
