import {diffArrays} from 'diff';

import {isTypo} from './isTypo';

/**
 * Returns the spellings of `typedTokens`, with a typo in a repeated word
 * corrected. The diff would pair `verly verily` with the first `verily` alone.
 */
function getTypedSpellings(typedTokens, expectedSpellings) {
  const repeatedSpellings = expectedSpellings.filter(
    (spelling, index) => spelling === expectedSpellings[index + 1],
  );
  return typedTokens.map(({spelling}, index) => {
    const nextSpelling = typedTokens[index + 1]?.spelling;
    const isRepetition =
      repeatedSpellings.includes(nextSpelling) &&
      isTypo(nextSpelling, spelling);
    return isRepetition ? nextSpelling : spelling;
  });
}

/** Returns hunks of `{isEqual, expectedTokens, typedTokens}`, alternately equal and changed. */
export function alignTokens(expectedTokens, typedTokens) {
  const expectedSpellings = expectedTokens.map(token => token.spelling);
  const changes = diffArrays(
    expectedSpellings,
    getTypedSpellings(typedTokens, expectedSpellings),
  );
  const hunks = [];
  let expectedIndex = 0;
  let typedIndex = 0;
  for (const {added, removed, count} of changes) {
    const isEqual = !added && !removed;
    if (hunks[hunks.length - 1]?.isEqual !== isEqual) {
      hunks.push({isEqual, expectedTokens: [], typedTokens: []});
    }
    const hunk = hunks[hunks.length - 1];
    if (!added) {
      hunk.expectedTokens.push(
        ...expectedTokens.slice(expectedIndex, expectedIndex + count),
      );
      expectedIndex += count;
    }
    if (!removed) {
      hunk.typedTokens.push(
        ...typedTokens.slice(typedIndex, typedIndex + count),
      );
      typedIndex += count;
    }
  }
  return hunks;
}
