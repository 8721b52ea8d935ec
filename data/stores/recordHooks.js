import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import {useShallow} from 'zustand/react/shallow';

import {getRecordKeys, parseRecordKey} from '../../logic/records/recordKeys';
import {useStores} from '../AppContext';

// Each hook loads on demand and returns undefined while it loads. A failed read
// is thrown to the nearest error boundary; mounting again repeats the read.
function useLoadedValue(selectValue, loadValue) {
  const {recordStore} = useStores();
  const [loadError, setLoadError] = useState(null);
  const value = useSyncExternalStore(recordStore.subscribe, () =>
    selectValue(recordStore),
  );
  const isLoaded = value !== undefined;

  useEffect(() => {
    if (!isLoaded) {
      loadValue(recordStore).catch(setLoadError);
    }
  }, [isLoaded, loadValue, recordStore]);

  if (loadError) {
    throw loadError;
  }
  return value;
}

/** Returns the live record, or null if it is absent or deleted or `id` is nullish. */
export function useRecord(type, id) {
  return useLoadedValue(
    store => (id ? store.getRecord(type, id) : null),
    useCallback(store => store.loadRecords(type, [id]), [type, id]),
  );
}

/** Returns the live record or null for each of `keys`, in the same order. */
export function useRecordsByKey(keys) {
  const serializedKeys = JSON.stringify(keys);
  return useLoadedValue(
    useShallow(store => {
      const records = keys
        .map(parseRecordKey)
        .map(({type, id}) => store.getRecord(type, id));
      return records.includes(undefined) ? undefined : records;
    }),
    useCallback(
      store => store.loadRecordsByKey(JSON.parse(serializedKeys)),
      [serializedKeys],
    ),
  );
}

export function useRecordsById(type, ids) {
  return useRecordsByKey(getRecordKeys(type, ids));
}

function useTypeLoader(type) {
  return useCallback(store => store.loadRecordTypes([type]), [type]);
}

/** Returns the live records, as the same array until one of `type` changes. */
export function useRecords(type) {
  return useLoadedValue(store => store.getRecords(type), useTypeLoader(type));
}

/** Returns a Map by id that includes tombstones. */
export function useRecordMap(type) {
  return useLoadedValue(store => store.getRecordMap(type), useTypeLoader(type));
}

/** Returns the sorted ids, those of tombstones included, without reading a record. */
export function useRecordIds(type) {
  return useLoadedValue(
    store => store.getRecordIds(type),
    useCallback(store => store.listRecordIds(type), [type]),
  );
}
