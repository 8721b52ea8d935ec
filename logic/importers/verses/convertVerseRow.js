import {describeReferenceError} from '../../bible/describeReferenceError';
import {formatReference} from '../../bible/formatReference';
import {parseReferences} from '../../bible/parseReferences';
import {TEXT_LIMITS} from '../../records/textLimits';
import {countCodePoints} from '../../text/countCodePoints';
import {truncateAtWord} from '../../text/truncateAtWord';
import {createMemoryVerseId} from '../../verses/memoryVerses';
import {createSkippedRow} from '../importResult';
import {parseTranslationName} from './translationNames';
import {removeFootnoteMarks, removeVerseNumbers} from './verseText';

// `1.234` and `1,234` do not match: each is either a fraction or a thousand.
const DAY_COUNT =
  /^([-+]?\d{1,4}(?:[.,](?:\d{1,2}|\d{4,}))?)(?: ?d| ?days?)?$/i;
const MAX_QUOTED_LENGTH = 20;
const MEMORIZED_STATUS =
  /^(memori[sz]ed|learned|mastered|known|done|completed?|yes|y|true|1|x|[✓✔✅☑]\ufe0f?)$/i;

/** Returns null for a cell with no number, and NaN for an unreadable one. */
function parseDayCount(cell = '') {
  const text = cell.normalize('NFKC').replace('−', '-');
  if (!/\d/.test(text)) {
    return null;
  }
  return Math.round(Number(DAY_COUNT.exec(text)?.[1].replace(',', '.')));
}

// An issue is the `{code, details}` of a reason to skip a row.
function findReferenceIssue({references, errors: [error]}, text) {
  if (error && error.code !== 'unrecognized') {
    const details = {message: describeReferenceError(error)};
    return {code: 'invalidReference', details};
  }
  if (references.length === 0) {
    return {code: 'noReference'};
  }
  return references.length > 1 && text ? {code: 'severalPassages'} : null;
}

function findDayCountIssue({daysUntilReview, intervalDays}) {
  const value = [daysUntilReview, intervalDays].find(cell =>
    Number.isNaN(parseDayCount(cell)),
  );
  return value ? {code: 'invalidDayCount', details: {value}} : null;
}

function findLengthIssue({text = '', translation = '', collectionNames = []}) {
  const details = [
    {value: text, limit: TEXT_LIMITS.verseText},
    {value: translation, limit: TEXT_LIMITS.translationLabel},
    ...collectionNames.map(value => ({
      value,
      limit: TEXT_LIMITS.collectionName,
    })),
  ].find(({value, limit}) => countCodePoints(value) > limit);
  if (!details) {
    return null;
  }
  const value = truncateAtWord(details.value, MAX_QUOTED_LENGTH);
  return {code: 'valueTooLong', details: {...details, value}};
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
    text: removeVerseNumbers(removeFootnoteMarks(text), verseRange),
    translation: parseTranslationName(translation) ?? translation,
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
  const issue = row.issueCode
    ? {code: row.issueCode}
    : (findReferenceIssue(parsedReferences, row.text) ??
      findDayCountIssue(row) ??
      findLengthIssue(row));
  if (issue) {
    const label = row.reference || row.text || '';
    return {
      skippedRow: createSkippedRow({...row, label}, issue.code, issue.details),
    };
  }
  return {
    memoryVerses: parsedReferences.references.map(verseRange =>
      createVerse(row, verseRange),
    ),
  };
}
