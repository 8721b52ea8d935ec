import Papa from 'papaparse';

import {cleanText, hasLetter} from '../textLines';
import {countColumnNames, SAMPLE_ROW_COUNT} from './readVerseTable';
import {isReferenceOnly} from './splitReferenceLine';

// The first of two that fit equally well wins. A quote opens a field only
// directly after the delimiter, so a following space has to be part of it.
const HEADER_DELIMITERS = ['\t', '; ', ';', ', ', ',', '|'];
const HEADERLESS_DELIMITERS = ['\t', '|', ';', ','];
const PUNCTUATION_DELIMITERS = [';', ','];

function readSampleRows(text, delimiter) {
  const {data} = Papa.parse(text, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
  });
  return data.filter(cells => cells.length > 1);
}

function countHeaderNames(text, delimiter) {
  const rows = readSampleRows(text, delimiter).map(row => row.map(cleanText));
  const nameCount = Math.max(0, ...rows.map(countColumnNames));
  // One name alone can be a word of a sentence.
  return nameCount > 1 || rows.some(isVerseRow) ? nameCount : 0;
}

// `John 3:16, 17` and `John 3:16; Romans 8:28` are lines of a list.
function isVerseRow(cells) {
  const referenceIndex = cells.findIndex(isReferenceOnly);
  const hasOtherText = cells.some(
    cell => hasLetter(cell) && !isReferenceOnly(cell),
  );
  return referenceIndex > 0 || (referenceIndex === 0 && hasOtherText);
}

function countVerseRows(text, delimiter) {
  const rows = readSampleRows(text, delimiter).filter(cells =>
    isVerseRow(cells.map(cleanText)),
  );
  const splitsSentences =
    PUNCTUATION_DELIMITERS.includes(delimiter) &&
    rows.some(cells => cells.slice(1).some(cell => /^ +\S/.test(cell)));
  return splitsSentences ? 0 : rows.length;
}

function findBestDelimiter(delimiters, getScore) {
  const scores = delimiters.map(getScore);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? delimiters[scores.indexOf(bestScore)] : null;
}

/**
 * Returns the delimiter of a table of verses, or null if `text` is a plain list.
 * Papa Parse's own guess counts commas, and verses are full of them.
 */
export function findDelimiter(text) {
  return (
    findBestDelimiter(HEADER_DELIMITERS, delimiter =>
      countHeaderNames(text, delimiter),
    ) ??
    findBestDelimiter(HEADERLESS_DELIMITERS, delimiter =>
      countVerseRows(text, delimiter),
    )
  );
}
