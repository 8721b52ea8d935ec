import {alignTokens} from './alignTokens';
import {getCanonicalSpelling} from './getCanonicalSpelling';
import {createGrade} from './grades';
import {isRealWord, isTypo} from './isTypo';
import {splitWords} from './splitWords';

// Keeps the search for near matches linear when the texts are unrelated.
const MAX_TYPED_LOOKAHEAD = 12;
const KEYS_ABOVE_SPACE_BAR = [...'cvbnm'];

/** Returns `[{word, spelling}]`, with each distinct word's spelling computed once. */
function createTokens(text) {
  const spellings = new Map();
  return splitWords(text).map(word => {
    const {normalizedText} = word;
    if (!spellings.has(normalizedText)) {
      spellings.set(normalizedText, getCanonicalSpelling(normalizedText));
    }
    return {word, spelling: spellings.get(normalizedText)};
  });
}

function createWordResult(status, expectedToken, typedToken) {
  return {
    status,
    expectedWord: expectedToken?.word ?? null,
    typedText: typedToken?.word.text ?? null,
  };
}

/** Counts the tokens from `startIndex` that join into `compoundToken`, or 0. */
function countCompoundParts(compoundToken, tokens, startIndex) {
  let remainder = compoundToken.spelling;
  let index = startIndex;
  while (
    index < tokens.length &&
    remainder.startsWith(tokens[index].spelling)
  ) {
    remainder = remainder.slice(tokens[index].spelling.length);
    index += 1;
  }
  return remainder === '' ? index - startIndex : 0;
}

// `godbso` typed for `God so`.
function hasMistypedSpace({spelling}, firstToken, secondToken) {
  const key = spelling[firstToken.spelling.length];
  return (
    secondToken !== undefined &&
    KEYS_ABOVE_SPACE_BAR.includes(key) &&
    spelling === firstToken.spelling + key + secondToken.spelling &&
    !isRealWord(spelling)
  );
}

function matchTokensAt(expectedTokens, expectedIndex, typedTokens, typedIndex) {
  const expected = expectedTokens[expectedIndex];
  const typed = typedTokens[typedIndex];
  // `self control` typed for `self-control`.
  const typedCount = countCompoundParts(expected, typedTokens, typedIndex);
  if (typedCount > 0) {
    return {status: 'correct', expectedCount: 1, typedCount};
  }
  // `forever` typed for `for ever`.
  const expectedCount = countCompoundParts(
    typed,
    expectedTokens,
    expectedIndex,
  );
  if (expectedCount > 0) {
    return {status: 'correct', expectedCount, typedCount: 1};
  }
  if (hasMistypedSpace(typed, expected, expectedTokens[expectedIndex + 1])) {
    return {status: 'typo', expectedCount: 2, typedCount: 1};
  }
  return isTypo(expected.word.normalizedText, typed.word.normalizedText)
    ? {status: 'typo', expectedCount: 1, typedCount: 1}
    : null;
}

function findNearMatch(expectedTokens, typedTokens) {
  const typedCount = Math.min(typedTokens.length, MAX_TYPED_LOOKAHEAD);
  const expectedCount = expectedTokens.length;
  for (let expectedIndex = 0; expectedIndex < expectedCount; expectedIndex++) {
    for (let typedIndex = 0; typedIndex < typedCount; typedIndex++) {
      const match = matchTokensAt(
        expectedTokens,
        expectedIndex,
        typedTokens,
        typedIndex,
      );
      if (match) {
        return {...match, expectedIndex, typedIndex};
      }
    }
  }
  return null;
}

function gradeUnmatchedTokens(expectedTokens, typedTokens) {
  const expectedResults = expectedTokens.map((token, index) => {
    const typedToken = typedTokens[index];
    return createWordResult(typedToken ? 'wrong' : 'missed', token, typedToken);
  });
  const extraResults = typedTokens
    .slice(expectedTokens.length)
    .map(token => createWordResult('extra', null, token));
  return [...expectedResults, ...extraResults];
}

function gradeEqualHunk({expectedTokens, typedTokens}) {
  return expectedTokens.map((token, index) =>
    createWordResult('correct', token, typedTokens[index]),
  );
}

/** Finds the typos and compounds in `hunk`, consuming its tokens from the front. */
function gradeChangedHunk(hunk) {
  const expectedTokens = [...hunk.expectedTokens];
  const typedTokens = [...hunk.typedTokens];
  const wordResults = [];
  let match = findNearMatch(expectedTokens, typedTokens);
  while (match) {
    wordResults.push(
      ...gradeUnmatchedTokens(
        expectedTokens.splice(0, match.expectedIndex),
        typedTokens.splice(0, match.typedIndex),
      ),
    );
    const [typedToken] = typedTokens.splice(0, match.typedCount);
    for (const token of expectedTokens.splice(0, match.expectedCount)) {
      wordResults.push(createWordResult(match.status, token, typedToken));
    }
    match = findNearMatch(expectedTokens, typedTokens);
  }
  return [...wordResults, ...gradeUnmatchedTokens(expectedTokens, typedTokens)];
}

/**
 * Returns `{accuracy, wordResults}`, as `createGrade` describes them. Case,
 * punctuation, spacing and typos are forgiven; a different word is not.
 */
export function gradeRecitation(expectedText, typedText) {
  const hunks = alignTokens(
    createTokens(expectedText),
    createTokens(typedText),
  );
  return createGrade(
    hunks.flatMap(hunk =>
      hunk.isEqual ? gradeEqualHunk(hunk) : gradeChangedHunk(hunk),
    ),
  );
}
