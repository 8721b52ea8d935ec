import {addDays, getEpochDay} from '../dates/localDates';

/** `epochDays` may be in any order, and may repeat. */
export function calculateEpochDayStreak(epochDays, localDate) {
  const sortedDays = new Int32Array([...new Set(epochDays)]).sort();
  if (sortedDays.length === 0) {
    return {current: 0, best: 0, lastDate: null};
  }

  const today = getEpochDay(localDate);
  let runLength = 0;
  let current = 0;
  let best = 0;
  sortedDays.forEach((day, index) => {
    runLength = day - 1 === sortedDays[index - 1] ? runLength + 1 : 1;
    best = Math.max(best, runLength);
    // Travel or a wrong clock can leave days after `today`. They may extend the
    // current run, but a gap before them does not end it.
    if (day >= today - 1) {
      current = Math.max(current, runLength);
    }
  });

  const lastDay = sortedDays[sortedDays.length - 1];
  return {current, best, lastDate: addDays(localDate, lastDay - today)};
}

/** `activeDates` are localDates in any order, and may repeat. */
export function calculateStreak(activeDates, localDate) {
  return calculateEpochDayStreak(activeDates.map(getEpochDay), localDate);
}
