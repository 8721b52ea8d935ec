import {translate} from '../../logic/localization/translate';
import {
  countDatesByMonth,
  describeMonthlyValues,
} from '../../logic/progress/progressPeriods';
import BarSeries from './BarSeries';
import ChartCard from './ChartCard';
import MonthlyChart from './MonthlyChart';

export default function AnsweredPrayersCard({answeredDates, months}) {
  const monthlyCounts = countDatesByMonth(answeredDates, months);
  const periodCount = monthlyCounts.reduce((sum, count) => sum + count);

  return (
    <ChartCard
      title={translate('progressPage.answers.title')}
      caption={translate('progressPage.answers.caption', {
        count: answeredDates.length,
        total: answeredDates.length.toLocaleString('en'),
        periodCount,
      })}
      summary={translate('progressPage.answers.summary', {
        values: describeMonthlyValues(months, monthlyCounts),
      })}>
      {periodCount > 0 && (
        <MonthlyChart
          months={months}
          values={monthlyCounts}
          Series={BarSeries}
        />
      )}
    </ChartCard>
  );
}
