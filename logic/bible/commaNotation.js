// European notation writes John 3:16, 18 as `John 3,16.18`. In English notation
// the same comma separates two chapters, as in `Psalm 23, 91`.
import {getChapterCount} from './books';
import {findReferenceMatches} from './findReferenceMatches';
import {
  CHAPTER_AND_VERSE_PATTERN,
  parseReferenceLine,
} from './parseReferenceLine';

const COMMA_AFTER_CHAPTER_PATTERN = /\p{L}\.? ?\d+ ?, ?\d/u;
const FIRST_COMMA_PATTERN = /^\d?\D*\p{L}\.? ?\d+ ?, ?\d/u;
const VERSE_COMMA_PATTERN = /((?:\p{L}\.?|[;-]) ?\d+) ?, ?(?=\d)/gu;
// `John 3, 16` and `Psalm 1,2,3` are not in the standard European form.
const AMBIGUOUS_COMMA_PATTERN = /^\d?\D+\d+( ,|, |,\d+, ?\d)/;

export function hasCommaAfterChapter(line) {
  return COMMA_AFTER_CHAPTER_PATTERN.test(line);
}

/** Text before the first book is kept only if it is meant as a reference. */
function splitBeforeBooks(line) {
  const startIndexes = findReferenceMatches(line)
    .filter(match => match.namesBook)
    .map(match => match.startIndex);
  const prefix = line.slice(0, startIndexes[0]);
  const texts = startIndexes.map((startIndex, index) =>
    line.slice(startIndex, startIndexes[index + 1]),
  );
  return texts.length === 0 || CHAPTER_AND_VERSE_PATTERN.test(prefix)
    ? [prefix, ...texts]
    : texts;
}

function convertToColonNotation(text) {
  return text
    .replace(VERSE_COMMA_PATTERN, '$1:')
    .replace(/(\d)\.(?=\d)/g, '$1,');
}

function isValid({errors}) {
  return errors.length === 0;
}

function isInOneChapterBook({references}) {
  return references.some(({book}) => getChapterCount(book) === 1);
}

// Consecutive numbers, as in `Psalm 1,2`, are as likely to be chapters.
function hasAmbiguousComma(text) {
  const [, firstNumber, secondNumber] = /(\d+) ?, ?(\d+)/
    .exec(text)
    .map(Number);
  return AMBIGUOUS_COMMA_PATTERN.test(text) || secondNumber === firstNumber + 1;
}

function parseBookReferences(text, translationId) {
  const chapterResult = parseReferenceLine(text, translationId);
  if (!FIRST_COMMA_PATTERN.test(text) || CHAPTER_AND_VERSE_PATTERN.test(text)) {
    return chapterResult;
  }
  // The parser would read the 1 of `Jude 1,2` as the whole chapter.
  if (isInOneChapterBook(chapterResult)) {
    return parseReferenceLine(text.replace(/\d+ ?,/, '1:$&'), translationId);
  }
  const verseResult = parseReferenceLine(
    convertToColonNotation(text),
    translationId,
  );
  const validResults = [verseResult, chapterResult].filter(isValid);
  if (validResults.length > 1 && hasAmbiguousComma(text)) {
    return {references: [], errors: [{code: 'ambiguousComma', text}]};
  }
  return validResults[0] ?? verseResult;
}

/** Returns a `{references, errors}` for each book that `line` names. */
export function parseCommaNotation(line, translationId) {
  return splitBeforeBooks(line).map(text =>
    parseBookReferences(text, translationId),
  );
}
