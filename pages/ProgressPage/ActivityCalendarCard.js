import {StyleSheet, View} from 'react-native';

import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {countActivityKindsByDate} from '../../logic/progress/countActivityKindsByDate';
import {
  countDatesByMonth,
  describeMonthlyValues,
  formatMonth,
} from '../../logic/progress/progressPeriods';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import ActivityLegend from './ActivityLegend';
import ActivityMonth from './ActivityMonth';
import ChartCard from './ChartCard';

export default function ActivityCalendarCard({monthlyActivities, months}) {
  const isLargeText = useIsLargeText();
  const kindCounts = countActivityKindsByDate(monthlyActivities, months);
  const dayCounts = countDatesByMonth([...kindCounts.keys()], months);

  return (
    <ChartCard
      title={translate('progressPage.calendar.title')}
      caption={translate('progressPage.calendar.caption', {
        count: kindCounts.size,
      })}
      summary={translate('progressPage.calendar.summary', {
        values: describeMonthlyValues(months, dayCounts),
      })}>
      <View style={styles.months}>
        {months.map(month => (
          <View
            key={month}
            style={isLargeText ? styles.wideMonth : styles.month}>
            <AppText variant="smallLabel" color="textMuted">
              {formatMonth(month, 'shortMonth')}
            </AppText>
            <ActivityMonth month={month} kindCounts={kindCounts} />
          </View>
        ))}
      </View>
      <ActivityLegend />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  month: {gap: 2, width: '22.5%'},
  wideMonth: {gap: 2, width: '47%'},
});
