import {hasWords, joinWords, splitWords} from './splitWords';

const PHRASE_LIMITS = {minLength: 3, maxLength: 14, pattern: /[,;:.!?—–]/};
const SENTENCE_LIMITS = {minLength: 12, maxLength: 50, pattern: /[;.!?]/};
const PARAGRAPH_LIMITS = {minLength: 50, maxLength: 120, pattern: /[.!?]/};

/** Cuts after punctuation that matches `pattern`, within the length limits. */
function groupWords(words, {minLength, maxLength, pattern}) {
  const groups = [[]];
  words.forEach((word, index) => {
    const group = groups[groups.length - 1];
    group.push(word);
    const isBoundary = pattern.test(word.suffix) || group.length >= maxLength;
    const remainingCount = words.length - index - 1;
    if (
      isBoundary &&
      group.length >= minLength &&
      remainingCount >= minLength
    ) {
      groups.push([]);
    }
  });
  return groups;
}

export function splitPhrases(text) {
  return groupWords(splitWords(text), PHRASE_LIMITS).map(joinWords);
}

/** Returns arrays of words that each fit a screen; a short text stays whole. */
export function groupSentences(words) {
  return words.length <= SENTENCE_LIMITS.maxLength
    ? [words]
    : groupWords(words, SENTENCE_LIMITS);
}

/**
 * Groups `words`, or any items with a `suffix`, for one Text each. iOS draws a
 * Text into one bitmap, which a whole long passage would make too tall.
 */
export function groupParagraphs(words) {
  return groupWords(words, PARAGRAPH_LIMITS);
}

/**
 * Returns `[{verseNumber, text}]`, the units in which a passage is learned: its
 * verses, or its sentences (with a null `verseNumber`) if the boundaries are unknown.
 */
export function splitSegments({text, verseBoundaries}) {
  if (!verseBoundaries?.length) {
    return groupSentences(splitWords(text)).map(words => ({
      verseNumber: null,
      text: joinWords(words),
    }));
  }
  return verseBoundaries
    .map(({n, offset}, index) => ({
      verseNumber: n,
      text: text.slice(offset, verseBoundaries[index + 1]?.offset).trim(),
    }))
    .filter(segment => hasWords(segment.text));
}
