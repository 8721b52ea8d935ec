import {Rect} from 'react-native-svg';

import {useTheme} from '../../styles/ThemeContext';

export default function BarSeries({points, baselineY, columnWidth}) {
  const {colors} = useTheme();
  const barWidth = 0.6 * columnWidth;

  return points.map(({x, y}, index) => (
    <Rect
      key={index}
      x={x - barWidth / 2}
      y={y}
      width={barWidth}
      height={baselineY - y}
      rx={4}
      fill={colors.accent}
    />
  ));
}
