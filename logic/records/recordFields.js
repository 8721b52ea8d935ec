import {METADATA_FIELD_NAMES} from './recordSchemas';

const TYPED_FIELD_NAMES = {
  blessing: ['text'],
  collection: ['name'],
  journalEntry: ['body'],
  person: ['name'],
  prayerAnswer: ['answerText'],
  prayerRequest: ['text', 'notes'],
};

export function isLiveRecord(record) {
  return Boolean(record) && record.deletedAt === null;
}

/** Returns true for a tombstone that still has its content. */
export function isRestorable(record) {
  return Boolean(record?.deletedAt) && !record.purgedAt;
}

export function getRecordMetadata(record) {
  return Object.fromEntries(
    Object.entries(record).filter(([name]) =>
      METADATA_FIELD_NAMES.includes(name),
    ),
  );
}

/** Returns `record` without its metadata. */
export function getRecordFields(record) {
  return Object.fromEntries(
    Object.entries(record).filter(
      ([name]) => !METADATA_FIELD_NAMES.includes(name),
    ),
  );
}

/** Returns the fields of `type` that hold text that the user types and edits. */
function getTypedFieldNames(type) {
  return TYPED_FIELD_NAMES[type] ?? [];
}

export function isTextRecordType(type) {
  return type in TYPED_FIELD_NAMES;
}

export function hasTypedText(record) {
  return getTypedFieldNames(record.type).some(name => record[name]);
}

export function hasSameTypedText(record, otherFields) {
  return getTypedFieldNames(record.type).every(
    name => (record[name] ?? '') === (otherFields[name] ?? ''),
  );
}
