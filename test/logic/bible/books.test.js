import {
  compareVerseRanges,
  getBookName,
  getNextChapter,
  getPreviousChapter,
} from '../../../logic/bible/books';
import {formatReference} from '../../../logic/bible/formatReference';
import {parseFormattedReference} from '../../../logic/bible/parseFormattedReference';

it.each([
  [
    {book: 'John', chapter: 3},
    {book: 'John', chapter: 4},
  ],
  [
    {book: 'Mal', chapter: 4},
    {book: 'Matt', chapter: 1},
  ],
  [{book: 'Rev', chapter: 22}, null],
])('follows %j with %j', (current, expected) => {
  expect(getNextChapter(current)).toEqual(expected);
});

it.each([
  [
    {book: 'John', chapter: 3},
    {book: 'John', chapter: 2},
  ],
  [
    {book: 'Matt', chapter: 1},
    {book: 'Mal', chapter: 4},
  ],
  [{book: 'Gen', chapter: 1}, null],
])('precedes %j with %j', (current, expected) => {
  expect(getPreviousChapter(current)).toEqual(expected);
});

it('sorts verse ranges in Bible order', () => {
  const verseRanges = ['Acts 1:8', 'John 10:1', 'John 3:16', 'John 3:3'].map(
    parseFormattedReference,
  );

  expect(verseRanges.sort(compareVerseRanges).map(formatReference)).toEqual([
    'John 3:3',
    'John 3:16',
    'John 10:1',
    'Acts 1:8',
  ]);
});

it('names an unknown book id in its error', () => {
  expect(() => getBookName('Hez')).toThrow('book Hez is not the OSIS id');
});
