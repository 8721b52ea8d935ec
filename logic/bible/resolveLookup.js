import {BOOKS} from './books';
import {findReferenceMatches} from './findReferenceMatches';
import {formatReference, getReferenceBookName} from './formatReference';
import {parseReferences} from './parseReferences';

// A digit after a letter or a colon is a chapter or verse; a leading digit belongs to the book.
const HAS_CHAPTER_PATTERN = /[\p{L}:].*\p{N}/u;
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
  const [match] = findReferenceMatches(`${text} 1`);
  // A later match is the last word of a phrase, as in `lost my job`.
  return match?.startIndex === 0
    ? BOOKS.filter(book => book.id === match.start.book)
    : [];
}

function resolveBook(text) {
  const namedBooks = findBooksByName(text);
  const books =
    namedBooks.length > 0 ? namedBooks : findBooksByAbbreviation(text);
  if (books.length === 0) {
    return {step: 'search', query: text};
  }
  return books.length === 1
    ? {step: 'chapter', book: books[0].id}
    : {step: 'book', books};
}

// Text shared from another Bible app names its verse twice: in words and in a link.
function removeDuplicates(verseRanges) {
  const entries = verseRanges.map(range => [formatReference(range), range]);
  return [...new Map(entries).values()];
}

function resolveError(error, translationId) {
  const verseRanges =
    error.code === 'missingBookNumber'
      ? parseReferences(`1 ${error.text}\n2 ${error.text}`, translationId)
          .references
      : [];
  return verseRanges.length > 0
    ? {step: 'bookNumber', verseRanges}
    : {step: 'error', error};
}

function resolveReference(text, translationId) {
  const {references, errors} = parseReferences(text, translationId);
  if (errors.length > 0) {
    return resolveError(errors[0], translationId);
  }
  const verseRanges = removeDuplicates(references);
  if (verseRanges.length > 1) {
    return {step: 'range', verseRanges};
  }
  const [verseRange] = verseRanges;
  // `Jude 20` has one number too, but it names a verse.
  const isChapterOnly =
    !HAS_VERSE_PATTERN.test(text) &&
    verseRange.verseStart < verseRange.verseEnd;
  return {step: 'verse', verseRange, isChapterOnly};
}

/**
 * Returns what is left to choose for the partly typed reference `text`:
 * - `{step: 'book', books}`
 * - `{step: 'bookNumber', verseRanges}` for a reference such as `Timothy 3:16`
 * - `{step: 'chapter', book}`
 * - `{step: 'verse', verseRange, isChapterOnly}`
 * - `{step: 'range', verseRanges}` when it names several passages
 * - `{step: 'search', query}` when it holds words that name no book
 * - `{step: 'error', error}`
 */
export function resolveLookup(text, translationId) {
  const line = text.replace(/\s+/g, ' ').trim();
  return HAS_CHAPTER_PATTERN.test(line)
    ? resolveReference(line, translationId)
    : resolveBook(line);
}
