import {getHiddenWordIndexes} from '../../../logic/memorization/getHiddenWordIndexes';

const NO_MISSES = Array(9).fill(0);

it.each([
  [1, 3],
  [2, 6],
  [3, 9],
])('hides in round %i %i of 9 words', (round, expectedCount) => {
  expect(getHiddenWordIndexes(NO_MISSES, round, 1).size).toBe(expectedCount);
});

it('keeps the words of the previous round hidden', () => {
  expect([...getHiddenWordIndexes(NO_MISSES, 2, 1)]).toEqual(
    expect.arrayContaining([...getHiddenWordIndexes(NO_MISSES, 1, 1)]),
  );
});

it('hides the words that the user tends to miss first', () => {
  expect(getHiddenWordIndexes([0, 2, 0, 0, 1, 0], 1, 1)).toEqual(
    new Set([1, 4]),
  );
});
