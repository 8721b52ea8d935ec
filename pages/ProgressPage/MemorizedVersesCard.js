import {getMonth} from '../../logic/dates/calendar';
import {translate} from '../../logic/localization/translate';
import {
  countDatesThroughMonth,
  describeMonthlyValues,
} from '../../logic/progress/progressPeriods';
import ChartCard from './ChartCard';
import LineSeries from './LineSeries';
import MonthlyChart from './MonthlyChart';

export default function MemorizedVersesCard({memorizedDates, months}) {
  const totals = countDatesThroughMonth(memorizedDates, months);
  const count = totals[totals.length - 1];
  const periodCount = memorizedDates.filter(date =>
    months.includes(getMonth(date)),
  ).length;

  return (
    <ChartCard
      title={translate('progressPage.verses.title')}
      caption={translate('progressPage.verses.caption', {
        count,
        total: count.toLocaleString('en'),
        periodCount,
      })}
      summary={translate('progressPage.verses.summary', {
        values: describeMonthlyValues(months, totals),
      })}>
      {count > 0 && (
        <MonthlyChart months={months} values={totals} Series={LineSeries} />
      )}
    </ChartCard>
  );
}
