import {createMembershipId} from '../../logic/verses/collections';
import {
  createMemoryVerseFields,
  createMemoryVerseId,
} from '../../logic/verses/memoryVerses';
import {createRecord} from './createRecord';
import {readWebPassage} from './readWebPassage';

export function createVerseRecord(reference, fields) {
  const passage = {...readWebPassage(reference), ...fields};
  return createRecord('memoryVerse', createMemoryVerseId(passage), {
    ...createMemoryVerseFields(passage, 'lookup'),
    ...fields,
  });
}

export function createMemorizationRecord(verseRecord, fields) {
  return createRecord('memorization', verseRecord.id, {
    status: 'memorized',
    memorizedAt: verseRecord.createdAt,
    dueDate: '2027-01-08',
    reviewState: null,
    ...fields,
  });
}

export function createDailyVerseRecord(date, reference, fields) {
  const {verses, ...passageFields} = readWebPassage(reference);
  return createRecord('dailyVerse', date, {date, ...passageFields, ...fields});
}

/** Returns the collection, whose id is `name`, and then its memberships. */
export function createCollectionRecords(name, verseRecords) {
  return [
    createRecord('collection', name, {name}),
    ...verseRecords.map(({id}) =>
      createRecord('collectionMembership', createMembershipId(name, id), {
        collectionId: name,
        verseId: id,
      }),
    ),
  ];
}
