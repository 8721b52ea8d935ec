import Papa from 'papaparse';

import {getLineText} from '../../journal/lines';
import {parseHtml} from '../../journal/parseHtml';
import {ImportError} from '../ImportError';
import {cleanText, hasLetter} from '../textLines';

const HTML_MARKUP = /<\/[a-z]+\d?>|<(br|img)\b[^>]*>|&(#x?)?\w+;/i;
// Superscripts hold verse numbers and footnote marks.
const SUPERSCRIPT_ELEMENT = /<sup\b.*?<\/sup>/gi;

/** Returns `cell` as plain text on one line. Flashcard apps export HTML. */
export function cleanCell(cell) {
  if (!HTML_MARKUP.test(cell)) {
    return cleanText(cell);
  }
  const lines = parseHtml(cell.replace(SUPERSCRIPT_ELEMENT, ''));
  return cleanText(lines.map(getLineText).join(' '));
}

// Papa Parse reads a quote as opening a field only directly after the delimiter.
function removeSpacesAroundQuotedFields(text, delimiter) {
  const quotedField = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`,
    'gm',
  );
  return text.replace(quotedField, '$1$2');
}

/** Returns Papa Parse's `{data, errors}`. `options` must hold the `delimiter`. */
export function parseDelimitedText(text, options) {
  return Papa.parse(removeSpacesAroundQuotedFields(text, options.delimiter), {
    newline: '\n',
    ...options,
  });
}

function parseCells(text, delimiter) {
  const {data, errors} = parseDelimitedText(text, {delimiter});
  if (errors.length === 0) {
    return data;
  }
  // Plain tab-separated text does not quote, so a verse can start with a quote.
  if (delimiter === '\t') {
    return parseDelimitedText(text, {delimiter, fastMode: true}).data;
  }
  const rowNumber = errors[0].row + 1;
  throw new ImportError(
    'unbalancedQuote',
    `rowNumber ${rowNumber}: ${errors[0].message}`,
    {rowNumber},
  );
}

/** Returns the non-empty rows of delimited `text` as `{rowNumber, cells}`. */
export function splitRows(text, delimiter) {
  return parseCells(text, delimiter)
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cleanCell),
    }))
    .filter(row => row.cells.some(hasLetter));
}
