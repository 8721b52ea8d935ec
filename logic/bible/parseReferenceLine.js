import {getVerseCount} from './books';
import {findReferenceMatches} from './findReferenceMatches';
import {findVerseError} from './findVerseError';

const BOOK_NUMBER_PATTERN = /^(\d|i|first|second|third)/i;
export const CHAPTER_AND_VERSE_PATTERN = /\d:\d/;
const TRAILING_RANGE_PATTERN = /(\d+) ?-+ ?(\d+)$/;
// A number of four or more digits, which the parser leaves out of its match.
const UNMATCHED_NUMBER_PATTERN = /^([:.,-]| ?[:-] ?)?\d{4,}/;

function isReversed({text, start, end}) {
  if (start.chapter !== end.chapter) {
    return start.chapter > end.chapter;
  }
  if (start.verse === end.verse) {
    // The parser reads `John 5-3` as John 5:3.
    const [, first, last] = TRAILING_RANGE_PATTERN.exec(text) ?? [];
    return Number(first) > Number(last);
  }
  return end.verse !== null && start.verse > end.verse;
}

// The parser reads `Timothy 3:16` and `3 Timothy 3:16` as 1 Timothy.
function lacksBookNumber({namesBook, start, text}) {
  return namesBook && /^\d/.test(start.book) && !BOOK_NUMBER_PATTERN.test(text);
}

function findMatchError(match, line) {
  const {start, end} = match;
  // A number after an unclosed bracket, as in `Psalm 23(1`, has no book.
  if (!start.book) {
    return {code: 'unrecognized'};
  }
  if (lacksBookNumber(match)) {
    return {code: 'missingBookNumber', book: start.book};
  }
  const verseError =
    findVerseError(start) ?? findVerseError({...end, verse: end.verse ?? 1});
  if (verseError) {
    return verseError;
  }
  if (UNMATCHED_NUMBER_PATTERN.test(line.slice(match.endIndex))) {
    return {code: 'verseOutOfRange', book: end.book, chapter: end.chapter};
  }
  if (start.book !== end.book) {
    return {code: 'spansBooks'};
  }
  return isReversed(match) ? {code: 'reversedRange'} : null;
}

function splitByChapter({start, end}, translationId) {
  const {book} = start;
  const verseRanges = [];
  for (let chapter = start.chapter; chapter <= end.chapter; chapter++) {
    const verseStart = chapter === start.chapter ? start.verse : 1;
    const verseEnd =
      chapter === end.chapter && end.verse !== null
        ? end.verse
        : Math.max(verseStart, getVerseCount({book, chapter}, translationId));
    verseRanges.push({book, chapter, verseStart, verseEnd});
  }
  return verseRanges;
}

/** Returns the parts of `line` that are meant as references but name no known book. */
function findUnrecognizedTexts(line, matches) {
  if (matches.length === 0) {
    return [line];
  }
  const gapStartIndexes = [0, ...matches.map(match => match.endIndex)];
  return gapStartIndexes
    .map((startIndex, index) =>
      line.slice(startIndex, matches[index]?.startIndex),
    )
    .filter(gap => CHAPTER_AND_VERSE_PATTERN.test(gap))
    .map(gap => gap.replace(/^[ ,;]+|[ ,;]+$/g, ''));
}

// The parser knows `Cor 13:4` only with a book number.
function createUnrecognizedError(text) {
  const [match] = findReferenceMatches(`1 ${text}`);
  return match?.startIndex === 0 && match.start.book?.startsWith('1')
    ? {code: 'missingBookNumber', book: match.start.book, text}
    : {code: 'unrecognized', text};
}

/** Returns the `{references, errors}` of one normalized `line`. */
export function parseReferenceLine(line, translationId) {
  const matches = findReferenceMatches(line);
  const references = [];
  const errors = findUnrecognizedTexts(line, matches).map(
    createUnrecognizedError,
  );
  for (const match of matches) {
    const error = findMatchError(match, line);
    if (error) {
      errors.push({...error, text: match.text, translationId});
    } else {
      references.push(...splitByChapter(match, translationId));
    }
  }
  return {references, errors};
}
