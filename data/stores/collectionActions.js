import {
  createMembershipId,
  createStarterCollectionId,
} from '../../logic/verses/collections';
import {createVerseEdit} from './verseActions';

export function createMembershipEdit(collectionId, verseId) {
  return {
    type: 'collectionMembership',
    id: createMembershipId(collectionId, verseId),
    fields: {collectionId, verseId},
  };
}

export function createCollection(
  {recordStore},
  {collectionId, name, verseIds},
) {
  return recordStore.writeRecords([
    {type: 'collection', id: collectionId, fields: {name}},
    ...verseIds.map(verseId => createMembershipEdit(collectionId, verseId)),
  ]);
}

/** `baseRecord` is the version of the collection that the editor opened. */
export function renameCollection({recordStore}, baseRecord, name) {
  return recordStore.writeRecords([
    {type: 'collection', id: baseRecord.id, fields: {name}, baseRecord},
  ]);
}

/** Deletes the collection and its memberships. Its verses stay saved. */
export async function deleteCollection({recordStore}, collectionId) {
  await recordStore.loadRecordTypes(['collectionMembership']);
  const membershipEdits = recordStore
    .getRecords('collectionMembership')
    .filter(membership => membership.collectionId === collectionId)
    .map(({type, id}) => ({type, id, isDeleted: true}));
  await recordStore.writeRecords([
    {type: 'collection', id: collectionId, isDeleted: true},
    ...membershipEdits,
  ]);
}

export function addVerseToCollection({recordStore}, collectionId, verseId) {
  return recordStore.writeRecords([
    createMembershipEdit(collectionId, verseId),
  ]);
}

export function removeVerseFromCollection(
  {recordStore},
  collectionId,
  verseId,
) {
  const id = createMembershipId(collectionId, verseId);
  return recordStore.writeRecords([
    {type: 'collectionMembership', id, isDeleted: true},
  ]);
}

/** Saves `passages` as a collection that is named after `starterSet`. */
export function addStarterSet({recordStore}, starterSet, passages) {
  const collectionId = createStarterCollectionId(starterSet.id);
  const verseEdits = passages.map(passage => createVerseEdit(passage, 'topic'));
  return recordStore.writeRecords([
    {type: 'collection', id: collectionId, fields: {name: starterSet.name}},
    ...verseEdits,
    ...verseEdits.map(({id}) => createMembershipEdit(collectionId, id)),
  ]);
}
