import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {useLocalDate} from '../../data/stores/clockStore';
import {getMonth, getMonthWeeks} from '../../logic/dates/calendar';
import {useTheme} from '../../styles/ThemeContext';
import {getActivityColors} from './activityColors';

const COLUMN_COUNT = 7;
const ROW_COUNT = 6;
const CELL_PITCH = 10;
const CELL_SIZE = 8;

/** One month as a grid of weeks. Dates after today are outlined. */
export default function ActivityMonth({month, kindCounts}) {
  const {colors} = useTheme();
  const localDate = useLocalDate();
  const cellColors = getActivityColors(colors);
  const gridDates = getMonthWeeks(month).flat();

  return (
    <View style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`-1 -1 ${COLUMN_COUNT * CELL_PITCH} ${ROW_COUNT * CELL_PITCH}`}>
        {gridDates.map(
          (date, index) =>
            getMonth(date) === month && (
              <Rect
                key={date}
                x={(index % COLUMN_COUNT) * CELL_PITCH}
                y={Math.floor(index / COLUMN_COUNT) * CELL_PITCH}
                width={CELL_SIZE}
                height={CELL_SIZE}
                rx={2.5}
                fill={
                  date > localDate
                    ? 'none'
                    : cellColors[kindCounts.get(date) ?? 0]
                }
                stroke={date > localDate ? colors.border : 'none'}
                strokeWidth={0.6}
              />
            ),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {aspectRatio: COLUMN_COUNT / ROW_COUNT},
});
