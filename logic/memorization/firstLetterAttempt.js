import {getCanonicalSpelling} from './getCanonicalSpelling';
import {createGrade} from './grades';
import {isSameOrAdjacentKey} from './keyboardInput';
import {splitWords} from './splitWords';

/**
 * `position` counts the revealed words. `optionalKeys` are the initials of the
 * rest of a hyphenated word: `self-control` is typed as `s` or as `sc`.
 */
export const EMPTY_ATTEMPT = {
  position: 0,
  missedPositions: [],
  optionalKeys: [],
};

function getInitial(text) {
  return [...text][0];
}

// A numeral is typed as its first digit or as the first letter of its name.
function getExpectedKeys({normalizedText}) {
  return [normalizedText, getCanonicalSpelling(normalizedText)].map(getInitial);
}

function getOptionalKeys(word) {
  return splitWords(word.text.replace(/[‐‑-]/g, ' '))
    .slice(1)
    .map(part => getInitial(part.normalizedText));
}

function advanceAttempt({position, missedPositions}, isCorrect, optionalKeys) {
  return {
    position: position + 1,
    missedPositions: isCorrect
      ? missedPositions
      : [...missedPositions, position],
    optionalKeys,
  };
}

function applyKey(attempt, words, key) {
  const word = words[attempt.position];
  if (!word) {
    return attempt;
  }
  const expectedKeys = getExpectedKeys(word);
  const isOptionalKey = key === attempt.optionalKeys[0];
  if (isOptionalKey && !expectedKeys.includes(key)) {
    return {...attempt, optionalKeys: attempt.optionalKeys.slice(1)};
  }
  const isCorrect = expectedKeys.some(expectedKey =>
    isSameOrAdjacentKey(expectedKey, key),
  );
  // In `self-control comes`, the key `c` fits both, so it may be typed again.
  const repeatedKeys = isOptionalKey ? [key] : [];
  return advanceAttempt(attempt, isCorrect, [
    ...repeatedKeys,
    ...getOptionalKeys(word),
  ]);
}

// Several letters arrive at once from fast typing, or as a swiped or dictated word.
function applyLetters(attempt, words, letters) {
  if (letters === words[attempt.position]?.normalizedText) {
    return advanceAttempt(attempt, true, []);
  }
  return [...letters].reduce(
    (nextAttempt, key) => applyKey(nextAttempt, words, key),
    attempt,
  );
}

/** Spaces, punctuation and emoji in `insertedText` are ignored. */
export function applyInsertedText(attempt, words, insertedText) {
  return splitWords(insertedText).reduce(
    (nextAttempt, {normalizedText}) =>
      applyLetters(nextAttempt, words, normalizedText),
    attempt,
  );
}

/** Reveals the next word, which counts as missed. */
export function applyHint(attempt, words) {
  const word = words[attempt.position];
  return word ? advanceAttempt(attempt, false, getOptionalKeys(word)) : attempt;
}

export function gradeAttempt(attempt, words) {
  const missedPositions = new Set(attempt.missedPositions);
  return createGrade(
    words.map((expectedWord, position) => ({
      status: missedPositions.has(position) ? 'missed' : 'correct',
      expectedWord,
      typedText: null,
    })),
  );
}
