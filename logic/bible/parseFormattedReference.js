import {BOOKS} from './books';
import {findVerseError} from './findVerseError';
import {getReferenceBookName} from './formatReference';

const REFERENCE_PATTERN = /^(.+) (\d+):(\d+)(?:[-–](\d+))?$/;

const bookIdsByName = new Map(
  BOOKS.flatMap(({id, name}) => [
    [name, id],
    [getReferenceBookName(id), id],
  ]),
);

/**
 * The inverse of formatReference, for bundled and stored references. Returns a
 * verse range, or null. Text that a user typed goes to parseReferences.
 */
export function parseFormattedReference(reference) {
  const [, bookName, chapterText, startText, endText = startText] =
    REFERENCE_PATTERN.exec(reference) ?? [];
  const book = bookIdsByName.get(bookName);
  const chapter = Number(chapterText);
  const verseStart = Number(startText);
  const verseEnd = Number(endText);
  const isValid =
    book !== undefined &&
    verseStart >= 1 &&
    verseStart <= verseEnd &&
    findVerseError({book, chapter, verse: verseEnd}) === null;
  return isValid ? {book, chapter, verseStart, verseEnd} : null;
}
