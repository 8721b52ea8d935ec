import {
  addStarterSet,
  deleteCollection,
} from '../../../data/stores/collectionActions';
import {replaceVerseWording} from '../../../data/stores/replaceVerseWording';
import {getSetting} from '../../../data/stores/settings';
import {
  deleteMemoryVerse,
  markMemorized,
  pinVerse,
  saveMemoryVerse,
  unmarkMemorized,
} from '../../../data/stores/verseActions';
import {createRecord} from '../../factories/createRecord';
import {createTestStores} from '../../factories/createTestStores';
import {readWebPassage} from '../../factories/readWebPassage';
import {
  createCollectionRecords,
  createMemorizationRecord,
  createVerseRecord,
} from '../../factories/verseRecords';

const passage = readWebPassage('John 11:35');
const verse = createVerseRecord('John 11:35');
const memorization = createMemorizationRecord(verse, {dueDate: '2027-06-01'});

async function readRecords({recordStore}, type) {
  await recordStore.loadRecordTypes([type]);
  return recordStore.getRecords(type);
}

function createPinRecord(settingName, verseId = verse.id) {
  return createRecord('setting', settingName, {value: verseId});
}

describe('saveMemoryVerse', () => {
  it('leaves a verse that is already saved unchanged', async () => {
    const stores = await createTestStores({records: [verse]});

    await saveMemoryVerse(stores, passage, 'topic');

    expect(await readRecords(stores, 'memoryVerse')).toEqual([verse]);
  });

  it.each([
    ['another translation', {translation: 'KJV'}],
    ['own wording', {isOwnText: true}],
  ])('saves %s as a separate verse', async (difference, fields) => {
    const stores = await createTestStores({records: [verse]});

    await saveMemoryVerse(stores, {...passage, ...fields}, 'lookup');

    expect(await readRecords(stores, 'memoryVerse')).toHaveLength(2);
  });

  it('writes no memorization', async () => {
    const stores = await createTestStores();

    await saveMemoryVerse(stores, passage, 'topic');

    expect(await readRecords(stores, 'memorization')).toEqual([]);
  });

  it('stores the offset at which each verse starts', async () => {
    const stores = await createTestStores();

    await saveMemoryVerse(
      stores,
      readWebPassage('1 Thessalonians 5:16–17'),
      'topic',
    );

    const [{text, verseBoundaries}] = await readRecords(stores, 'memoryVerse');
    expect(verseBoundaries).toEqual([
      {n: 16, offset: 0},
      {n: 17, offset: text.indexOf('Pray')},
    ]);
  });
});

describe('pinVerse', () => {
  it('replaces the previous pin', async () => {
    const stores = await createTestStores({
      records: [createPinRecord('pinnedVerseId', 'other-verse')],
    });

    await pinVerse(stores, passage, 'daily');

    expect(getSetting(stores, 'pinnedVerseId')).toBe(verse.id);
  });
});

describe('markMemorized', () => {
  it('schedules the first review for the next day', async () => {
    const stores = await createTestStores();
    stores.clockStore.setState({localDate: '2027-01-08'});

    await markMemorized(stores, passage, 'daily');

    expect(await readRecords(stores, 'memorization')).toMatchObject([
      {id: verse.id, status: 'memorized', dueDate: '2027-01-09'},
    ]);
  });

  it('keeps the schedule of a verse that is already memorized', async () => {
    const stores = await createTestStores({records: [verse, memorization]});

    await markMemorized(stores, passage, 'daily');

    expect(await readRecords(stores, 'memorization')).toEqual([memorization]);
  });
});

describe('unmarkMemorized', () => {
  it('returns the verse to learning', async () => {
    const stores = await createTestStores({records: [verse, memorization]});

    await unmarkMemorized(stores, verse.id);

    expect(await readRecords(stores, 'memorization')).toMatchObject([
      {status: 'learning', memorizedAt: null, dueDate: null},
    ]);
  });
});

describe('deleteMemoryVerse', () => {
  it.each(['pinnedVerseId', 'widgetPinnedVerseId'])(
    'clears %s',
    async settingName => {
      const stores = await createTestStores({
        records: [verse, createPinRecord(settingName)],
      });

      await deleteMemoryVerse(stores, verse.id);

      expect(getSetting(stores, settingName)).toBeNull();
    },
  );

  it('keeps the pin of another verse', async () => {
    const stores = await createTestStores({
      records: [verse, createPinRecord('pinnedVerseId', 'other-verse')],
    });

    await deleteMemoryVerse(stores, verse.id);

    expect(getSetting(stores, 'pinnedVerseId')).toBe('other-verse');
  });

  it('keeps the progress', async () => {
    const stores = await createTestStores({records: [verse, memorization]});

    await deleteMemoryVerse(stores, verse.id);

    expect(await readRecords(stores, 'memorization')).toEqual([memorization]);
  });
});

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

    expect(await readRecords(stores, 'memoryVerse')).toMatchObject([ownFields]);
  });

  it('keeps a verse whose wording did not change', async () => {
    const ownVerse = createVerseRecord('John 11:35', ownFields);

    const {stores} = await replaceWording(ownVerse);

    expect(await readRecords(stores, 'memoryVerse')).toEqual([ownVerse]);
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
      createPinRecord('pinnedVerseId'),
    ]);

    expect(getSetting(stores, 'pinnedVerseId')).toBe(verseId);
  });

  it('carries over the collections', async () => {
    const {stores, verseId} = await replaceWording(
      verse,
      createCollectionRecords('Short', [verse]),
    );

    expect(await readRecords(stores, 'collectionMembership')).toContainEqual(
      expect.objectContaining({collectionId: 'Short', verseId}),
    );
  });
});

describe('deleteCollection', () => {
  const records = [
    verse,
    ...createCollectionRecords('Short', [verse]),
    ...createCollectionRecords('Comfort', [verse]),
  ];

  it('keeps the verses saved', async () => {
    const stores = await createTestStores({records});

    await deleteCollection(stores, 'Short');

    expect(await readRecords(stores, 'memoryVerse')).toEqual([verse]);
  });

  it('deletes only its own memberships', async () => {
    const stores = await createTestStores({records});

    await deleteCollection(stores, 'Short');

    expect(await readRecords(stores, 'collectionMembership')).toMatchObject([
      {collectionId: 'Comfort'},
    ]);
  });
});

describe('addStarterSet', () => {
  it('makes one collection when a set is added twice', async () => {
    const stores = await createTestStores();
    const starterSet = {id: 'short', name: 'Short verses'};

    await addStarterSet(stores, starterSet, [passage]);
    await addStarterSet(stores, starterSet, [passage]);

    expect(await readRecords(stores, 'collection')).toMatchObject([
      {name: 'Short verses'},
    ]);
  });
});
