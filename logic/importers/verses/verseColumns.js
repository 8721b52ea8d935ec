import {
  hasChapterAndVerse,
  isReferenceOnly,
  isTranslationName,
} from './splitReferenceLine';

export const SAMPLE_ROW_COUNT = 30;

// Matched against the lower-case letters of a header cell. A name such as
// "Verse" fits several roles, and the column's content decides between them.
const NAME_PATTERNS = {
  book: /^book(name)?$/,
  chapter: /^(ch|chap|chapter)$/,
  verseNumbers: /^(vs?|verses?(number|start)?|(start|from|first)verse)$/,
  lastVerseNumber: /^(verseend|(end|to|last)verse)$/,
  reference:
    /^(bible|memory|verse|scripture)?(ref|references?|citation|address|verses?|scriptures?|passages?)$/,
  text: /^(bible|memory|verse|scripture|passage)?(text|content|words|wording|body|verses?|scriptures?|passages?)$/,
  translation: /^(bible)?(version|translation)$|^bible$/,
  collection:
    /^(collection|category|topic|theme|group|deck|folder|tag)(s|name)?$/,
  daysUntilReview: /^daysuntil(next)?(review|due)$/,
  intervalDays: /^(review)?interval(in)?(days)?$/,
  status: /^(status|memori[sz]ed|learned|mastered|known)$/,
  ignored: /^(my)?(notes?|comments?|thoughts|reflections?|application)$/,
};
const SPLIT_REFERENCE_ROLES = [
  'book',
  'chapter',
  'verseNumbers',
  'lastVerseNumber',
];
const DETAIL_ROLES = [
  'text',
  'translation',
  'collection',
  'daysUntilReview',
  'intervalDays',
  'status',
];
const MIN_UNPUNCTUATED_WORD_COUNT = 10;
const MIN_CELL_WORD_COUNT = 5;

function hasRoleName(cell, role) {
  return NAME_PATTERNS[role].test(cell.toLowerCase().replace(/[^a-z]/g, ''));
}

export function isColumnName(cell) {
  return Object.keys(NAME_PATTERNS).some(role => hasRoleName(cell, role));
}

export function countColumnNames(cells) {
  const nameCount = cells.filter(isColumnName).length;
  return nameCount > 0 && !cells.some(isReferenceOnly) ? nameCount : 0;
}

function countWords(text) {
  return text.split(' ').length;
}

/** Tells the words of a verse from a title or a topic. */
export function isVerseText(text) {
  const isPunctuated = /[.,;!?][”’"')]*$/.test(text);
  return countWords(text) >= (isPunctuated ? 2 : MIN_UNPUNCTUATED_WORD_COUNT);
}

function isVerseTextCell(cell) {
  return isVerseText(cell) || countWords(cell) >= MIN_CELL_WORD_COUNT;
}

/** Returns the index in `indexes` with the most matching cells, if any match. */
function findColumnByContent(rows, indexes, isMatch) {
  const counts = indexes.map(
    index => rows.filter(cells => isMatch(cells[index] ?? '')).length,
  );
  const maxCount = Math.max(...counts);
  return maxCount > 0 ? indexes[counts.indexOf(maxCount)] : undefined;
}

/**
 * Returns a column index for each role that the table has. `headerCells` is
 * empty if it has no header, and `sampleRows` are arrays of cells.
 */
export function findVerseColumns(headerCells, sampleRows) {
  const columns = {};
  const columnCount = Math.max(
    ...[headerCells, ...sampleRows].map(cells => cells.length),
  );
  const getFreeIndexes = () =>
    Array.from({length: columnCount}, (_, index) => index).filter(
      index => !Object.values(columns).includes(index),
    );
  const findUnnamedColumn = isMatch =>
    findColumnByContent(
      sampleRows,
      getFreeIndexes().filter(index => !isColumnName(headerCells[index] ?? '')),
      isMatch,
    );
  const getNamedIndexes = role =>
    getFreeIndexes().filter(index =>
      hasRoleName(headerCells[index] ?? '', role),
    );

  columns.reference =
    findColumnByContent(
      sampleRows,
      getNamedIndexes('reference'),
      isReferenceOnly,
    ) ?? findUnnamedColumn(isReferenceOnly);
  const isReferenceSplit =
    columns.reference === undefined && getNamedIndexes('book').length > 0;
  const referenceRoles = isReferenceSplit
    ? SPLIT_REFERENCE_ROLES
    : ['reference'];
  for (const role of [...referenceRoles, ...DETAIL_ROLES]) {
    columns[role] ??= getNamedIndexes(role)[0];
  }
  // An Anki cloze note holds its reference and text in one field.
  columns.reference ??= findUnnamedColumn(hasChapterAndVerse);
  columns.text ??= findUnnamedColumn(isVerseTextCell);
  columns.translation ??= findUnnamedColumn(isTranslationName);
  return columns;
}
