import {formatCitation} from '../../bible/formatCitation';
import {translate} from '../../localization/translate';
import {getLiveRecord} from '../../prayer/prayerRequests';
import {createDeterministicId} from '../../records/recordIds';
import {normalizeSearchText} from '../../text/normalizeSearchText';
import {createMembershipId} from '../../verses/collections';
import {createMemoryVerseFields} from '../../verses/memoryVerses';
import {createMemorizationEdits} from './createMemorizationEdits';
import {findIdsByName} from './findIdsByName';
import {
  createMissingRecordEdit,
  getImportChange,
  joinPlans,
} from './importChanges';

function planCollections(verses, collectionMap, getCollectionId) {
  const names = verses.flatMap(verse => verse.collectionNames);
  // Reversed, so that the first spelling of a name is the one that is kept.
  const namesById = new Map(
    [...new Set(names)].reverse().map(name => [getCollectionId(name), name]),
  );
  return Array.from(namesById)
    .filter(([id]) => !getLiveRecord(collectionMap, id))
    .map(([id, name]) => ({
      edits: [createMissingRecordEdit('collection', id, {name})],
      changes: [
        {type: 'collection', change: getImportChange(collectionMap.get(id))},
      ],
    }));
}

function isStoredAsMemorized(verse, recordMaps) {
  const memorization = getLiveRecord(recordMaps.memorization, verse.id);
  return memorization?.status === 'memorized';
}

function needsMemorization(verse, recordMaps) {
  return (
    verse.status === 'memorized' && !isStoredAsMemorized(verse, recordMaps)
  );
}

function createMembershipEdits(verseId, collectionIds, membershipMap) {
  return collectionIds
    .map(collectionId =>
      createMissingRecordEdit(
        'collectionMembership',
        createMembershipId(collectionId, verseId),
        {collectionId, verseId},
      ),
    )
    .filter(edit => !getLiveRecord(membershipMap, edit.id));
}

function describeVerse(verse) {
  const statusLabels =
    verse.status === 'memorized' ? [translate('importers.memorized')] : [];
  return {
    title: formatCitation(verse),
    text: verse.text,
    caption: [...statusLabels, ...verse.collectionNames].join(' · '),
  };
}

function planVerse(verse, recordMaps, getCollectionId) {
  const membershipEdits = createMembershipEdits(
    verse.id,
    verse.collectionNames.map(getCollectionId),
    recordMaps.collectionMembership,
  );
  const isUnchanged =
    getLiveRecord(recordMaps.memoryVerse, verse.id) &&
    membershipEdits.length === 0 &&
    !needsMemorization(verse, recordMaps);
  if (isUnchanged) {
    return {};
  }
  const fields = createMemoryVerseFields(verse, verse.source);
  return {
    edits: [
      createMissingRecordEdit('memoryVerse', verse.id, fields),
      ...membershipEdits,
    ],
    changes: [
      {
        type: 'memoryVerse',
        change: getImportChange(recordMaps.memoryVerse.get(verse.id)),
        ...describeVerse(verse),
      },
    ],
  };
}

/**
 * Plans the import of `verses`, which all have text. `recordMaps` holds the
 * stored records by type, and `clock` is `{localDate, timestamp}`.
 */
export function planVerseImport(verses, recordMaps, clock) {
  const collectionIdsByName = findIdsByName(
    Array.from(recordMaps.collection.values()),
  );

  function getCollectionId(collectionName) {
    const name = normalizeSearchText(collectionName);
    return (
      collectionIdsByName.get(name) ??
      createDeterministicId(`collection:${name}`)
    );
  }

  const memorizedVerses = verses.filter(verse =>
    needsMemorization(verse, recordMaps),
  );
  const plan = joinPlans([
    ...planCollections(verses, recordMaps.collection, getCollectionId),
    ...verses.map(verse => planVerse(verse, recordMaps, getCollectionId)),
    {edits: createMemorizationEdits(memorizedVerses, clock)},
  ]);
  const learningVerses = verses.filter(
    verse =>
      verse.status === 'learning' && !isStoredAsMemorized(verse, recordMaps),
  );
  return {...plan, learningVerses};
}
