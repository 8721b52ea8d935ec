import {BOOKS} from '../../../logic/bible/books';
import {
  formatChapter,
  getReferenceBookName,
} from '../../../logic/bible/formatReference';
import {resolveLookup} from '../../../logic/bible/resolveLookup';

it('offers every book for empty text', () => {
  expect(resolveLookup('', 'WEB')).toEqual({step: 'book', books: BOOKS});
});

it.each([
  ['phil', ['Phil', 'Phlm']],
  ['tim', ['1Tim', '2Tim']],
  ['2 t', ['2Thess', '2Tim']],
])('narrows the books for %j to %j', (text, expectedIds) => {
  expect(resolveLookup(text, 'WEB').books.map(book => book.id)).toEqual(
    expectedIds,
  );
});

it.each([
  ['rom', 'Rom'],
  ['jn', 'John'],
  ['II Tim.', '2Tim'],
])('offers the chapters for %j of %s', (text, book) => {
  expect(resolveLookup(text, 'WEB')).toEqual({step: 'chapter', book});
});

it('leads from every book in the grid to its chapters', () => {
  const lookups = BOOKS.map(({id}) =>
    resolveLookup(`${getReferenceBookName(id)} `, 'WEB'),
  );

  expect(lookups).toEqual(BOOKS.map(({id}) => ({step: 'chapter', book: id})));
});

it('leads from chapter 1 of every book to its verses, with none selected', () => {
  const lookups = BOOKS.map(({id}) =>
    resolveLookup(formatChapter({book: id, chapter: 1}), 'WEB'),
  );

  expect(lookups).toMatchObject(
    BOOKS.map(({id}) => ({verseRange: {book: id}, isChapterOnly: true})),
  );
});

it.each(['John 3:16', 'John 3,16', 'Jude 20', 'Psalm 117:1-2'])(
  'selects the verses of %j',
  text => {
    expect(resolveLookup(text, 'WEB')).toMatchObject({
      step: 'verse',
      isChapterOnly: false,
    });
  },
);

it('offers each passage of a range across chapters', () => {
  expect(resolveLookup('John 3:35-4:2', 'WEB')).toMatchObject({
    step: 'range',
    verseRanges: [{chapter: 3}, {chapter: 4}],
  });
});

it.each([
  ['Hezekiah 4:12', 'unrecognized'],
  ['3:16', 'unrecognized'],
  ['John 3:16,99', 'verseOutOfRange'],
  ['Psalm 1,3,5', 'ambiguousComma'],
  ['Psalm 1,2', 'ambiguousComma'],
])('reports %j as %s', (text, code) => {
  expect(resolveLookup(text, 'WEB')).toMatchObject({
    step: 'error',
    error: {code},
  });
});

it.each(['Hezekiah', 'lost my job'])('offers a search for %j', text => {
  expect(resolveLookup(text, 'WEB')).toEqual({step: 'search', query: text});
});

it.each([
  ['Timothy 3:16', [{book: '1Tim'}, {book: '2Tim'}]],
  ['Cor 15:58', [{book: '1Cor'}]],
])('offers the numbered books that have %j', (text, verseRanges) => {
  expect(resolveLookup(text, 'WEB')).toMatchObject({
    step: 'bookNumber',
    verseRanges,
  });
});

it('finds the one verse in text shared from another Bible app', () => {
  const text =
    'Jesus wept.\nJohn 11:35 WEB\nhttps://bible.example/jhn.11.35.WEB';

  expect(resolveLookup(text, 'WEB')).toMatchObject({
    step: 'verse',
    verseRange: {book: 'John', chapter: 11, verseStart: 35, verseEnd: 35},
  });
});
