import {hasLetter} from '../textLines';
import {hasChapterAndVerse, isReferenceOnly} from './splitReferenceLine';
import {isTranslationName} from './translationNames';
import {isVerseText} from './verseText';

export const SAMPLE_ROW_COUNT = 30;

// Matched against the lower-case letters of a header cell. A name such as
// "Verse" fits several roles, and the column's content decides between them.
const NAME_PATTERNS = {
  book: /^book(name)?$/,
  chapter: /^(ch|chap|chapter)$/,
  verseNumbers: /^(vs?|verses?(number|start)?|(start|from|first)verse)$/,
  lastVerseNumber: /^(verseend|(end|to|last)verse)$/,
  reference:
    /^(bible|memory|verse|scripture)*(ref|references?|citation|address|verses?|scriptures?|passages?)$/,
  text: /^(bible|memory|verse|scripture|passage|full)*(text|content|words|wording|body|verses?|scriptures?|passages?)$/,
  translation: /^(bible)?(version|translation)$|^bible$/,
  collection:
    /^(collection|category|categories|topic|theme|group|deck|folder|tag)(s|name)?$/,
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
// The last columns of `Reference,Content,Version,Collection,DaysUntilNextReview,Interval`.
const BIBLE_MEMORY_COLUMNS = {
  collection: 3,
  daysUntilReview: 4,
  intervalDays: 5,
};
// As in `Text (ESV)` and `Category / Topic`.
const NAME_QUALIFIER = /[(/].*/;

function hasRoleName(cell, role) {
  const name = cell.replace(NAME_QUALIFIER, '').toLowerCase();
  return NAME_PATTERNS[role].test(name.replace(/[^a-z]/g, ''));
}

export function isColumnName(cell) {
  return Object.keys(NAME_PATTERNS).some(role => hasRoleName(cell, role));
}

export function countColumnNames(cells) {
  const nameCount = cells.filter(isColumnName).length;
  return nameCount > 0 && !cells.some(isReferenceOnly) ? nameCount : 0;
}

/** Returns the index in `indexes` with the most matching cells, if any match. */
function findColumnByContent(rows, indexes, isMatch) {
  const counts = indexes.map(
    index => rows.filter(cells => isMatch(cells[index] ?? '')).length,
  );
  const maxCount = Math.max(...counts);
  return maxCount > 0 ? indexes[counts.indexOf(maxCount)] : undefined;
}

function hasBibleMemoryLayout({reference, text, translation}, sampleRows) {
  const hasExpectedCells = ([, , , collection = '', ...dayCounts]) =>
    (collection === '' || hasLetter(collection)) &&
    !isVerseText(collection) &&
    [0, 2].includes(dayCounts.length) &&
    dayCounts.every(cell => /^(-?\d{1,3})?$/.test(cell));
  return (
    reference === 0 &&
    text === 1 &&
    translation === 2 &&
    sampleRows.every(hasExpectedCells)
  );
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
  // One cell can hold both the reference and the text.
  columns.reference ??= findUnnamedColumn(hasChapterAndVerse);
  columns.text ??= findUnnamedColumn(isVerseText);
  columns.translation ??= findUnnamedColumn(isTranslationName);
  return headerCells.length === 0 && hasBibleMemoryLayout(columns, sampleRows)
    ? {...columns, ...BIBLE_MEMORY_COLUMNS}
    : columns;
}
