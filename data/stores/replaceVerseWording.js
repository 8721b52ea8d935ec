import {getRecordFields} from '../../logic/records/recordFields';
import {createMembershipEdit} from './collectionActions';
import {createPinEdits, createVerseEdit} from './verseActions';

function createMemorizationEdits(recordStore, previousId, verseId) {
  const memorization = recordStore.getRecord('memorization', previousId);
  return memorization
    ? [
        {
          type: 'memorization',
          id: verseId,
          fields: getRecordFields(memorization),
        },
      ]
    : [];
}

// Missed words are indexes into the previous wording, so they are not copied.
function createStatsEdits(recordStore, previousId, verseId) {
  return recordStore
    .getRecords('practiceStats')
    .filter(stats => stats.verseId === previousId)
    .map(stats => ({
      type: 'practiceStats',
      id: stats.id.replace(previousId, verseId),
      fields: {...getRecordFields(stats), verseId, missedWordCounts: {}},
    }));
}

function createMembershipEdits(recordStore, previousId, verseId) {
  return recordStore
    .getRecords('collectionMembership')
    .filter(membership => membership.verseId === previousId)
    .map(({collectionId}) => createMembershipEdit(collectionId, verseId));
}

/**
 * Replaces `previousVerse` with `passage`, and resolves to the new verseId. The
 * wording is part of the id, so progress, collections and pins are carried over.
 */
export async function replaceVerseWording(stores, previousVerse, passage) {
  const {recordStore} = stores;
  const previousId = previousVerse.id;
  const verseEdit = createVerseEdit(passage, previousVerse.source);
  const verseId = verseEdit.id;
  if (verseId === previousId) {
    return verseId;
  }
  await recordStore.loadRecordTypes([
    'memorization',
    'practiceStats',
    'collectionMembership',
  ]);
  await recordStore.writeRecords([
    verseEdit,
    ...createMemorizationEdits(recordStore, previousId, verseId),
    ...createStatsEdits(recordStore, previousId, verseId),
    ...createMembershipEdits(recordStore, previousId, verseId),
    ...createPinEdits(stores, previousId, verseId),
    {type: 'memoryVerse', id: previousId, isDeleted: true},
  ]);
  return verseId;
}
