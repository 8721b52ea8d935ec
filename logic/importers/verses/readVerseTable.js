import Papa from 'papaparse';

import {ImportError} from '../ImportError';
import {cleanText, hasLetter} from '../textLines';
import {
  hasChapterAndVerse,
  isReferenceOnly,
  splitReferenceLine,
} from './splitReferenceLine';
import {findVerseColumns, isColumnName} from './verseColumns';

export const SAMPLE_ROW_COUNT = 30;

/** Returns the non-empty rows of delimited `text` as `{rowNumber, cells}`. */
export function splitRows(text, delimiter) {
  let {data, errors} = Papa.parse(text, {delimiter, newline: '\n'});
  if (errors.length > 0 && delimiter === '\t') {
    // Plain tab-separated text does not quote, so a verse can start with one.
    ({data, errors} = Papa.parse(text, {delimiter, fastMode: true}));
  }
  if (errors.length > 0) {
    const rowNumber = errors[0].row + 1;
    throw new ImportError(
      'unbalancedQuote',
      `rowNumber ${rowNumber}: ${errors[0].message}`,
      {rowNumber},
    );
  }
  return data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cleanText),
    }))
    .filter(row => row.cells.some(hasLetter));
}

export function countColumnNames(cells) {
  const nameCount = cells.filter(isColumnName).length;
  return nameCount > 0 && !cells.some(isReferenceOnly) ? nameCount : 0;
}

function hasReference(cell) {
  return hasChapterAndVerse(cell) || isReferenceOnly(cell);
}

/** Drops the title rows, and returns the header's cells (or none) and the rest. */
function splitHeader(rows) {
  const nameCounts = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(row => countColumnNames(row.cells));
  const maxNameCount = Math.max(0, ...nameCounts);
  if (maxNameCount === 0) {
    const firstIndex = rows.findIndex(row => row.cells.some(hasReference));
    return {headerCells: [], dataRows: rows.slice(Math.max(0, firstIndex))};
  }
  const headerIndex = nameCounts.indexOf(maxNameCount);
  const headerCells = rows[headerIndex].cells;
  const dataRows = rows
    .slice(headerIndex + 1)
    .filter(row => row.cells.join() !== headerCells.join());
  return {headerCells, dataRows};
}

function getReference(getCell) {
  const verses = [getCell('verseNumbers'), getCell('lastVerseNumber')];
  const numbers = [getCell('chapter'), verses.filter(Boolean).join('-')];
  return (
    getCell('reference') ||
    `${getCell('book')} ${numbers.filter(Boolean).join(':')}`.trim()
  );
}

function createVerseRow({rowNumber, cells, collectionNames = []}, columns) {
  const getCell = role => cells[columns[role]] ?? '';
  const reference = getReference(getCell);
  const referenceParts = splitReferenceLine(reference);
  return {
    rowNumber,
    reference: referenceParts?.reference ?? reference,
    text: getCell('text'),
    translation: getCell('translation') || referenceParts?.translation,
    collectionNames: [...collectionNames, getCell('collection')].filter(
      Boolean,
    ),
    daysUntilReview: getCell('daysUntilReview'),
    intervalDays: getCell('intervalDays'),
    status: getCell('status'),
  };
}

/** Converts the result of splitRows to verse rows. */
export function readVerseTable(rows) {
  const {headerCells, dataRows} = splitHeader(rows);
  const columns = findVerseColumns(
    headerCells,
    dataRows.slice(0, SAMPLE_ROW_COUNT).map(row => row.cells),
  );
  return dataRows.map(row => ({
    ...createVerseRow(row, columns),
    // An unquoted delimiter in the text shifts every later cell.
    hasExtraCells:
      headerCells.length > 0 &&
      row.cells.slice(headerCells.length).some(Boolean),
  }));
}
