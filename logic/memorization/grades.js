export const PASSING_PERCENTAGE = 90;

export function isRecalled({status}) {
  return status === 'correct' || status === 'typo';
}

/**
 * A word result is `{status, expectedWord, typedText}`. `status` is `correct`,
 * `typo`, `wrong`, `missed` (no `typedText`) or `extra` (no `expectedWord`).
 */
export function createGrade(wordResults) {
  const recalledCount = wordResults.filter(isRecalled).length;
  const accuracy =
    wordResults.length === 0 ? 1 : recalledCount / wordResults.length;
  return {accuracy, wordResults};
}

/** Rounds down, so that a grade with a mistake never reads as 100. */
export function getPercentage({accuracy}) {
  // toFixed removes floating-point error: 0.58 * 100 is 57.99999999999999.
  return Math.floor(Number((accuracy * 100).toFixed(6)));
}

export function isPassingGrade(grade) {
  return getPercentage(grade) >= PASSING_PERCENTAGE;
}

export function countWordResults({wordResults}, status) {
  return wordResults.filter(result => result.status === status).length;
}

export function getMissedWordIndexes({wordResults}) {
  return wordResults
    .filter(result => result.expectedWord && !isRecalled(result))
    .map(result => result.expectedWord.index);
}
