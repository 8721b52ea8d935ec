import {shuffleItems} from '../random/shuffleItems';

export const HIDING_ROUND_COUNT = 3;

/**
 * Returns the Set of word indexes hidden in `round`, from 1 to
 * `HIDING_ROUND_COUNT`. `missCounts` has a number for each word, and the most
 * missed words are hidden first. Each round includes the one before it.
 */
export function getHiddenWordIndexes(missCounts, round, seed) {
  const hiddenCount = Math.ceil(
    (missCounts.length * round) / HIDING_ROUND_COUNT,
  );
  const tieRanks = shuffleItems([...missCounts.keys()], seed);
  const hidingOrder = [...missCounts.keys()].sort(
    (first, second) =>
      missCounts[second] - missCounts[first] ||
      tieRanks[first] - tieRanks[second],
  );
  return new Set(hidingOrder.slice(0, hiddenCount));
}
