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

/** Returns whole rows of years, from that of `today` back to that of `earliestDate`. */
function listYears(today, earliestDate = today) {
  const yearCount = Math.max(1, getYear(today) - getYear(earliestDate) + 1);
  const length = Math.ceil(yearCount / COLUMN_COUNT) * COLUMN_COUNT;
  return Array.from({length}, (_, index) => getYear(today) - index);
}

export default function MonthPicker({month, today, onSelectMonth}) {
  const entryDates = useRecordIds('journalEntry');
  const [selectedYear, setSelectedYear] = useState(getYear(month));
  const optionStyle = [styles.option, useIsLargeText() && styles.wideOption];

  return (
    <View style={styles.picker}>
      <View style={styles.options}>
        {listYears(today, entryDates?.[0]).map(year => (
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
