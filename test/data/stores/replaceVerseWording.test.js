import {replaceVerseWording} from '../../../data/stores/replaceVerseWording';
import {getSetting} from '../../../data/stores/settings';
import {createRecord} from '../../factories/createRecord';
import {createTestStores} from '../../factories/createTestStores';
import {readWebPassage} from '../../factories/readWebPassage';
import {
  createCollectionRecords,
  createMemorizationRecord,
  createVerseRecord,
} from '../../factories/verseRecords';
import {readLiveRecords} from '../../readLiveRecords';

const passage = readWebPassage('John 11:35');
const verse = createVerseRecord('John 11:35');
const memorization = createMemorizationRecord(verse, {dueDate: '2027-06-01'});

describe('replaceVerseWording', () => {
  const ownFields = {
    text: 'Jesus cried.',
    translation: 'Mine',
    isOwnText: true,
  };

  async function replaceWording(previousVerse, otherRecords = []) {
    const stores = await createTestStores({
      records: [previousVerse, ...otherRecords],
    });
    const verseId = await replaceVerseWording(stores, previousVerse, {
      ...passage,
      ...ownFields,
    });
    return {stores, verseId};
  }

  it('leaves only the new wording saved', async () => {
    const {stores} = await replaceWording(verse);

    expect(await readLiveRecords(stores, 'memoryVerse')).toMatchObject([
      ownFields,
    ]);
  });

  it('keeps a verse whose wording did not change', async () => {
    const ownVerse = createVerseRecord('John 11:35', ownFields);

    const {stores} = await replaceWording(ownVerse);

    expect(await readLiveRecords(stores, 'memoryVerse')).toEqual([ownVerse]);
  });

  it('carries over the review schedule', async () => {
    const {stores, verseId} = await replaceWording(verse, [memorization]);

    expect(stores.recordStore.getRecord('memorization', verseId).dueDate).toBe(
      '2027-06-01',
    );
  });

  it('carries over the counts without the missed words', async () => {
    const stats = createRecord('practiceStats', `${verse.id}:phone`, {
      verseId: verse.id,
      correctCount: 4,
      missedCount: 1,
      missedWordCounts: {1: 1},
    });

    const {stores, verseId} = await replaceWording(verse, [stats]);

    expect(
      stores.recordStore.getRecord('practiceStats', `${verseId}:phone`),
    ).toEqual(
      expect.objectContaining({
        verseId,
        correctCount: 4,
        missedCount: 1,
        missedWordCounts: {},
      }),
    );
  });

  it('carries over the pin', async () => {
    const {stores, verseId} = await replaceWording(verse, [
      createRecord('setting', 'pinnedVerseId', {value: verse.id}),
    ]);

    expect(getSetting(stores, 'pinnedVerseId')).toBe(verseId);
  });

  it('carries over the collections', async () => {
    const {stores, verseId} = await replaceWording(
      verse,
      createCollectionRecords('Short', [verse]),
    );

    expect(
      await readLiveRecords(stores, 'collectionMembership'),
    ).toContainEqual(expect.objectContaining({collectionId: 'Short', verseId}));
  });
});
