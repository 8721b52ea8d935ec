import {useMemo} from 'react';

import {isLiveRecord} from '../../logic/records/recordFields';
import {getVerseId, selectMemoryVerse} from '../../logic/verses/memoryVerses';
import {useRecord, useRecordMap, useRecords} from './recordHooks';
import {useSetting} from './settings';

// Records are immutable, so a joined verse is reused until one of its parts
// changes. A review then rebuilds one verse and renders one list row.
const selectionsByRecord = new WeakMap();

function getMemoryVerse(verseRecord, memorization, pinnedVerseId) {
  const selection = selectionsByRecord.get(verseRecord);
  if (
    selection?.memorization === memorization &&
    selection.memoryVerse.pinned === (verseRecord.id === pinnedVerseId)
  ) {
    return selection.memoryVerse;
  }
  const memoryVerse = selectMemoryVerse(verseRecord, {
    memorization,
    pinnedVerseId,
  });
  selectionsByRecord.set(verseRecord, {memorization, memoryVerse});
  return memoryVerse;
}

/** Returns every saved verse with its memorization, or undefined while loading. */
export function useMemoryVerses() {
  const verseRecords = useRecords('memoryVerse');
  const memorizationMap = useRecordMap('memorization');
  const pinnedVerseId = useSetting('pinnedVerseId');

  return useMemo(
    () =>
      memorizationMap &&
      verseRecords?.map(verseRecord => {
        const record = memorizationMap.get(verseRecord.id);
        const memorization = isLiveRecord(record) ? record : null;
        return getMemoryVerse(verseRecord, memorization, pinnedVerseId);
      }),
    [verseRecords, memorizationMap, pinnedVerseId],
  );
}

/** Returns undefined while loading, and null if `verseId` is null or not saved. */
export function useMemoryVerse(verseId) {
  const verseRecord = useRecord('memoryVerse', verseId);
  const memorization = useRecord('memorization', verseId);
  const pinnedVerseId = useSetting('pinnedVerseId');

  if (memorization === undefined) {
    return undefined;
  }
  return (
    verseRecord && getMemoryVerse(verseRecord, memorization, pinnedVerseId)
  );
}

/** Returns the saved verse of `passage`, which may be undefined, like useMemoryVerse. */
export function useSavedPassage(passage) {
  const verseId = useMemo(
    () => (passage ? getVerseId(passage) : null),
    [passage],
  );
  return useMemoryVerse(verseId);
}
