import {ACTIVITY_KINDS} from '../streaks/monthlyActivity';

const COUNT_FIELD_NAMES = ['correctCount', 'missedCount'];

function mergeActiveDays(winner, loser) {
  return ACTIVITY_KINDS.filter(kind =>
    loser[kind].some(day => !winner[kind].includes(day)),
  ).map(kind => [
    kind,
    Array.from(new Set([...winner[kind], ...loser[kind]])).sort(
      (first, second) => first - second,
    ),
  ]);
}

function mergeCounts(winner, loser) {
  return COUNT_FIELD_NAMES.filter(name => loser[name] > winner[name]).map(
    name => [name, loser[name]],
  );
}

const MERGE_FUNCTIONS = {
  monthlyActivity: mergeActiveDays,
  practiceStats: mergeCounts,
};

/**
 * Returns the fields that give `winner` the union of the active days and the
 * greater of each count, or null if it has them. Both records are live.
 */
export function mergeProgress(winner, loser) {
  const entries = MERGE_FUNCTIONS[winner.type]?.(winner, loser) ?? [];
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}
