import {applyEdit} from './applyEdit';
import {createConflictCopy, needsConflictCopy} from './conflictCopies';
import {mergeProgress} from './mergeProgress';
import {
  hasSameTypedText,
  hasTypedText,
  isLiveRecord,
  isRestorable,
  isTextRecordType,
} from './recordFields';
import {extendVersionVector, includesVersion, isNewerVersion} from './versions';

// The exported functions take `storedRecord` and `author`, and return
// `{record, conflictCopy}`, as applyEdit does.

function mergeVersions(storedRecord, record, author, shouldMergeProgress) {
  if (!storedRecord) {
    return {record};
  }
  const isNewer = isNewerVersion(record, storedRecord);
  const [winner, loser] = isNewer
    ? [record, storedRecord]
    : [storedRecord, record];

  const areLive = isLiveRecord(winner) && isLiveRecord(loser);
  if (areLive && shouldMergeProgress(winner, loser)) {
    const fields = mergeProgress(winner, loser);
    if (fields) {
      return applyEdit(
        winner,
        {type: winner.type, id: winner.id, fields},
        author,
      );
    }
  }
  return {
    record: isNewer ? record : null,
    conflictCopy: needsConflictCopy(winner, loser)
      ? createConflictCopy(loser)
      : null,
  };
}

/**
 * The winner of a text record takes both vectors. The loser's earlier versions,
 * which an old backup can hold, would otherwise return as copies after a purge.
 */
export function mergePulledRecord(storedRecord, pulledRecord, author) {
  const result = mergeVersions(
    storedRecord,
    pulledRecord,
    author,
    (winner, loser) => !includesVersion(winner, loser),
  );
  if (!storedRecord || !isTextRecordType(storedRecord.type)) {
    return result;
  }
  const record = result.record
    ? extendVersionVector(pulledRecord, storedRecord)
    : extendVersionVector(storedRecord, pulledRecord);
  return {...result, record: record === storedRecord ? null : record};
}

/** A backup holds a tombstone only for a parent that a live child keeps visible. */
function isRemovedHere(storedRecord, importedRecord) {
  return isLiveRecord(importedRecord)
    ? Boolean(storedRecord?.deletedAt)
    : isRestorable(importedRecord) && Boolean(storedRecord?.purgedAt);
}

/**
 * A record that was deleted after the export returns as a new edit, so that it
 * also wins over the tombstone on the other devices.
 */
function restoreImportedRecord(tombstone, importedRecord, author) {
  const {type, id, deletedAt} = importedRecord;
  const edit = {type, id, fields: importedRecord};
  const {record, conflictCopy} = applyEdit(tombstone, edit, author);
  return {
    record: isNewerVersion(importedRecord, tombstone)
      ? importedRecord
      : {...record, deletedAt},
    conflictCopy,
  };
}

/**
 * A record that was deleted and then created again has the earlier versions in
 * its vector, although its text does not derive from theirs.
 */
function isRecreatedWithOtherText(storedRecord, importedRecord) {
  return (
    isLiveRecord(storedRecord) &&
    isLiveRecord(importedRecord) &&
    storedRecord.createdAt > importedRecord.updatedAt &&
    hasTypedText(importedRecord) &&
    !hasSameTypedText(storedRecord, importedRecord)
  );
}

export function mergeImportedRecord(storedRecord, importedRecord, author) {
  if (isRemovedHere(storedRecord, importedRecord)) {
    return restoreImportedRecord(storedRecord, importedRecord, author);
  }
  if (isRecreatedWithOtherText(storedRecord, importedRecord)) {
    return {conflictCopy: createConflictCopy(importedRecord)};
  }
  return mergeVersions(storedRecord, importedRecord, author, () => true);
}
