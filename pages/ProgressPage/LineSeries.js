import {Circle, Polygon, Polyline} from 'react-native-svg';

import {useTheme} from '../../styles/ThemeContext';

export default function LineSeries({points, baselineY}) {
  const {colors} = useTheme();
  const lastPoint = points[points.length - 1];
  const line = points.map(({x, y}) => `${x},${y}`).join(' ');
  const area = `${points[0].x},${baselineY} ${line} ${lastPoint.x},${baselineY}`;

  return (
    <>
      <Polygon points={area} fill={colors.accentSoft} />
      <Polyline
        points={line}
        fill="none"
        stroke={colors.accent}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={2.5}
      />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={4} fill={colors.accent} />
    </>
  );
}
