import {isRestorable} from '../../logic/records/recordFields';
import {getRecordKey} from '../../logic/records/recordKeys';
import {findRecordIssue} from '../../logic/records/recordSchemas';

export const OUTBOX_PREFIX = 'outbox:';

// Marks a restorable tombstone, so that it is found without reading every record.
export const TOMBSTONE_PREFIX = 'tombstone:';

/** Returns `{[key]: value}`, as `setMany` takes it. */
export function serializeRecords(records) {
  return Object.fromEntries([
    ...records.map(record => [getRecordKey(record), JSON.stringify(record)]),
    ...records
      .filter(isRestorable)
      .map(record => [
        TOMBSTONE_PREFIX + getRecordKey(record),
        record.deletedAt,
      ]),
  ]);
}

/** A marker's value identifies the version that is waiting for upload. */
export function serializeOutboxMarkers(records) {
  return Object.fromEntries(
    records.map(record => [
      OUTBOX_PREFIX + getRecordKey(record),
      [record.updatedAt, record.updatedBy, record.purgedAt].join(),
    ]),
  );
}

/** Returns null if `value` is not a valid record for `key`. */
export function parseStoredRecord(key, value) {
  try {
    const record = JSON.parse(value);
    const isValid = !findRecordIssue(record) && getRecordKey(record) === key;
    return isValid ? record : null;
  } catch {
    return null;
  }
}
