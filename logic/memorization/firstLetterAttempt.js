import {getCanonicalSpelling} from './getCanonicalSpelling';
import {createGrade} from './grades';
import {isSameOrAdjacentKey} from './keyboardInput';
import {splitWords} from './splitWords';

/**
 * `position` counts the revealed words. `optionalKeys` are the initials of the
 * rest of a hyphenated word: `self-control` is typed as `s` or as `sc`.
 * `unmatchedKey` is the last key, if it was not the initial of its word.
 */
export const EMPTY_ATTEMPT = {
  position: 0,
  missedPositions: [],
  optionalKeys: [],
  unmatchedKey: null,
};

function getInitial(text) {
  return [...text][0];
}

// A numeral is typed as its first digit or as the first letter of its name.
function getExpectedKeys({normalizedText}) {
  const initial = getInitial(normalizedText);
  return /\d/.test(initial)
    ? [initial, getInitial(getCanonicalSpelling(normalizedText))]
    : [initial];
}

function getOptionalKeys(word) {
  const spacedText = word.text.replace(/[‐‑-]/g, ' ');
  if (spacedText === word.text) {
    return [];
  }
  return splitWords(spacedText)
    .slice(1)
    .map(part => getInitial(part.normalizedText));
}

function isInitial(word, key) {
  return word !== undefined && getExpectedKeys(word).includes(key);
}

function advanceAttempt({position, missedPositions}, isCorrect) {
  return {
    ...EMPTY_ATTEMPT,
    position: position + 1,
    missedPositions: isCorrect
      ? missedPositions
      : [...missedPositions, position],
  };
}

function answerWord(attempt, word, key) {
  const isCorrect = getExpectedKeys(word).some(expectedKey =>
    isSameOrAdjacentKey(expectedKey, key),
  );
  // In `self-control comes`, the key `c` fits both, so it may be typed again.
  const repeatedKeys = key === attempt.optionalKeys[0] ? [key] : [];
  return {
    ...advanceAttempt(attempt, isCorrect),
    optionalKeys: [...repeatedKeys, ...getOptionalKeys(word)],
    unmatchedKey: isInitial(word, key) ? null : key,
  };
}

function applyKey(attempt, words, key) {
  const word = words[attempt.position];
  const nextWord = words[attempt.position + 1];
  if (!word) {
    return attempt;
  }
  if (isInitial(word, key)) {
    return answerWord(attempt, word, key);
  }
  if (key === attempt.optionalKeys[0]) {
    return {...attempt, optionalKeys: attempt.optionalKeys.slice(1)};
  }
  // After a word is left out the keys run one word ahead, which is one mistake.
  if (isInitial(word, attempt.unmatchedKey) && isInitial(nextWord, key)) {
    return answerWord(advanceAttempt(attempt, true), nextWord, key);
  }
  return answerWord(attempt, word, key);
}

// Several letters arrive at once from fast typing, or as a swiped or dictated word.
function applyLetters(attempt, words, letters) {
  if (letters === words[attempt.position]?.normalizedText) {
    return advanceAttempt(attempt, true);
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
  return attempt.position < words.length
    ? advanceAttempt(attempt, false)
    : attempt;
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
