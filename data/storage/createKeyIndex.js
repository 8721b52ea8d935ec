import {getRecordKeys, parseRecordKey} from '../../logic/records/recordKeys';
import {RECORD_TYPES} from '../../logic/records/recordSchemas';
import {groupKeysByBucket} from '../../logic/sync/buckets';

/**
 * Indexes record keys by type and by bucket, from one `getAllKeys` call at first
 * use. A deleted record keeps its key, so the index only grows.
 */
export function createKeyIndex({storage, onLoad}) {
  const idsByType = new Map(RECORD_TYPES.map(type => [type, new Set()]));
  const sortedIdsByType = new Map();
  const keysByBucket = new Map();
  const unhashedKeys = [];
  let pendingLoad = null;
  let isLoaded = false;

  function addKey(key) {
    const {type, id} = parseRecordKey(key);
    const ids = idsByType.get(type);
    if (ids && !ids.has(id)) {
      ids.add(id);
      sortedIdsByType.delete(type);
      unhashedKeys.push(key);
    }
  }

  async function readKeys() {
    const keys = await storage.getAllKeys();
    keys.forEach(addKey);
    isLoaded = true;
    onLoad();
  }

  /** Returns the same array until `type` gains an id; undefined before the first load. */
  function getIds(type) {
    if (isLoaded && !sortedIdsByType.has(type)) {
      sortedIdsByType.set(type, Array.from(idsByType.get(type)).sort());
    }
    return sortedIdsByType.get(type);
  }

  async function loadKeys() {
    if (!isLoaded) {
      pendingLoad ??= readKeys().finally(() => {
        pendingLoad = null;
      });
      await pendingLoad;
    }
  }

  async function listIds(type) {
    await loadKeys();
    return getIds(type);
  }

  /** Hashes each key once, and only if sync asks for it. */
  async function listKeysByBucket() {
    await loadKeys();
    for (const [bucket, keys] of groupKeysByBucket(unhashedKeys.splice(0))) {
      keysByBucket.set(bucket, [...(keysByBucket.get(bucket) ?? []), ...keys]);
    }
    return keysByBucket;
  }

  async function listKeys() {
    await loadKeys();
    return RECORD_TYPES.flatMap(type => getRecordKeys(type, getIds(type)));
  }

  return {addKey, getIds, listIds, listKeys, listKeysByBucket};
}
