import {toggleVerse} from '../../../logic/bible/verseSelection';

const VERSE_NUMBERS = [33, 34, 35, 36, 38, 39];

function createSelection(verseStart, verseEnd) {
  return {verseStart, verseEnd};
}

it.each([
  ['selects the first verse tapped', null, 35, createSelection(35, 35)],
  [
    'extends to a later verse',
    createSelection(34, 34),
    36,
    createSelection(34, 36),
  ],
  [
    'extends to an earlier verse',
    createSelection(35, 36),
    33,
    createSelection(33, 36),
  ],
  [
    'ends at a verse inside the range',
    createSelection(33, 39),
    35,
    createSelection(33, 35),
  ],
  [
    'removes the first verse',
    createSelection(33, 35),
    33,
    createSelection(34, 35),
  ],
  [
    'skips an omitted number when it shrinks',
    createSelection(35, 38),
    38,
    createSelection(35, 36),
  ],
  ['clears the only selected verse', createSelection(35, 35), 35, null],
])('%s', (title, selection, verseNumber, expected) => {
  expect(toggleVerse(selection, verseNumber, VERSE_NUMBERS)).toEqual(expected);
});
