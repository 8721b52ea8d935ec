import {applyEdit} from './applyEdit';
import {createEraseEdits} from './deletionEdits';
import {planWrites} from './planWrites';
import {purgeTombstone} from './purgeTombstone';
import {parseRecordKey} from './recordKeys';

function getInstallationIds(records) {
  const ids = records.flatMap(record => Object.keys(record.versionVector));
  return Array.from(new Set(ids));
}

/**
 * The version of an unreadable record is unknown, so its tombstone includes all
 * earlier versions. A readable one would otherwise return as a conflict copy.
 */
function createUnreadableTombstone(
  key,
  installationIds,
  {installationId, now},
) {
  const timestamp = new Date(now).toISOString();
  const tombstone = {
    ...parseRecordKey(key),
    createdAt: timestamp,
    updatedAt: timestamp,
    updatedBy: installationId,
    versionVector: Object.fromEntries(
      [...installationIds, installationId].map(id => [id, timestamp]),
    ),
    deletedAt: timestamp,
  };
  return purgeTombstone(tombstone, now);
}

/**
 * Returns a purged tombstone for each of `keys` that does not hold one yet.
 * `storedRecords` is a Map of the readable records by key.
 */
export function planErase(keys, storedRecords, author) {
  const readableRecords = Array.from(storedRecords.values());
  const {records} = planWrites(
    storedRecords,
    readableRecords.flatMap(createEraseEdits),
    (storedRecord, edit) => applyEdit(storedRecord, edit, author),
  );
  const installationIds = getInstallationIds(readableRecords);
  const unreadableTombstones = keys
    .filter(key => !storedRecords.has(key))
    .map(key => createUnreadableTombstone(key, installationIds, author));
  return [...records, ...unreadableTombstones];
}
