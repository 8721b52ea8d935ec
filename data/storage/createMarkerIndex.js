import {isRestorable} from '../../logic/records/recordFields';
import {getRecordKey} from '../../logic/records/recordKeys';
import {listKeysWithPrefix, readEntries, removeKeys} from './batches';
import {OUTBOX_PREFIX, TOMBSTONE_PREFIX} from './serializeRecords';

/** Reads and clears the outbox and tombstone markers that are written with records. */
export function createMarkerIndex({storage, database}) {
  async function listMarkedKeys(prefix) {
    const markerKeys = await listKeysWithPrefix(storage, prefix);
    return markerKeys.map(markerKey => markerKey.slice(prefix.length));
  }

  async function readOutboxMarkers(recordKeys) {
    const markerKeys = recordKeys.map(recordKey => OUTBOX_PREFIX + recordKey);
    return new Map(await readEntries(storage, markerKeys));
  }

  /** Resolves to the keys of the records that are waiting for upload. */
  function listOutboxKeys() {
    return database.runExclusively(() => listMarkedKeys(OUTBOX_PREFIX));
  }

  /** Keeps the marker of a record that changed after `markers` was read. */
  function clearOutboxMarkers(markers) {
    return database.runExclusively(async () => {
      const entries = await readEntries(storage, Array.from(markers.keys()));
      const unchangedKeys = entries
        .filter(([markerKey, value]) => markers.get(markerKey) === value)
        .map(([markerKey]) => markerKey);
      await removeKeys(storage, unchangedKeys);
    });
  }

  /** Also removes the markers of records that were restored or purged. */
  function readRestorableRecords() {
    return database.runExclusively(async () => {
      const records = await database.readRecords(
        await listMarkedKeys(TOMBSTONE_PREFIX),
      );
      const staleKeys = records
        .filter(record => !isRestorable(record))
        .map(record => TOMBSTONE_PREFIX + getRecordKey(record));
      await removeKeys(storage, staleKeys);
      return records.filter(isRestorable);
    });
  }

  return {
    listOutboxKeys,
    readOutboxMarkers,
    clearOutboxMarkers,
    readRestorableRecords,
  };
}
