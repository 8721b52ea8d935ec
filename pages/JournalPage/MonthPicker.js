import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Divider from '../../components/layout/Divider';
import {useRecordIds} from '../../data/stores/recordHooks';
import {getMonth, getMonthsOfYear, getYear} from '../../logic/dates/calendar';
import {formatDate} from '../../logic/dates/formatDates';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';

const COLUMN_COUNT = 4;

/** Returns whole rows of years, from that of `today` back to `earliestYear`. */
function listYears(today, earliestYear) {
  const yearCount = getYear(today) - earliestYear + 1;
  const length = Math.ceil(yearCount / COLUMN_COUNT) * COLUMN_COUNT;
  return Array.from({length}, (_, index) => getYear(today) - index);
}

export default function MonthPicker({month, today, onSelectMonth}) {
  const entryDates = useRecordIds('journalEntry');
  const [selectedYear, setSelectedYear] = useState(getYear(month));
  // Selecting the last year adds a row, so that any year can be reached.
  const earliestYear = Math.min(
    getYear(entryDates?.[0] ?? today),
    selectedYear - 1,
  );
  const optionStyle = [styles.option, useIsLargeText() && styles.wideOption];

  return (
    <View style={styles.picker}>
      <View style={styles.options}>
        {listYears(today, earliestYear).map(year => (
          <Button
            key={year}
            isCompact
            role="radio"
            aria-checked={year === selectedYear}
            variant={year === selectedYear ? 'filled' : 'plain'}
            label={String(year)}
            onPress={() => setSelectedYear(year)}
            style={optionStyle}
          />
        ))}
      </View>
      <Divider />
      <View style={styles.options}>
        {getMonthsOfYear(selectedYear).map(optionMonth => (
          <Button
            key={optionMonth}
            isCompact
            aria-label={formatDate(`${optionMonth}-01`, 'monthYear')}
            variant={optionMonth === month ? 'soft' : 'plain'}
            label={formatDate(`${optionMonth}-01`, 'shortMonth')}
            disabled={optionMonth > getMonth(today)}
            onPress={() => onSelectMonth(optionMonth)}
            style={optionStyle}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: SPACING.sm, padding: SPACING.xs},
  options: {flexDirection: 'row', flexWrap: 'wrap'},
  option: {paddingHorizontal: 0, width: `${100 / COLUMN_COUNT}%`},
  wideOption: {width: '50%'},
});
