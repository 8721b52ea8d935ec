import books from './books.json';

/** The 66 books in Bible order, each `{id, name, testament, verseCounts}`. `id` is an OSIS id. */
export const BOOKS = books;

// `verseCounts` follows the KJV. These chapters are numbered differently.
const VERSE_COUNT_OVERRIDES = {
  'Rom.14': {WEB: 26},
  'Rom.16': {WEB: 24},
  '2Cor.13': {CSB: 13},
  '3John.1': {CSB: 15},
  'Rev.12': {CSB: 18},
};

const bookIndexesById = new Map(BOOKS.map(({id}, index) => [id, index]));

function getBook(book) {
  if (!bookIndexesById.has(book)) {
    throw new RangeError(`book ${book} is not the OSIS id of a Bible book`);
  }
  return BOOKS[bookIndexesById.get(book)];
}

export function getBookName(book) {
  return getBook(book).name;
}

export function getChapterCount(book) {
  return getBook(book).verseCounts.length;
}

/** Returns the chapter's last verse number in `translationId`, by default in the KJV. */
export function getVerseCount({book, chapter}, translationId) {
  return (
    VERSE_COUNT_OVERRIDES[`${book}.${chapter}`]?.[translationId] ??
    getBook(book).verseCounts[chapter - 1]
  );
}

/** Returns the highest verse number that any translation has in the chapter. */
export function getMaxVerseCount({book, chapter}) {
  const overrides = VERSE_COUNT_OVERRIDES[`${book}.${chapter}`] ?? {};
  return Math.max(getVerseCount({book, chapter}), ...Object.values(overrides));
}

export function getChapterRange({book, chapter}, translationId) {
  const verseEnd = getVerseCount({book, chapter}, translationId);
  return {book, chapter, verseStart: 1, verseEnd};
}

/** Returns `{book, chapter}`, or null before Genesis 1. */
export function getPreviousChapter({book, chapter}) {
  if (chapter > 1) {
    return {book, chapter: chapter - 1};
  }
  const previousBook = BOOKS[bookIndexesById.get(book) - 1];
  return previousBook
    ? {book: previousBook.id, chapter: getChapterCount(previousBook.id)}
    : null;
}

/** Returns `{book, chapter}`, or null after Revelation 22. */
export function getNextChapter({book, chapter}) {
  if (chapter < getChapterCount(book)) {
    return {book, chapter: chapter + 1};
  }
  const nextBook = BOOKS[bookIndexesById.get(book) + 1];
  return nextBook ? {book: nextBook.id, chapter: 1} : null;
}

/** Sort comparator for Bible order. */
export function compareVerseRanges(first, second) {
  return (
    bookIndexesById.get(first.book) - bookIndexesById.get(second.book) ||
    first.chapter - second.chapter ||
    first.verseStart - second.verseStart ||
    first.verseEnd - second.verseEnd
  );
}
