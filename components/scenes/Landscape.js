import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import landscapes from './landscapes.json';

const WIDTH = 390;
const HEIGHT = 170;

const SUN_CIRCLES = [
  {cx: 278, cy: 58, r: 58, opacity: 0.16},
  {cx: 278, cy: 58, r: 42, opacity: 0.3},
  {cx: 278, cy: 58, r: 27},
];
const MOON_AND_STAR_CIRCLES = [
  {cx: 278, cy: 40, r: 36, opacity: 0.06},
  {cx: 278, cy: 40, r: 25, opacity: 0.12},
  {cx: 278, cy: 40, r: 15},
  {cx: 22, cy: 30, r: 1, opacity: 0.7},
  {cx: 112, cy: 34, r: 0.8, opacity: 0.5},
  {cx: 164, cy: 46, r: 0.9, opacity: 0.6},
  {cx: 204, cy: 34, r: 1, opacity: 0.7},
  {cx: 230, cy: 44, r: 0.8, opacity: 0.5},
  {cx: 352, cy: 24, r: 1, opacity: 0.7},
  {cx: 376, cy: 36, r: 0.9, opacity: 0.6},
];

function Landscape({theme, style}) {
  const {colors, isDark, scene} = theme;
  const circles = isDark ? MOON_AND_STAR_CIRCLES : SUN_CIRCLES;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMin slice">
        {circles.map((circle, index) => (
          <Circle key={index} fill={colors.sun} {...circle} />
        ))}
        {landscapes[scene].map(({path, color, opacity}, index) => (
          <Path key={index} d={path} fill={colors[color]} opacity={opacity} />
        ))}
      </Svg>
    </View>
  );
}

export default memo(Landscape);

const styles = StyleSheet.create({
  frame: {aspectRatio: WIDTH / HEIGHT, pointerEvents: 'none', width: '100%'},
});
