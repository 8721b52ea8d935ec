import {getImportChange} from '../../logic/importers/plans/importChanges';
import {applyEdit} from '../../logic/records/applyEdit';
import {
  mergeImportedRecord,
  mergePulledRecord,
} from '../../logic/records/mergeRecords';
import {planErase} from '../../logic/records/planErase';
import {planWrites} from '../../logic/records/planWrites';
import {isLiveRecord} from '../../logic/records/recordFields';
import {getRecordKey, indexRecordsByKey} from '../../logic/records/recordKeys';

/** Each write applies all of its items or none, and resolves to the written records. */
export function createRecordWriter({database, keyIndex, installationId}) {
  async function readStoredRecords(keys) {
    return indexRecordsByKey(await database.readRecords(keys));
  }

  async function planItems(applyItem, items) {
    const storedRecords = await readStoredRecords(items.map(getRecordKey));
    const author = {installationId, now: Date.now()};
    const {records, conflictCopies} = planWrites(
      storedRecords,
      items,
      (storedRecord, item) => applyItem(storedRecord, item, author),
    );
    // A copy that is already stored may have been resolved since.
    const storedCopies = await readStoredRecords(
      conflictCopies.map(getRecordKey),
    );
    const newCopies = conflictCopies.filter(
      conflictCopy => !storedCopies.has(getRecordKey(conflictCopy)),
    );
    return {storedRecords, records: [...records, ...newCopies]};
  }

  function writeItems(applyItem, items, onProgress) {
    return database.runTransaction(async () => {
      const {records} = await planItems(applyItem, items);
      return records;
    }, onProgress);
  }

  /**
   * An edit is `{type, id}` with one of:
   * - `fields`, merged over the stored record or tombstone. It may be a function
   *   of the live record (or null) that returns null to write nothing. An editor
   *   adds `baseRecord`: the version that it opened (or null) or last saved.
   * - `isDeleted: true`, which turns a live record into a tombstone.
   * - `isPurged: true`, which removes the content of a tombstone.
   */
  function writeRecords(edits, {onProgress} = {}) {
    return writeItems(applyEdit, edits, onProgress);
  }

  function mergePulledRecords(pulledRecords) {
    return writeItems(mergePulledRecord, pulledRecords);
  }

  function importRecords(importedRecords, {onProgress} = {}) {
    return writeItems(mergeImportedRecord, importedRecords, onProgress);
  }

  /** Resolves to `{record, change}` for each live record that an import would write. */
  async function previewImport(importedRecords) {
    const {storedRecords, records} = await planItems(
      mergeImportedRecord,
      importedRecords,
    );
    return records.filter(isLiveRecord).map(record => ({
      record,
      change: getImportChange(storedRecords.get(getRecordKey(record))),
    }));
  }

  /** Replaces every record, readable or not, with a purged tombstone. */
  async function eraseRecords() {
    const tombstones = await database.runTransaction(async () => {
      const keys = await keyIndex.listKeys();
      const storedRecords = await readStoredRecords(keys);
      return planErase(keys, storedRecords, {installationId, now: Date.now()});
    });
    await database.removeDisplacedValues();
    return tombstones;
  }

  return {
    writeRecords,
    mergePulledRecords,
    importRecords,
    previewImport,
    eraseRecords,
  };
}
