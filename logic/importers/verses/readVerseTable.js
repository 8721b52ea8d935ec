import {
  hasChapterAndVerse,
  isReferenceOnly,
  splitReferenceLine,
} from './splitReferenceLine';
import {
  countColumnNames,
  findVerseColumns,
  isVerseText,
  SAMPLE_ROW_COUNT,
} from './verseColumns';

const CHAPTER_AND_VERSES = /^\d+(:\d[\d ,–-]*[a-c]?)?$/;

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
  const numbers = getNumbers('chapter') + (verseRange && `:${verseRange}`);
  return {
    reference: `${getCell('book')} ${numbers}`.trim(),
    issueCode: CHAPTER_AND_VERSES.test(numbers.normalize('NFKC'))
      ? null
      : 'invalidNumbers',
  };
}

function readReference(getCell) {
  const cell = getCell('reference');
  const {
    reference = cell,
    translation,
    text = '',
  } = splitReferenceLine(cell) ?? {};
  return {reference, translation, text: isVerseText(text) ? text : ''};
}

function createVerseRow({rowNumber, cells, collectionNames = []}, columns) {
  const getCell = role => cells[columns[role]] ?? '';
  const {reference, translation, text, issueCode} =
    columns.book === undefined
      ? readReference(getCell)
      : readSplitReference(getCell);
  return {
    rowNumber,
    reference,
    issueCode,
    text: getCell('text') || text,
    translation: getCell('translation') || translation,
    collectionNames: [...collectionNames, getCell('collection')].filter(
      Boolean,
    ),
    daysUntilReview: getCell('daysUntilReview'),
    intervalDays: getCell('intervalDays'),
    status: getCell('status'),
  };
}

// An unquoted delimiter in the text shifts every later cell.
function hasExtraCells({cells}, headerCells) {
  return (
    headerCells.length > 0 && cells.slice(headerCells.length).some(Boolean)
  );
}

/** Converts the result of splitRows to the rows that convertVerseRow takes. */
export function readVerseTable(rows) {
  const {headerCells, dataRows} = splitHeader(rows);
  const columns = findVerseColumns(
    headerCells,
    dataRows.slice(0, SAMPLE_ROW_COUNT).map(row => row.cells),
  );
  return dataRows.map(row => {
    const verseRow = createVerseRow(row, columns);
    return hasExtraCells(row, headerCells)
      ? {...verseRow, issueCode: 'extraCells'}
      : verseRow;
  });
}
