import {getMissedWordIndexes} from './grades';
import {splitWords} from './splitWords';

// Bounds the record, so that a review of any passage writes under 2 KB.
const MAX_TRACKED_WORD_COUNT = 40;

/** Returns the word indexes of `missedWordCounts`, most often missed first. */
function rankMissedWords(missedWordCounts) {
  return Object.keys(missedWordCounts)
    .map(Number)
    .sort(
      (first, second) =>
        missedWordCounts[second] - missedWordCounts[first] || first - second,
    );
}

/** Adds up one verse's `practiceStats` records, one for each installation. */
export function sumPracticeStats(records) {
  const total = {correctCount: 0, missedCount: 0, missedWordCounts: {}};
  for (const record of records) {
    total.correctCount += record.correctCount;
    total.missedCount += record.missedCount;
    for (const [wordIndex, count] of Object.entries(
      record.missedWordCounts ?? {},
    )) {
      total.missedWordCounts[wordIndex] =
        (total.missedWordCounts[wordIndex] ?? 0) + count;
    }
  }
  return total;
}

/**
 * Returns `stats` with one more miss for each mistake in `grade`, which covers
 * the passage from `firstWordIndex`.
 */
export function addMissedWords(stats, grade, firstWordIndex) {
  const counts = {...stats.missedWordCounts};
  for (const index of getMissedWordIndexes(grade)) {
    const wordIndex = firstWordIndex + index;
    counts[wordIndex] = (counts[wordIndex] ?? 0) + 1;
  }
  const entries = rankMissedWords(counts)
    .slice(0, MAX_TRACKED_WORD_COUNT)
    .map(wordIndex => [wordIndex, counts[wordIndex]]);
  return {...stats, missedWordCounts: Object.fromEntries(entries)};
}

function decrementMissedWords(stats) {
  const entries = Object.entries(stats.missedWordCounts)
    .filter(([, count]) => count > 1)
    .map(([wordIndex, count]) => [wordIndex, count - 1]);
  return {...stats, missedWordCounts: Object.fromEntries(entries)};
}

/**
 * Returns `stats` after one answer. `grade` is null when the text was revealed.
 * A flawless recitation takes one miss off every word, so old mistakes expire.
 */
export function addAnswer(stats, {isCorrect, grade}) {
  const countedStats = isCorrect
    ? {...stats, correctCount: stats.correctCount + 1}
    : {...stats, missedCount: stats.missedCount + 1};
  if (!grade) {
    return countedStats;
  }
  return grade.accuracy === 1
    ? decrementMissedWords(countedStats)
    : addMissedWords(countedStats, grade, 0);
}

/** Returns `[{index, text, missCount}]` for `verseText`, most missed first. */
export function listMissedWords(verseText, missedWordCounts) {
  const words = splitWords(verseText);
  return rankMissedWords(missedWordCounts)
    .filter(index => index < words.length)
    .map(index => ({
      index,
      text: words[index].text,
      missCount: missedWordCounts[index],
    }));
}
