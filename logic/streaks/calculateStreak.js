import {countDaysBetween, getEpochDay} from '../dates/localDates';

/** `activeDates` are localDates in any order, and may repeat. */
export function calculateStreak(activeDates, localDate) {
  const sortedDates = [...new Set(activeDates)].sort();
  if (sortedDates.length === 0) {
    return {current: 0, best: 0, lastDate: null};
  }

  let runLength = 0;
  let best = 0;
  let previousEpochDay = -Infinity;
  for (const date of sortedDates) {
    const epochDay = getEpochDay(date);
    runLength = epochDay === previousEpochDay + 1 ? runLength + 1 : 1;
    best = Math.max(best, runLength);
    previousEpochDay = epochDay;
  }

  const lastDate = sortedDates[sortedDates.length - 1];
  // lastDate is later than localDate after a move to an earlier time zone.
  const isCurrent = countDaysBetween(lastDate, localDate) <= 1;
  return {current: isCurrent ? runLength : 0, best, lastDate};
}
