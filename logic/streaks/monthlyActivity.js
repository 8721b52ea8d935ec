import {getMonth} from '../dates/calendar';
import {getEpochDay} from '../dates/localDates';
import {calculateEpochDayStreak} from './calculateStreak';

// A monthlyActivity record lists days of the month for each kind. Day numbers,
// unlike localDates, keep the record of a fully active month under 1 KB.
export const ACTIVITY_KINDS = ['reading', 'prayer', 'journal'];

function splitLocalDate(localDate) {
  return {month: getMonth(localDate), day: Number(localDate.slice(8))};
}

export function createMonthlyActivityId(localDate, installationId) {
  return `${getMonth(localDate)}:${installationId}`;
}

/** Returns the fields to write, or null if `localDate` is already listed. */
export function addActiveDate(monthlyActivity, kind, localDate) {
  const {month, day} = splitLocalDate(localDate);
  if (!monthlyActivity) {
    return {month, reading: [], prayer: [], journal: [], [kind]: [day]};
  }
  const days = monthlyActivity[kind];
  if (days.includes(day)) {
    return null;
  }
  return {[kind]: [...days, day].sort((first, second) => first - second)};
}

/** Returns the fields to write, or null if `localDate` is not listed. */
export function removeActiveDate(monthlyActivity, kind, localDate) {
  const {day} = splitLocalDate(localDate);
  const days = monthlyActivity?.[kind] ?? [];
  if (!days.includes(day)) {
    return null;
  }
  return {[kind]: days.filter(activeDay => activeDay !== day)};
}

/** Returns unordered localDates; a date repeats once per active installation. */
export function getActiveDates(monthlyActivities, kind) {
  return monthlyActivities.flatMap(({month, [kind]: days}) =>
    days.map(day => `${month}-${String(day).padStart(2, '0')}`),
  );
}

export function selectStreak(monthlyActivities, kind, localDate) {
  // This runs on the first pray tap of a day, so it parses one date per month.
  const epochDays = monthlyActivities.flatMap(({month, [kind]: days}) => {
    const firstEpochDay = getEpochDay(`${month}-01`);
    return days.map(day => firstEpochDay + day - 1);
  });
  return {kind, ...calculateEpochDayStreak(epochDays, localDate)};
}

/** Returns `{reading, prayer, journal}`. */
export function selectStreaks(monthlyActivities, localDate) {
  return Object.fromEntries(
    ACTIVITY_KINDS.map(kind => [
      kind,
      selectStreak(monthlyActivities, kind, localDate),
    ]),
  );
}
