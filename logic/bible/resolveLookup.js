import {BOOKS} from './books';
import {getReferenceBookName} from './formatReference';
import {parseReferences} from './parseReferences';

// A digit after a letter is a chapter number; a leading digit belongs to the book.
const HAS_CHAPTER_PATTERN = /\p{L}.*\p{N}/u;
const HAS_VERSE_PATTERN = /\p{L}.*\p{N}\P{N}+\p{N}/u;

function normalizeName(name) {
  return name.toLowerCase().replace(/[\s.]/g, '');
}

function findBooksByName(text) {
  const query = normalizeName(text);
  const exactMatches = BOOKS.filter(
    book => normalizeName(getReferenceBookName(book.id)) === query,
  );
  const prefixMatches = BOOKS.filter(({name}) =>
    [name, name.replace(/^\d /, '')].some(variant =>
      normalizeName(variant).startsWith(query),
    ),
  );
  return exactMatches.length > 0 ? exactMatches : prefixMatches;
}

// The parser knows abbreviations and misspellings, but only before a chapter number.
function findBooksByAbbreviation(text) {
  const {references} = parseReferences(`${text} 1`);
  return BOOKS.filter(book => book.id === references[0]?.book);
}

function resolveBook(text) {
  const namedBooks = findBooksByName(text);
  const books =
    namedBooks.length > 0 ? namedBooks : findBooksByAbbreviation(text);
  if (books.length === 0) {
    return {step: 'error', error: {code: 'unrecognized', text}};
  }
  return books.length === 1
    ? {step: 'chapter', book: books[0].id}
    : {step: 'book', books};
}

function resolveReference(text, translationId) {
  const {references, errors} = parseReferences(text, translationId);
  if (errors.length > 0) {
    return {step: 'error', error: errors[0]};
  }
  if (references.length > 1) {
    return {step: 'range', verseRanges: references};
  }
  const [verseRange] = references;
  // `Jude 20` has one number too, but it names a verse.
  const isChapterOnly =
    !HAS_VERSE_PATTERN.test(text) &&
    verseRange.verseStart < verseRange.verseEnd;
  return {step: 'verse', verseRange, isChapterOnly};
}

/**
 * Returns what is left to choose for the partly typed reference `text`:
 * - `{step: 'book', books}`
 * - `{step: 'chapter', book}`
 * - `{step: 'verse', verseRange, isChapterOnly}`
 * - `{step: 'range', verseRanges}` when it names several passages
 * - `{step: 'error', error}`
 */
export function resolveLookup(text, translationId) {
  return HAS_CHAPTER_PATTERN.test(text)
    ? resolveReference(text, translationId)
    : resolveBook(text);
}
