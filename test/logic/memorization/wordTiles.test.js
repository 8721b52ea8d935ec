import {splitWords} from '../../../logic/memorization/splitWords';
import {getTiles, isMatchingTile} from '../../../logic/memorization/wordTiles';

const WORDS = splitWords('I am the way, the truth, and The life today');

function getTileTexts(words, position, seed) {
  return getTiles(words, position, seed).map(tile => tile.normalizedText);
}

it.each([2, 4, 7])('accepts the identical tile of word %i', tileIndex => {
  expect(isMatchingTile(WORDS[2], WORDS[tileIndex])).toBe(true);
});

it('rejects the tile of another word', () => {
  expect(isMatchingTile(WORDS[2], WORDS[3])).toBe(false);
});

it.each([
  [4, ['am', 'i', 'the', 'the', 'way']],
  [5, ['and', 'life', 'the', 'today', 'truth']],
])('offers the batch that holds position %i', (position, expectedTexts) => {
  expect(getTileTexts(WORDS, position, 1).sort()).toEqual(expectedTexts);
});

it.each([1, 2, 3, 4])('never offers the tiles in order (seed %i)', seed => {
  expect(getTileTexts(splitWords('Jesus wept'), 0, seed)).toEqual([
    'wept',
    'jesus',
  ]);
});
