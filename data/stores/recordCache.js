import {createStore} from 'zustand/vanilla';

import {isLiveRecord} from '../../logic/records/recordFields';
import {getRecordKey} from '../../logic/records/recordKeys';
import {RECORD_TYPES} from '../../logic/records/recordSchemas';

/** Copies only the maps of the types that change. */
function addToRecordMaps(recordMaps, records) {
  const changedMaps = {};
  for (const record of records) {
    changedMaps[record.type] ??= new Map(recordMaps[record.type]);
    changedMaps[record.type].set(record.id, record);
  }
  return {...recordMaps, ...changedMaps};
}

/** Holds the records that were read or written since launch. */
export function createRecordCache() {
  const {getState, setState, subscribe} = createStore(() => ({
    recordMaps: Object.fromEntries(RECORD_TYPES.map(type => [type, new Map()])),
    loadedTypes: [],
    unreadableKeys: [],
    writeCount: 0,
  }));
  const loadedKeys = new Set();
  const liveRecordsByMap = new WeakMap();

  /** Returns the record or tombstone, null if absent, undefined if not loaded. */
  function getStoredRecord(type, id) {
    const {recordMaps, loadedTypes} = getState();
    const record = recordMaps[type].get(id);
    if (record) {
      return record;
    }
    const isLoaded =
      loadedTypes.includes(type) || loadedKeys.has(getRecordKey({type, id}));
    return isLoaded ? null : undefined;
  }

  function getRecord(type, id) {
    const record = getStoredRecord(type, id);
    return record?.deletedAt ? null : record;
  }

  function getRecordMap(type) {
    const {recordMaps, loadedTypes} = getState();
    return loadedTypes.includes(type) ? recordMaps[type] : undefined;
  }

  function getRecords(type) {
    const recordMap = getRecordMap(type);
    if (recordMap && !liveRecordsByMap.has(recordMap)) {
      const liveRecords = Array.from(recordMap.values()).filter(isLiveRecord);
      liveRecordsByMap.set(recordMap, liveRecords);
    }
    return liveRecordsByMap.get(recordMap);
  }

  /** A cached record is kept, because a write may have overtaken the read. */
  function addLoadedRecords(records, {keys = [], types = []}) {
    keys.forEach(key => loadedKeys.add(key));
    setState(({recordMaps, loadedTypes}) => ({
      recordMaps: addToRecordMaps(
        recordMaps,
        records.filter(({type, id}) => !recordMaps[type].has(id)),
      ),
      loadedTypes: [...loadedTypes, ...types],
    }));
  }

  function addWrittenRecords(records) {
    const writtenKeys = new Set(records.map(getRecordKey));
    setState(({recordMaps, unreadableKeys, writeCount}) => ({
      recordMaps: addToRecordMaps(recordMaps, records),
      unreadableKeys: unreadableKeys.filter(key => !writtenKeys.has(key)),
      writeCount: writeCount + 1,
    }));
  }

  function addUnreadableKey(key) {
    const {unreadableKeys} = getState();
    if (!unreadableKeys.includes(key)) {
      setState({unreadableKeys: [...unreadableKeys, key]});
    }
  }

  return {
    getState,
    subscribe,
    getRecord,
    getRecordMap,
    getRecords,
    addLoadedRecords,
    addWrittenRecords,
    addUnreadableKey,
    notifySubscribers: () => setState({}),
  };
}
