import {getRecordKey, parseRecordKey} from '../../logic/records/recordKeys';
import {RECORD_TYPES} from '../../logic/records/recordSchemas';

/**
 * Indexes record ids by type, from one `getAllKeys` call at first use. Record
 * keys are never removed, so the index only grows.
 */
export function createKeyIndex({storage, onLoad}) {
  const idsByType = new Map(RECORD_TYPES.map(type => [type, new Set()]));
  const sortedIdsByType = new Map();
  let pendingLoad = null;
  let isLoaded = false;

  function addId({type, id}) {
    const ids = idsByType.get(type);
    if (ids && !ids.has(id)) {
      ids.add(id);
      sortedIdsByType.delete(type);
    }
  }

  async function readKeys() {
    const keys = await storage.getAllKeys();
    keys.forEach(key => addId(parseRecordKey(key)));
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

  async function listIds(type) {
    if (!isLoaded) {
      pendingLoad ??= readKeys().finally(() => {
        pendingLoad = null;
      });
      await pendingLoad;
    }
    return getIds(type);
  }

  async function listKeys() {
    const idLists = await Promise.all(RECORD_TYPES.map(listIds));
    return RECORD_TYPES.flatMap((type, typeIndex) =>
      idLists[typeIndex].map(id => getRecordKey({type, id})),
    );
  }

  return {addId, getIds, listIds, listKeys};
}
