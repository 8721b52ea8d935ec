import {diffArrays} from 'diff';

// The cost of a diff grows with the square of this number.
const MAX_CHANGED_WORD_COUNT = 500;

// Below this share of the shorter text, common words are a coincidence.
const MIN_SHARED_RATIO = 0.5;

/** Each word keeps the whitespace before it, so joining the words restores `text`. */
function splitIntoWords(text) {
  return text.match(/\s*(?:[\p{L}\p{M}\p{N}’']+|[^\s\p{L}\p{N}]+)|\s+/gu) ?? [];
}

function isSameWord(word, otherWord) {
  return word.trim() === otherWord.trim();
}

/** The whitespace before a marked word is not marked. */
function createSegments(change) {
  const [, whitespace, text] = /^(\s*)(.*)$/s.exec(change.value.join(''));
  return [
    {text: whitespace, isDifferent: false},
    {text, isDifferent: change.added},
  ];
}

/**
 * Splits `text` into `{text, isDifferent}` segments that mark what `otherText`
 * lacks. Nothing is marked if the two have little in common.
 */
export function markDifferences(text, otherText) {
  const words = splitIntoWords(text);
  const otherWords = splitIntoWords(otherText);
  const changes =
    diffArrays(otherWords, words, {
      comparator: isSameWord,
      maxEditLength: MAX_CHANGED_WORD_COUNT,
    }) ?? [];

  const sharedCount = changes
    .filter(change => !change.added && !change.removed)
    .reduce((sum, change) => sum + change.count, 0);
  if (
    sharedCount <=
    MIN_SHARED_RATIO * Math.min(words.length, otherWords.length)
  ) {
    return [{text, isDifferent: false}];
  }
  return changes
    .filter(change => !change.removed)
    .flatMap(createSegments)
    .filter(segment => segment.text !== '');
}
