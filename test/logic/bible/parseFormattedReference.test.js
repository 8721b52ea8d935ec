import {BOOKS} from '../../../logic/bible/books';
import {formatReference} from '../../../logic/bible/formatReference';
import {parseFormattedReference} from '../../../logic/bible/parseFormattedReference';

it('reads back the formatted reference of every book', () => {
  const verseRanges = BOOKS.map(({id}) => ({
    book: id,
    chapter: 1,
    verseStart: 2,
    verseEnd: 3,
  }));

  expect(verseRanges.map(formatReference).map(parseFormattedReference)).toEqual(
    verseRanges,
  );
});

it('accepts a hyphen in a range', () => {
  expect(parseFormattedReference('Psalm 23:1-3')).toEqual({
    book: 'Ps',
    chapter: 23,
    verseStart: 1,
    verseEnd: 3,
  });
});

it.each([
  '',
  'John 3',
  'jn 3:16',
  'John 3:0',
  'John 3:37',
  'John 22:1',
  'John 3:18–16',
])('returns null for %j', reference => {
  expect(parseFormattedReference(reference)).toBeNull();
});
