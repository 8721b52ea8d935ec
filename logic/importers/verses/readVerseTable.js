import {hasLetter} from '../textLines';
import {
  hasReference,
  isReferenceOnly,
  splitReferenceCell,
} from './splitReferenceLine';
import {isTranslationName} from './translationNames';
import {
  countColumnNames,
  findVerseColumns,
  SAMPLE_ROW_COUNT,
} from './verseColumns';

const CHAPTER_AND_VERSES = /^\d+(:\d[\d ,–-]*[a-c]?)?$/;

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
  // Sorting a spreadsheet can move its header below some of the verses.
  const isDataRow = ({cells}, index) =>
    index > headerIndex
      ? cells.join() !== headerCells.join()
      : cells.some(isReferenceOnly) && cells.filter(Boolean).length > 1;
  return {headerCells, dataRows: rows.filter(isDataRow)};
}

/** Joins the cells of separate book, chapter and verse columns. */
function readSplitReference(getCell) {
  const getNumbers = role => getCell(role).replace(/[.,]0+$/, '');
  const verses = ['verseNumbers', 'lastVerseNumber'].map(getNumbers);
  const verseRange = verses.filter(Boolean).join('-');
  const numbers = verseRange.includes(':')
    ? verseRange
    : getNumbers('chapter') + (verseRange && `:${verseRange}`);
  return {
    reference: `${getCell('book')} ${numbers}`.trim(),
    issueCode: CHAPTER_AND_VERSES.test(numbers.normalize('NFKC'))
      ? null
      : 'invalidNumbers',
  };
}

function createVerseRow({rowNumber, cells}, columns, defaultTranslation) {
  const getCell = role => cells[columns[role]] ?? '';
  const {reference, translation, text, issueCode} =
    columns.book === undefined
      ? splitReferenceCell(getCell('reference'))
      : readSplitReference(getCell);
  return {
    rowNumber,
    reference,
    issueCode,
    text: getCell('text') || text,
    translation: getCell('translation') || translation || defaultTranslation,
    collectionNames: [getCell('collection')].filter(Boolean),
    daysUntilReview: getCell('daysUntilReview'),
    intervalDays: getCell('intervalDays'),
    status: getCell('status'),
  };
}

// An unquoted delimiter in the reference or the text shifts every later cell.
function hasExtraCells({cells}, headerCells, columns) {
  const exceedsHeader =
    headerCells.length > 0 && cells.slice(headerCells.length).some(Boolean);
  return exceedsHeader || /^\d[-–\d]*$/.test(cells[columns.text]);
}

/** Names each column that holds words but has no role, by its header or first cell. */
function findOmittedColumnNames({headerCells, dataRows}, columns) {
  const usedIndexes = Object.values(columns);
  const namesByIndex = [];
  for (const row of dataRows) {
    row.cells.forEach((cell, index) => {
      if (hasLetter(cell) && !usedIndexes.includes(index)) {
        namesByIndex[index] ??=
          headerCells.length > 0 ? headerCells[index] : cell;
      }
    });
  }
  return namesByIndex.filter(Boolean);
}

/**
 * Reads the result of splitRows. Returns `{verseRows, omittedColumnNames}`, with
 * rows as convertVerseRow takes them.
 */
export function readVerseTable(rows) {
  const table = splitHeader(rows);
  const {headerCells, dataRows} = table;
  const columns = findVerseColumns(
    headerCells,
    dataRows.slice(0, SAMPLE_ROW_COUNT).map(row => row.cells),
  );
  const headerTranslation = headerCells[columns.text]
    ?.split(' ')
    .find(isTranslationName);
  const verseRows = dataRows.map(row => {
    const verseRow = createVerseRow(row, columns, headerTranslation);
    return hasExtraCells(row, headerCells, columns)
      ? {...verseRow, issueCode: 'extraCells'}
      : verseRow;
  });
  return {
    verseRows,
    omittedColumnNames: findOmittedColumnNames(table, columns),
  };
}
