import {createConflictCopy} from './conflictCopies';
import {purgeTombstone} from './purgeTombstone';
import {
  getRecordFields,
  hasSameTypedText,
  hasTypedText,
  isLiveRecord,
  isRestorable,
} from './recordFields';

/** An edit is newer than the version that it replaces, whatever the clock says. */
function getNextTimestamp(storedRecord, now) {
  const minimum = storedRecord ? Date.parse(storedRecord.updatedAt) + 1 : now;
  return new Date(Math.max(now, minimum)).toISOString();
}

/** Returns true if the stored text changed after the editor last saw it. */
function hasUnseenText(storedRecord, {baseRecord}) {
  return (
    baseRecord !== undefined &&
    isLiveRecord(storedRecord) &&
    !hasSameTypedText(storedRecord, baseRecord ?? {})
  );
}

function getChangedFields(storedRecord, {fields, isDeleted}) {
  const liveRecord = isLiveRecord(storedRecord) ? storedRecord : null;
  if (isDeleted) {
    return liveRecord ? {} : null;
  }
  return typeof fields === 'function' ? fields(liveRecord) : fields;
}

function createVersion(storedRecord, edit, fields, {installationId, now}) {
  const updatedAt = getNextTimestamp(storedRecord, now);
  const seenRecord = hasUnseenText(storedRecord, edit)
    ? edit.baseRecord
    : storedRecord;
  return {
    type: edit.type,
    id: edit.id,
    createdAt: isLiveRecord(storedRecord)
      ? storedRecord.createdAt
      : (fields.createdAt ?? updatedAt),
    updatedAt,
    updatedBy: installationId,
    versionVector: {...seenRecord?.versionVector, [installationId]: updatedAt},
    // Records that are deleted together share `deletedAt`, to be restored together.
    deletedAt: edit.isDeleted ? new Date(now).toISOString() : null,
    ...getRecordFields({...storedRecord, ...fields}),
  };
}

function displacesText(record, storedRecord, edit) {
  return (
    (isRestorable(storedRecord) || hasUnseenText(storedRecord, edit)) &&
    hasTypedText(storedRecord) &&
    !hasSameTypedText(record, storedRecord)
  );
}

/**
 * Returns `{record, conflictCopy}`: the new version, if `edit` changes anything,
 * and a copy of any deleted or unseen text that it displaces. `storedRecord`
 * may be a tombstone or null. `author` is `{installationId, now}`, with `now`
 * in epoch milliseconds.
 */
export function applyEdit(storedRecord, edit, author) {
  if (edit.isPurged) {
    return isRestorable(storedRecord)
      ? {record: purgeTombstone(storedRecord, author.now)}
      : {};
  }
  const fields = getChangedFields(storedRecord, edit);
  if (fields === null) {
    return {};
  }
  const record = createVersion(storedRecord, edit, fields, author);
  return displacesText(record, storedRecord, edit)
    ? {record, conflictCopy: createConflictCopy(storedRecord)}
    : {record};
}
