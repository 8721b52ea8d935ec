import {useMemo} from 'react';

import {
  createMembershipId,
  selectCollections,
  sortCollections,
} from '../../logic/verses/collections';
import {useRecords, useRecordsById} from './recordHooks';
import {useMemoryVerses} from './verseHooks';

/** Returns each collection with its `verses`, or undefined while loading. */
export function useCollections() {
  const collections = useRecords('collection');
  const memberships = useRecords('collectionMembership');
  const memoryVerses = useMemoryVerses();

  return useMemo(
    () =>
      collections &&
      memberships &&
      memoryVerses &&
      selectCollections({collections, memberships, memoryVerses}),
    [collections, memberships, memoryVerses],
  );
}

/** Returns each collection with `hasVerse`, or undefined while loading. */
export function useVerseCollections(verseId) {
  const records = useRecords('collection');
  const collections = sortCollections(records ?? []);
  const memberships = useRecordsById(
    'collectionMembership',
    collections.map(({id}) => createMembershipId(id, verseId)),
  );

  if (!records || !memberships) {
    return undefined;
  }
  return collections.map((collection, index) => ({
    ...collection,
    hasVerse: memberships[index] !== null,
  }));
}
