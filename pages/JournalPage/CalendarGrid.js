import {StyleSheet, View} from 'react-native';

import AppText from '../../components/text/AppText';
import {useRecordsById} from '../../data/stores/recordHooks';
import {
  getMonth,
  getMonthWeeks,
  getWeekDates,
} from '../../logic/dates/calendar';
import {formatDate} from '../../logic/dates/formatDates';
import CalendarDay from './CalendarDay';

/** The days of `month`, or those of the current week if `month` is null. */
export default function CalendarGrid({month, today}) {
  const weeks = month ? getMonthWeeks(month) : [getWeekDates(today)];
  const journalEntries = useRecordsById('journalEntry', weeks.flat());
  const entryDates = new Set(journalEntries?.map(entry => entry?.date));

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(localDate => (
          <AppText
            key={localDate}
            variant="tabLabel"
            color="textMuted"
            align="center"
            style={styles.cell}>
            {formatDate(localDate, 'weekday')[0]}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(localDate =>
            month && getMonth(localDate) !== month ? (
              <View key={localDate} style={styles.cell} />
            ) : (
              <CalendarDay
                key={localDate}
                localDate={localDate}
                today={today}
                hasEntry={entryDates.has(localDate)}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {flexDirection: 'row'},
  cell: {flex: 1},
});
