import {diffArrays} from 'diff';

import {getCanonicalSpelling} from './getCanonicalSpelling';
import {createGrade} from './grades';
import {isTypo} from './isTypo';
import {splitWords} from './splitWords';

// Keeps the search for near matches linear when the texts are unrelated.
const MAX_TYPED_LOOKAHEAD = 12;

function splitSpelledWords(text) {
  return splitWords(text).map(word => ({
    ...word,
    spelling: getCanonicalSpelling(word.normalizedText),
  }));
}

function createWordResult(status, expectedWord, typedWord) {
  return {
    status,
    expectedWord: expectedWord ?? null,
    typedText: typedWord?.text ?? null,
  };
}

/** Counts the words from `startIndex` that join into `compoundWord`, or 0. */
function countCompoundParts(compoundWord, words, startIndex) {
  let remainder = compoundWord.spelling;
  let index = startIndex;
  while (index < words.length && remainder.startsWith(words[index].spelling)) {
    remainder = remainder.slice(words[index].spelling.length);
    index += 1;
  }
  return remainder === '' ? index - startIndex : 0;
}

function matchWordsAt(expectedWords, expectedIndex, typedWords, typedIndex) {
  const expected = expectedWords[expectedIndex];
  const typed = typedWords[typedIndex];
  // `self control` typed for `self-control`.
  const typedCount = countCompoundParts(expected, typedWords, typedIndex);
  if (typedCount > 0) {
    return {status: 'correct', expectedCount: 1, typedCount};
  }
  // `forever` typed for `for ever`.
  const expectedCount = countCompoundParts(typed, expectedWords, expectedIndex);
  if (expectedCount > 0) {
    return {status: 'correct', expectedCount, typedCount: 1};
  }
  return isTypo(expected.normalizedText, typed.normalizedText)
    ? {status: 'typo', expectedCount: 1, typedCount: 1}
    : null;
}

function findNearMatch(expectedWords, typedWords) {
  const typedIndexes = [...typedWords.slice(0, MAX_TYPED_LOOKAHEAD).keys()];
  for (const expectedIndex of expectedWords.keys()) {
    for (const typedIndex of typedIndexes) {
      const match = matchWordsAt(
        expectedWords,
        expectedIndex,
        typedWords,
        typedIndex,
      );
      if (match) {
        return {...match, expectedIndex, typedIndex};
      }
    }
  }
  return null;
}

function gradeUnmatchedWords(expectedWords, typedWords) {
  const expectedResults = expectedWords.map((word, index) => {
    const typedWord = typedWords[index];
    return createWordResult(typedWord ? 'wrong' : 'missed', word, typedWord);
  });
  const extraResults = typedWords
    .slice(expectedWords.length)
    .map(word => createWordResult('extra', null, word));
  return [...expectedResults, ...extraResults];
}

/** Grades one hunk of the diff, consuming its words from the front. */
function gradeHunk(hunk) {
  const expectedWords = [...hunk.expectedWords];
  const typedWords = [...hunk.typedWords];
  const wordResults = [];
  let match = findNearMatch(expectedWords, typedWords);
  while (match) {
    wordResults.push(
      ...gradeUnmatchedWords(
        expectedWords.splice(0, match.expectedIndex),
        typedWords.splice(0, match.typedIndex),
      ),
    );
    const [typedWord] = typedWords.splice(0, match.typedCount);
    for (const word of expectedWords.splice(0, match.expectedCount)) {
      wordResults.push(createWordResult(match.status, word, typedWord));
    }
    match = findNearMatch(expectedWords, typedWords);
  }
  return [...wordResults, ...gradeUnmatchedWords(expectedWords, typedWords)];
}

/** Splits both texts into hunks that are alternately equal and different. */
function alignWords(expectedWords, typedWords) {
  const changes = diffArrays(
    expectedWords.map(word => word.spelling),
    typedWords.map(word => word.spelling),
  );
  const expectedQueue = [...expectedWords];
  const typedQueue = [...typedWords];
  const hunks = [];
  for (const {added, removed, count} of changes) {
    const isEqual = !added && !removed;
    if (hunks.length === 0 || hunks[hunks.length - 1].isEqual !== isEqual) {
      hunks.push({isEqual, expectedWords: [], typedWords: []});
    }
    const hunk = hunks[hunks.length - 1];
    hunk.expectedWords.push(...expectedQueue.splice(0, added ? 0 : count));
    hunk.typedWords.push(...typedQueue.splice(0, removed ? 0 : count));
  }
  return hunks;
}

/**
 * Returns `{accuracy, wordResults}`, as `createGrade` describes them. Case,
 * punctuation, spacing and typos are forgiven; a different word is not.
 */
export function gradeRecitation(expectedText, typedText) {
  const hunks = alignWords(
    splitSpelledWords(expectedText),
    splitSpelledWords(typedText),
  );
  return createGrade(hunks.flatMap(gradeHunk));
}
