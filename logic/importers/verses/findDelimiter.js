import {hasLetter} from '../textLines';
import {
  hasReference,
  isReferenceOnly,
  splitReferenceLine,
} from './splitReferenceLine';
import {cleanCell, parseDelimitedText} from './splitRows';
import {isTranslationName} from './translationNames';
import {countColumnNames, SAMPLE_ROW_COUNT} from './verseColumns';

const DELIMITERS = ['\t', '|', ';', ','];
const PUNCTUATION_DELIMITERS = [';', ','];
// As in `John 11:35,4,Jesus wept.` and `John 11:35,35 Jesus wept.`
const NUMBER_CELL = /[,;]\d+[,;][^\s\d]/;
const REPEATED_VERSE_NUMBER = /:(\d+)(?:[-–]\d+)?[,;]\1\b/;
const DATE_CELL = /[,;] ?\d+([-/.])\d+\1\d+/;

function isOtherText(cell) {
  return hasLetter(cell) && !hasReference(cell) && !isTranslationName(cell);
}

// `John 3:16, 17` and `John 3:16; Romans 8:28` are lines of a list.
function isVerseRow({cells}) {
  const referenceIndex = cells.findIndex(isReferenceOnly);
  return (
    referenceIndex > 0 || (referenceIndex === 0 && cells.some(isOtherText))
  );
}

function isSplitSentence({cells, hasLeadingSpace}) {
  return hasLeadingSpace && cells.filter(isOtherText).length > 1;
}

// The comma of `Proverbs 3:5,6 Trust in the Lord` separates no cells.
function isPartOfReference(delimiter, line) {
  if (
    !PUNCTUATION_DELIMITERS.includes(delimiter) ||
    NUMBER_CELL.test(line) ||
    DATE_CELL.test(line) ||
    REPEATED_VERSE_NUMBER.test(line)
  ) {
    return false;
  }
  const reference = splitReferenceLine(line)?.reference ?? '';
  const isQuotedCell = line.includes(`"${reference}`);
  return reference.includes(delimiter) && !isQuotedCell;
}

function readSampleRows(text, delimiter) {
  const sampleLines = text
    .split('\n', SAMPLE_ROW_COUNT)
    .filter(line => !isPartOfReference(delimiter, line));
  return parseDelimitedText(sampleLines.join('\n'), {delimiter})
    .data.filter(cells => cells.length > 1)
    .map(cells => ({
      cells: cells.map(cleanCell),
      hasLeadingSpace: cells.slice(1).some(cell => /^ +\S/.test(cell)),
    }));
}

/** A name in a header outweighs any number of rows that only look like a table. */
function scoreDelimiter(text, delimiter) {
  const rows = readSampleRows(text, delimiter);
  const verseRows = rows.filter(isVerseRow);
  const nameCount = Math.max(
    0,
    ...rows.map(row => countColumnNames(row.cells)),
  );
  // One name alone can be a word of a sentence.
  if (nameCount > 1 || (nameCount === 1 && verseRows.length > 0)) {
    return SAMPLE_ROW_COUNT + nameCount;
  }
  const isPunctuation =
    PUNCTUATION_DELIMITERS.includes(delimiter) &&
    verseRows.some(isSplitSentence);
  return isPunctuation ? 0 : verseRows.length;
}

/**
 * Returns the delimiter of a table of verses, or null if `text` is a plain list.
 * Papa Parse's own guess counts commas, and verses are full of them.
 */
export function findDelimiter(text) {
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(text, delimiter));
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? DELIMITERS[scores.indexOf(bestScore)] : null;
}
