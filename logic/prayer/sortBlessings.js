import {compareCodeUnits} from '../text/compareCodeUnits';

/** Returns a copy of `blessings`, most recent first. */
export function sortBlessings(blessings) {
  return [...blessings].sort(
    (first, second) =>
      compareCodeUnits(second.date, first.date) ||
      compareCodeUnits(second.createdAt, first.createdAt),
  );
}
