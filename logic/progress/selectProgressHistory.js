import {getMonth} from '../dates/calendar';
import {getLocalDate} from '../dates/localDates';

/** `firstMonth` is the earliest month with anything to chart, or null. */
export function selectProgressHistory({
  monthlyActivities,
  memoryVerses,
  answers,
}) {
  const memorizedVerses = memoryVerses.filter(
    verse => verse.status === 'memorized',
  );
  const memorizedDates = memorizedVerses.map(verse =>
    getLocalDate(verse.memorizedAt ?? verse.createdAt),
  );
  const answeredDates = answers.map(answer => answer.answeredAt);
  const months = new Set([
    ...monthlyActivities.map(({month}) => month),
    ...memorizedDates.map(getMonth),
    ...answeredDates.map(getMonth),
  ]);
  const [firstMonth = null] = [...months].sort();
  return {
    monthlyActivities,
    memorizedVerses,
    memorizedDates,
    answeredDates,
    firstMonth,
  };
}
