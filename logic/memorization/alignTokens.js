import {diffArrays} from 'diff';

function diffTokens(expectedTokens, typedTokens) {
  const changes = diffArrays(
    expectedTokens.map(token => token.spelling),
    typedTokens.map(token => token.spelling),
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

/**
 * The diff reads `truly verily` for `verily verily` as an insertion, a match and
 * a deletion. Matching the second `verily` instead leaves one substitution.
 */
function shiftRepeatedMatch(previousHunk, equalHunk, nextHunk) {
  const canShift =
    previousHunk.typedTokens.length > previousHunk.expectedTokens.length &&
    nextHunk.expectedTokens.length > nextHunk.typedTokens.length &&
    equalHunk.expectedTokens.every(
      token => token.spelling === nextHunk.expectedTokens[0].spelling,
    );
  if (canShift) {
    previousHunk.expectedTokens.push(equalHunk.expectedTokens.shift());
    equalHunk.expectedTokens.push(nextHunk.expectedTokens.shift());
  }
}

/** Returns hunks of `{isEqual, expectedTokens, typedTokens}`, alternately equal and changed. */
export function alignTokens(expectedTokens, typedTokens) {
  const hunks = diffTokens(expectedTokens, typedTokens);
  for (let index = 1; index < hunks.length - 1; index++) {
    if (hunks[index].isEqual) {
      shiftRepeatedMatch(hunks[index - 1], hunks[index], hunks[index + 1]);
    }
  }
  return hunks;
}
