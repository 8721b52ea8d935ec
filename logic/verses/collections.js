import {createDeterministicId} from '../records/recordIds';
import {compareCodeUnits} from '../text/compareCodeUnits';
import {normalizeSearchText} from '../text/normalizeSearchText';

export function createMembershipId(collectionId, verseId) {
  return `${collectionId}:${verseId}`;
}

/** A starter set becomes the same collection on every device. */
export function createStarterCollectionId(starterSetId) {
  return createDeterministicId(`starterSet:${starterSetId}`);
}

export function sortCollections(collections) {
  return [...collections].sort((first, second) =>
    compareCodeUnits(
      normalizeSearchText(first.name),
      normalizeSearchText(second.name),
    ),
  );
}

/** Returns `collections` by name, each with its saved `verses`. */
export function selectCollections({collections, memberships, memoryVerses}) {
  const versesById = new Map(memoryVerses.map(verse => [verse.id, verse]));
  const versesByCollectionId = new Map(collections.map(({id}) => [id, []]));
  for (const {collectionId, verseId} of memberships) {
    if (versesById.has(verseId)) {
      versesByCollectionId.get(collectionId)?.push(versesById.get(verseId));
    }
  }
  return sortCollections(collections).map(collection => ({
    ...collection,
    verses: versesByCollectionId.get(collection.id),
  }));
}
