import {useState} from 'react';

import {useRecordMap} from './recordHooks';

/**
 * Returns the record or tombstone as it was first loaded, or null if there was
 * none. It ignores later versions, so a pull never changes an open editor.
 */
export function useBaseRecord(type, id) {
  const recordMap = useRecordMap(type);
  const [baseRecord, setBaseRecord] = useState();
  if (baseRecord === undefined && recordMap) {
    setBaseRecord(recordMap.get(id) ?? null);
  }
  return baseRecord;
}
