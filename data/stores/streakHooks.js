import {
  ACTIVITY_KINDS,
  selectStreak,
} from '../../logic/streaks/monthlyActivity';
import {useLocalDate} from './clockStore';
import {memoizeLastCall} from './memoizeLastCall';
import {useRecords} from './recordHooks';

const streakSelectors = Object.fromEntries(
  ACTIVITY_KINDS.map(kind => [kind, memoizeLastCall(selectStreak)]),
);

/** Returns `{kind, current, best, lastDate}`, or undefined while it loads. */
export function useStreak(kind) {
  const monthlyActivities = useRecords('monthlyActivity');
  const localDate = useLocalDate();
  return (
    monthlyActivities &&
    streakSelectors[kind](monthlyActivities, kind, localDate)
  );
}

/** Returns `{reading, prayer, journal}`, or undefined while they load. */
export function useStreaks() {
  const reading = useStreak('reading');
  const prayer = useStreak('prayer');
  const journal = useStreak('journal');
  return reading && {reading, prayer, journal};
}
