import {
  getRecordFields,
  hasSameTypedText,
  hasTypedText,
  isLiveRecord,
} from './recordFields';
import {getRecordKey, indexRecordsByKey} from './recordKeys';
import {includesVersion} from './versions';

const COPY_KEY_PATTERN = /^conflictCopy:(.+)@.+@.+$/;

/** Returns true if `loser` holds text that the author of `winner` never saw. */
export function needsConflictCopy(winner, loser) {
  return (
    isLiveRecord(loser) &&
    !includesVersion(winner, loser) &&
    hasTypedText(loser) &&
    !(isLiveRecord(winner) && hasSameTypedText(winner, loser))
  );
}

/**
 * The copy depends only on `loser`. Every device therefore creates the same
 * record, and the edit that resolves it is newer than all of them.
 */
export function createConflictCopy(loser) {
  const {updatedAt, updatedBy, deletedAt} = loser;
  return {
    type: 'conflictCopy',
    id: `${getRecordKey(loser)}@${updatedBy}@${updatedAt}`,
    createdAt: updatedAt,
    updatedAt,
    updatedBy,
    versionVector: {[updatedBy]: updatedAt},
    deletedAt,
    recordType: loser.type,
    recordId: loser.id,
    recordFields: getRecordFields(loser),
  };
}

/** Returns the key of the record that `conflictCopy` holds a version of. */
export function getCopiedRecordKey({recordType, recordId}) {
  return getRecordKey({type: recordType, id: recordId});
}

/** Returns the `conflictCopies` that repeat the text of their record in `records`. */
export function getDuplicateCopies(conflictCopies, records) {
  const recordsByKey = indexRecordsByKey(records);
  return conflictCopies.filter(conflictCopy => {
    const record = recordsByKey.get(getCopiedRecordKey(conflictCopy));
    return record && hasSameTypedText(record, conflictCopy.recordFields);
  });
}

/** Maps the key of a conflict copy to that of its record, and any other key to itself. */
export function getOriginalKey(recordKey) {
  return COPY_KEY_PATTERN.exec(recordKey)?.[1] ?? recordKey;
}
