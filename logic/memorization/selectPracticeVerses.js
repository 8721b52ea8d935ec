import {shuffleItems} from '../random/shuffleItems';
import {getDueVerses} from './reviewSchedule';

const SECONDS_PER_VERSE = 15;
const CHARACTERS_PER_SECOND = 5;

export function getMemorizedVerses(memoryVerses) {
  return memoryVerses.filter(verse => verse.status === 'memorized');
}

/**
 * Returns the queue for a `selection` of `{scope, collectionId, verseId}`: due
 * verses weakest first, and other memorized verses in random order.
 */
export function selectPracticeVerses(
  selection,
  {memoryVerses, collections, localDate, seed},
) {
  if (selection.verseId) {
    return memoryVerses.filter(verse => verse.id === selection.verseId);
  }
  if (selection.scope === 'due') {
    return getDueVerses(memoryVerses, localDate);
  }
  const verses = selection.collectionId
    ? collections.find(({id}) => id === selection.collectionId)?.verses
    : memoryVerses;
  return shuffleItems(getMemorizedVerses(verses ?? []), seed);
}

export function estimateReviewMinutes(memoryVerses) {
  const seconds = memoryVerses.reduce(
    (sum, {text}) =>
      sum + SECONDS_PER_VERSE + text.length / CHARACTERS_PER_SECOND,
    0,
  );
  return Math.max(1, Math.round(seconds / 60));
}
