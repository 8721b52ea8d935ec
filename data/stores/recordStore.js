import {planEdits} from '../../logic/records/planEdits';
import {getRecordKey} from '../../logic/records/recordKeys';
import {createKeyIndex} from '../storage/createKeyIndex';
import {openRecordDatabase} from '../storage/openRecordDatabase';
import {createRecordCache} from './recordCache';

/** `storage` is the AsyncStorage instance for records. Records load on demand. */
export async function createRecordStore({storage, installationId}) {
  const cache = createRecordCache();
  const keyIndex = createKeyIndex({storage, onLoad: cache.notifySubscribers});
  const pendingTypeLoads = new Map();
  const database = await openRecordDatabase({
    storage,
    onUnreadable: cache.addUnreadableKey,
    onWrite: records => {
      records.forEach(keyIndex.addId);
      cache.addWrittenRecords(records);
    },
  });

  function getUnloadedKeys(type, ids) {
    return ids
      .filter(id => cache.getStoredRecord(type, id) === undefined)
      .map(id => getRecordKey({type, id}));
  }

  async function loadRecords(type, ids) {
    const keys = getUnloadedKeys(type, ids);
    if (keys.length > 0) {
      cache.addLoadedRecords(await database.readRecords(keys), {keys});
    }
  }

  async function readRecordType(type) {
    const keys = getUnloadedKeys(type, await keyIndex.listIds(type));
    cache.addLoadedRecords(await database.readRecords(keys), {types: [type]});
  }

  function loadRecordType(type) {
    if (!cache.getRecordMap(type) && !pendingTypeLoads.has(type)) {
      pendingTypeLoads.set(
        type,
        readRecordType(type).finally(() => pendingTypeLoads.delete(type)),
      );
    }
    return pendingTypeLoads.get(type);
  }

  async function loadRecordTypes(types) {
    await Promise.all(types.map(loadRecordType));
  }

  /** Resolves to the stored versions of `items` (`{type, id}`), by record key. */
  async function readStoredVersions(items) {
    const records = await database.readRecords(items.map(getRecordKey));
    return new Map(records.map(record => [getRecordKey(record), record]));
  }

  /** A copy that is already stored may have been resolved, so it is not rewritten. */
  async function collectPlannedRecords({records, conflictCopies}) {
    const storedCopies = await readStoredVersions(conflictCopies);
    return [
      ...records,
      ...conflictCopies.filter(copy => !storedCopies.has(getRecordKey(copy))),
    ];
  }

  /**
   * Applies all of `edits` or none, and resolves to the written records.
   *
   * An edit is `{type, id, fields, baseRecord?}` or `{type, id, isDeleted: true}`.
   * `fields` is merged over the stored record and revives a tombstone. It may be
   * a function of the live record (or null) that returns null to write nothing.
   * `baseRecord` is the version that an editor opened, or null if there was none.
   */
  function writeRecords(edits, {onProgress} = {}) {
    return database.runTransaction(async () => {
      const storedRecords = await readStoredVersions(edits);
      const editContext = {installationId, now: Date.now()};
      return collectPlannedRecords(
        planEdits(storedRecords, edits, editContext),
      );
    }, onProgress);
  }

  return {
    installationId,
    subscribe: cache.subscribe,
    getState: cache.getState,
    getRecord: cache.getRecord,
    getRecordMap: cache.getRecordMap,
    getRecords: cache.getRecords,
    getRecordIds: keyIndex.getIds,
    listRecordIds: keyIndex.listIds,
    loadRecords,
    loadRecordTypes,
    writeRecords,
  };
}
