import {
  getRecordKey,
  getRecordKeys,
  parseRecordKey,
} from '../../logic/records/recordKeys';
import {createKeyIndex} from '../storage/createKeyIndex';
import {createMarkerIndex} from '../storage/createMarkerIndex';
import {createTaskQueue} from '../storage/createTaskQueue';
import {
  openRecordDatabase,
  RECORDS_PER_READ,
} from '../storage/openRecordDatabase';
import {createRecordCache} from './recordCache';
import {createRecordWriter} from './recordWriter';

/** `storage` is the AsyncStorage instance for records. Records load on demand. */
export async function createRecordStore({storage, installationId}) {
  const cache = createRecordCache();
  const keyIndex = createKeyIndex({storage, onLoad: cache.notifySubscribers});
  const pendingTypeLoads = new Map();
  const enqueueLongRead = createTaskQueue();
  const database = await openRecordDatabase({
    storage,
    onUnreadable: cache.addUnreadableKey,
    onWrite: records => {
      records.map(getRecordKey).forEach(keyIndex.addKey);
      cache.addWrittenRecords(records);
    },
  });

  function isUnloaded(key) {
    const {type, id} = parseRecordKey(key);
    return cache.getRecord(type, id) === undefined;
  }

  async function loadRecordsByKey(requestedKeys) {
    const keys = requestedKeys.filter(isUnloaded);
    if (keys.length > 0) {
      cache.addLoadedRecords(await database.readRecords(keys), {keys});
    }
  }

  function loadRecords(type, ids) {
    return loadRecordsByKey(getRecordKeys(type, ids));
  }

  async function readRecordType(type) {
    const ids = await keyIndex.listIds(type);
    const keys = getRecordKeys(type, ids).filter(isUnloaded);
    // Interleaved long reads would all finish last, so they run in request order.
    const records = await (keys.length > RECORDS_PER_READ
      ? enqueueLongRead(() => database.readRecords(keys))
      : database.readRecords(keys));
    cache.addLoadedRecords(records, {types: [type]});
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

  /** Resolves to every readable record and tombstone, without caching them. */
  function readAllRecords() {
    return database.runExclusively(async () =>
      database.readRecords(await keyIndex.listKeys()),
    );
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
    loadRecordsByKey,
    loadRecordTypes,
    readAllRecords,
    readRecords: database.readRecords,
    listKeysByBucket: keyIndex.listKeysByBucket,
    ...createMarkerIndex({storage, database}),
    ...createRecordWriter({database, keyIndex, installationId}),
  };
}
