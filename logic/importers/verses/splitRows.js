import Papa from 'papaparse';

import {ImportError} from '../ImportError';
import {cleanText, hasLetter} from '../textLines';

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
      cells: cells.map(cleanText),
    }))
    .filter(row => row.cells.some(hasLetter));
}
