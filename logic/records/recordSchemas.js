import * as v from 'valibot';

import {BOOKS} from '../bible/books';
import {
  count,
  createTextSchema,
  daysOfMonth,
  identifier,
  localDate,
  ordinal,
  timestamp,
} from './fieldSchemas';
import {isValidSetting} from './isValidSetting';
import {TEXT_LIMITS} from './textLimits';

// The journal limit counts typed text; the stored forms add markup to it.
const MAX_JOURNAL_FIELD_LENGTH = 4 * TEXT_LIMITS.journalEntry;

const METADATA_FIELDS = {
  type: identifier,
  id: identifier,
  createdAt: timestamp,
  updatedAt: timestamp,
  updatedBy: identifier,
  versionVector: v.record(identifier, timestamp),
  deletedAt: v.nullable(timestamp),
  purgedAt: v.optional(timestamp),
};

const PASSAGE_FIELDS = {
  reference: identifier,
  book: v.picklist(BOOKS.map(({id}) => id)),
  chapter: ordinal,
  verseStart: ordinal,
  verseEnd: ordinal,
  translation: createTextSchema(TEXT_LIMITS.translationLabel),
  text: createTextSchema(TEXT_LIMITS.verseText),
};

const FIELDS_BY_TYPE = {
  blessing: {text: createTextSchema(TEXT_LIMITS.blessingText), date: localDate},
  collection: {name: createTextSchema(TEXT_LIMITS.collectionName)},
  collectionMembership: {collectionId: identifier, verseId: identifier},
  dailyVerse: {...PASSAGE_FIELDS, id: localDate, date: localDate},
  journalEntry: {
    id: localDate,
    date: localDate,
    body: createTextSchema(MAX_JOURNAL_FIELD_LENGTH),
    plainText: createTextSchema(MAX_JOURNAL_FIELD_LENGTH),
    insertedRefs: v.array(v.string()),
    isDraft: v.optional(v.boolean()),
  },
  memorization: {
    status: v.picklist(['learning', 'memorized']),
    memorizedAt: v.nullish(timestamp),
    dueDate: v.nullish(localDate),
    reviewState: v.nullish(
      v.object({
        lastReviewDate: localDate,
        stability: v.number(),
        difficulty: v.number(),
        intervalDays: count,
        reviewCount: count,
        lapseCount: count,
      }),
    ),
  },
  memoryVerse: {
    ...PASSAGE_FIELDS,
    source: v.string(),
    isOwnText: v.optional(v.boolean()),
    verseBoundaries: v.nullish(v.array(v.object({n: ordinal, offset: count}))),
  },
  monthlyActivity: {
    month: v.pipe(v.string(), v.regex(/^\d{4}-\d{2}$/)),
    reading: daysOfMonth,
    prayer: daysOfMonth,
    journal: daysOfMonth,
  },
  person: {
    name: createTextSchema(TEXT_LIMITS.personName),
    weekdays: v.nullish(v.array(v.pipe(count, v.maxValue(6)))),
    isPaused: v.optional(v.boolean()),
  },
  practiceStats: {
    verseId: identifier,
    correctCount: count,
    missedCount: count,
    missedWordCounts: v.record(v.string(), count),
  },
  prayerActivity: {
    lastPrayedDate: v.nullable(localDate),
    previousPrayedDate: v.nullish(localDate),
  },
  prayerAnswer: {
    answerText: createTextSchema(TEXT_LIMITS.answerText),
    answeredAt: localDate,
  },
  prayerRequest: {
    personId: identifier,
    text: createTextSchema(TEXT_LIMITS.requestText),
    notes: v.nullish(createTextSchema(TEXT_LIMITS.requestNotes)),
    passage: v.nullish(v.object(PASSAGE_FIELDS)),
  },
};

// A loose object, so that `value` reaches the check in SETTING_SCHEMA.
const METADATA_SCHEMA = v.looseObject(METADATA_FIELDS);
const PURGED_SCHEMA = v.object({...METADATA_FIELDS, deletedAt: timestamp});

const CONFLICT_COPY_SCHEMA = v.variant(
  'recordType',
  Object.entries(FIELDS_BY_TYPE).map(([type, {id, ...fields}]) =>
    v.object({
      ...METADATA_FIELDS,
      recordType: v.literal(type),
      recordId: id ?? identifier,
      recordFields: v.object(fields),
    }),
  ),
);

const SETTING_SCHEMA = v.pipe(
  METADATA_SCHEMA,
  v.forward(v.check(isValidSetting), ['value']),
);

const SCHEMAS_BY_TYPE = new Map([
  ...Object.entries(FIELDS_BY_TYPE).map(([type, fields]) => [
    type,
    v.object({...METADATA_FIELDS, ...fields}),
  ]),
  ['conflictCopy', CONFLICT_COPY_SCHEMA],
  ['setting', SETTING_SCHEMA],
]);

export const METADATA_FIELD_NAMES = Object.keys(METADATA_FIELDS);
export const RECORD_TYPES = Array.from(SCHEMAS_BY_TYPE.keys()).sort();

function getSchema(record) {
  if (record?.purgedAt) {
    return PURGED_SCHEMA;
  }
  return SCHEMAS_BY_TYPE.get(record?.type) ?? METADATA_SCHEMA;
}

/** Returns the first violation as `{field, message}`, or null if `record` is valid. */
export function findRecordIssue(record) {
  const {issues} = v.safeParse(getSchema(record), record, {abortEarly: true});
  if (issues) {
    return {field: v.getDotPath(issues[0]), message: issues[0].message};
  }
  if (!SCHEMAS_BY_TYPE.has(record.type)) {
    return {field: 'type', message: `Unknown record type ${record.type}`};
  }
  return null;
}
