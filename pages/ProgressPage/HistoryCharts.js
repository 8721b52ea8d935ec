import {useState} from 'react';

import {useLocalDate} from '../../data/stores/clockStore';
import {getPeriodMonths} from '../../logic/progress/progressPeriods';
import ActivityCalendarCard from './ActivityCalendarCard';
import AnsweredPrayersCard from './AnsweredPrayersCard';
import BookChartCard from './BookChartCard';
import MemorizedVersesCard from './MemorizedVersesCard';
import PeriodStepper from './PeriodStepper';

export default function HistoryCharts({history}) {
  const localDate = useLocalDate();
  const [yearsAgo, setYearsAgo] = useState(0);
  const months = getPeriodMonths(localDate, yearsAgo);
  const {firstMonth} = history;

  return (
    <>
      <PeriodStepper
        months={months}
        yearsAgo={yearsAgo}
        hasEarlierPeriod={firstMonth !== null && firstMonth < months[0]}
        onChange={setYearsAgo}
      />
      <ActivityCalendarCard
        monthlyActivities={history.monthlyActivities}
        months={months}
      />
      <MemorizedVersesCard
        memorizedDates={history.memorizedDates}
        months={months}
      />
      <AnsweredPrayersCard
        answeredDates={history.answeredDates}
        months={months}
      />
      {history.memorizedVerses.length > 0 && (
        <BookChartCard memorizedVerses={history.memorizedVerses} />
      )}
    </>
  );
}
