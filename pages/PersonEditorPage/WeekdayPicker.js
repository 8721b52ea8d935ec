import {StyleSheet, useWindowDimensions, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import AppText from '../../components/text/AppText';
import {formatWeekday, WEEKDAYS} from '../../logic/prayer/schedules';
import {useColumnPadding} from '../../styles/layoutHooks';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';

export default function WeekdayPicker({weekdays, onChange}) {
  const styles = useThemedStyles(createStyles);
  const {width, fontScale} = useWindowDimensions();
  const columnWidth = width - 2 * useColumnPadding();
  const minCellWidth = MIN_TARGET_SIZE * Math.max(fontScale, 1);
  const isSingleRow = columnWidth >= WEEKDAYS.length * minCellWidth;

  function toggleWeekday(weekday) {
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter(selectedWeekday => selectedWeekday !== weekday)
        : [...weekdays, weekday].sort(),
    );
  }

  return (
    <View style={isSingleRow ? styles.row : styles.grid}>
      {WEEKDAYS.map(weekday => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(weekday, 'weekday')}
            onPress={() => toggleWeekday(weekday)}
            style={[
              styles.cell,
              isSingleRow ? {minWidth: minCellWidth} : styles.gridCell,
              isSelected && styles.selectedCell,
            ]}>
            <AppText
              variant="captionStrong"
              color={isSelected ? 'onAccent' : 'text'}>
              {formatWeekday(weekday, 'shortWeekday')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    row: {flexDirection: 'row', justifyContent: 'space-between'},
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
    cell: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: RADII.pill,
      borderWidth: 1,
      justifyContent: 'center',
    },
    gridCell: {minWidth: '22%', paddingHorizontal: SPACING.md},
    selectedCell: {backgroundColor: colors.accent, borderColor: colors.accent},
  });
}
