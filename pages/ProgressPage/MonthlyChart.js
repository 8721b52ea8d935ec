import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import AppText from '../../components/text/AppText';
import {formatMonth} from '../../logic/progress/progressPeriods';
import {useTheme} from '../../styles/ThemeContext';

const CHART_HEIGHT = 132;
const BASELINE_Y = 127;
const MAX_VALUE_HEIGHT = 100;
const LABEL_OFFSET = 4;

/** Plots one value per month with `Series`. At least one value must be positive. */
export default function MonthlyChart({months, values, Series}) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const columnWidth = width / months.length;
  const maxValue = Math.max(...values);
  // A label of three digits is wider than its column.
  const labelInterval = maxValue < 100 ? 1 : 2;
  const points = values.map((value, index) => ({
    value,
    x: (index + 0.5) * columnWidth,
    y: BASELINE_Y - (value / maxValue) * MAX_VALUE_HEIGHT,
    hasLabel: value > 0 && (index + 1) % labelInterval === 0,
  }));

  function getLabelFrame({x, y}) {
    return {
      bottom: CHART_HEIGHT - y + LABEL_OFFSET,
      left: x - columnWidth,
      width: 2 * columnWidth,
    };
  }

  return (
    <>
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Line
            x1={0}
            y1={BASELINE_Y}
            x2={width}
            y2={BASELINE_Y}
            stroke={colors.border}
          />
          <Series
            points={points}
            baselineY={BASELINE_Y}
            columnWidth={columnWidth}
          />
        </Svg>
        {points.map(
          (point, index) =>
            point.hasLabel && (
              <AppText
                key={months[index]}
                variant="tabLabel"
                align="center"
                style={[styles.valueLabel, getLabelFrame(point)]}>
                {point.value}
              </AppText>
            ),
        )}
      </View>
      <View style={styles.axis}>
        {months.map(month => (
          <AppText
            key={month}
            variant="tabLabel"
            color="textMuted"
            align="center"
            style={styles.monthLabel}>
            {formatMonth(month, 'shortMonth')[0]}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  valueLabel: {position: 'absolute'},
  axis: {flexDirection: 'row'},
  monthLabel: {flex: 1},
});
