import {describeReferenceError} from '../../bible/describeReferenceError';
import {formatReference} from '../../bible/formatReference';
import {parseReferences} from '../../bible/parseReferences';
import {TEXT_LIMITS} from '../../records/textLimits';
import {countCodePoints} from '../../text/countCodePoints';
import {createMemoryVerseId} from '../../verses/memoryVerses';
import {createSkippedRow} from '../importResult';
import {isTranslationName} from './splitReferenceLine';

// `1.234` and `1,234` do not match: each is either a fraction or a thousand.
const DAY_COUNT =
  /^([-−+]?\d{1,4}(?:[.,](?:\d{1,2}|\d{4,}))?)(?: ?d| ?days?)?$/i;
const MEMORIZED_STATUS =
  /^(memori[sz]ed|learned|mastered|known|done|yes|y|true|1|x|✓|✔)$/i;

/** Returns null for a cell with no number, and NaN for an unreadable one. */
function parseDayCount(cell = '') {
  if (!/\d/.test(cell)) {
    return null;
  }
  const number = DAY_COUNT.exec(cell)?.[1].replace(',', '.').replace('−', '-');
  return Math.round(Number(number));
}

/** Returns the `[code, details]` of the first reason to skip `row`, or null. */
function findRowIssue(row, {references, errors}) {
  const {text = '', translation = '', collectionNames = []} = row;
  const unreadableDays = [row.daysUntilReview, row.intervalDays].find(cell =>
    Number.isNaN(parseDayCount(cell)),
  );
  const [longValue, limit] =
    [
      [text, TEXT_LIMITS.verseText],
      [translation, TEXT_LIMITS.translationLabel],
      ...collectionNames.map(name => [name, TEXT_LIMITS.collectionName]),
    ].find(([value, maximum]) => countCodePoints(value) > maximum) ?? [];

  if (row.hasExtraCells) {
    return ['extraCells'];
  }
  if (errors.length > 0 && errors[0].code !== 'unrecognized') {
    return ['invalidReference', {message: describeReferenceError(errors[0])}];
  }
  if (references.length === 0) {
    return ['noReference'];
  }
  if (references.length > 1 && text !== '') {
    return ['severalPassages'];
  }
  if (unreadableDays) {
    return ['invalidDayCount', {value: unreadableDays}];
  }
  return longValue
    ? ['valueTooLong', {start: longValue.slice(0, 20), limit}]
    : null;
}

function readProgress(row) {
  const intervalDays = parseDayCount(row.intervalDays);
  const daysUntilReview = parseDayCount(row.daysUntilReview);
  const isScheduled =
    intervalDays === null ? daysUntilReview !== null : intervalDays > 0;
  const isMemorized = isScheduled || MEMORIZED_STATUS.test(row.status);
  return {
    status: isMemorized ? 'memorized' : 'learning',
    intervalDays: isScheduled ? intervalDays : null,
    daysUntilReview: isScheduled ? daysUntilReview : null,
  };
}

function createVerse(row, verseRange) {
  const {rowNumber, text = '', translation = '', collectionNames = []} = row;
  const passage = {
    reference: formatReference(verseRange),
    ...verseRange,
    text,
    translation: isTranslationName(translation)
      ? translation.toUpperCase()
      : translation,
    isOwnText: text !== '',
  };
  return {
    id: createMemoryVerseId(passage),
    ...passage,
    ...readProgress(row),
    memorizedAt: null,
    pinned: false,
    source: 'lookup',
    practiceCorrect: 0,
    practiceMissed: 0,
    collectionNames,
    rowNumber,
  };
}

/**
 * Returns `{memoryVerses}` or `{skippedRow}`. A verse row holds the strings that
 * a list or table gave; only `rowNumber` and `reference` are required.
 */
export function convertVerseRow(row) {
  const parsedReferences = parseReferences(row.reference);
  const issue = findRowIssue(row, parsedReferences);
  if (issue) {
    const label = row.reference || row.text;
    return {skippedRow: createSkippedRow({...row, label}, ...issue)};
  }
  return {
    memoryVerses: parsedReferences.references.map(verseRange =>
      createVerse(row, verseRange),
    ),
  };
}
