import {createConflictCopy, needsConflictCopy} from './conflictCopies';
import {
  getRecordFields,
  hasSameTypedText,
  hasTypedText,
  isLiveRecord,
} from './recordFields';

/** An edit is newer than the version that it replaces, whatever the clock says. */
function getNextTimestamp(storedRecord, now) {
  const minimum = storedRecord ? Date.parse(storedRecord.updatedAt) + 1 : now;
  return new Date(Math.max(now, minimum)).toISOString();
}

/** Returns the latest version whose text the author of `edit` has seen. */
function getSeenRecord(storedRecord, {baseRecord}, installationId) {
  const hasUnseenText =
    baseRecord !== undefined &&
    isLiveRecord(storedRecord) &&
    storedRecord.updatedBy !== installationId &&
    !hasSameTypedText(storedRecord, baseRecord ?? {});
  return hasUnseenText ? baseRecord : storedRecord;
}

function getChangedFields(storedRecord, {fields, isDeleted}) {
  const liveRecord = isLiveRecord(storedRecord) ? storedRecord : null;
  if (isDeleted) {
    return liveRecord ? {} : null;
  }
  return typeof fields === 'function' ? fields(liveRecord) : fields;
}

function replacesDeletedText(record, storedRecord) {
  return (
    !isLiveRecord(storedRecord) &&
    hasTypedText(storedRecord) &&
    !hasSameTypedText(record, storedRecord)
  );
}

/**
 * Returns the records to write for `edit`: none, the new version, or the new
 * version followed by a conflict copy of the text that it displaces.
 * `storedRecord` may be a tombstone or null; `now` is in epoch milliseconds.
 */
export function applyEdit(storedRecord, edit, {installationId, now}) {
  const fields = getChangedFields(storedRecord, edit);
  if (fields === null) {
    return [];
  }

  const updatedAt = getNextTimestamp(storedRecord, now);
  const seenRecord = getSeenRecord(storedRecord, edit, installationId);
  const record = {
    type: edit.type,
    id: edit.id,
    createdAt: isLiveRecord(storedRecord)
      ? storedRecord.createdAt
      : (fields.createdAt ?? updatedAt),
    updatedAt,
    updatedBy: installationId,
    versionVector: {...seenRecord?.versionVector, [installationId]: updatedAt},
    deletedAt: edit.isDeleted ? updatedAt : null,
    ...getRecordFields({...storedRecord, ...fields}),
  };

  const displacesText =
    storedRecord &&
    (needsConflictCopy(record, storedRecord) ||
      replacesDeletedText(record, storedRecord));
  return displacesText ? [record, createConflictCopy(storedRecord)] : [record];
}
