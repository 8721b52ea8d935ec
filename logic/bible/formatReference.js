import {getBookName} from './books';

/** Returns the name that precedes a chapter number: the book is Psalms, a chapter is Psalm 23. */
export function getReferenceBookName(book) {
  return book === 'Ps' ? 'Psalm' : getBookName(book);
}

export function formatChapter({book, chapter}) {
  return `${getReferenceBookName(book)} ${chapter}`;
}

export function formatReference({book, chapter, verseStart, verseEnd}) {
  const verses =
    verseStart === verseEnd ? verseStart : `${verseStart}–${verseEnd}`;
  return `${formatChapter({book, chapter})}:${verses}`;
}
