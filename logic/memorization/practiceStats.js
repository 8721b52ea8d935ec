// Bounds the record, so that a review of any passage writes under 2 KB.
const MAX_TRACKED_WORD_COUNT = 40;

/** Returns the word indexes of `missedWordCounts`, most often missed first. */
export function rankMissedWords(missedWordCounts) {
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
    for (const [wordIndex, count] of Object.entries(record.missedWordCounts)) {
      total.missedWordCounts[wordIndex] =
        (total.missedWordCounts[wordIndex] ?? 0) + count;
    }
  }
  return total;
}

/** Returns `missedWordCounts` with one more miss for each of `wordIndexes`. */
export function addMissedWords(missedWordCounts, wordIndexes) {
  const counts = {...missedWordCounts};
  for (const wordIndex of wordIndexes) {
    counts[wordIndex] = (counts[wordIndex] ?? 0) + 1;
  }
  return Object.fromEntries(
    rankMissedWords(counts)
      .slice(0, MAX_TRACKED_WORD_COUNT)
      .map(wordIndex => [wordIndex, counts[wordIndex]]),
  );
}
