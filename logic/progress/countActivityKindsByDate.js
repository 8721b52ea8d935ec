import {ACTIVITY_KINDS, getActiveDates} from '../streaks/monthlyActivity';

/** Maps each active date of `months` to its number of activity kinds, 1 to 3. */
export function countActivityKindsByDate(monthlyActivities, months) {
  const periodActivities = monthlyActivities.filter(({month}) =>
    months.includes(month),
  );
  const kindCounts = new Map();
  for (const kind of ACTIVITY_KINDS) {
    for (const date of new Set(getActiveDates(periodActivities, kind))) {
      kindCounts.set(date, (kindCounts.get(date) ?? 0) + 1);
    }
  }
  return kindCounts;
}
