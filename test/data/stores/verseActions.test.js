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
  createMemorizationRecord,
  createVerseRecord,
} from '../../factories/verseRecords';
import {readLiveRecords} from '../../readLiveRecords';

const passage = readWebPassage('John 11:35');
const verse = createVerseRecord('John 11:35');
const memorization = createMemorizationRecord(verse, {dueDate: '2027-06-01'});

describe('saveMemoryVerse', () => {
  it('leaves a verse that is already saved unchanged', async () => {
    const stores = await createTestStores({records: [verse]});

    await saveMemoryVerse(stores, passage, 'topic');

    expect(await readLiveRecords(stores, 'memoryVerse')).toEqual([verse]);
  });

  it.each([
    ['another translation', {translation: 'KJV'}],
    ['own wording', {isOwnText: true}],
  ])('saves %s as a separate verse', async (difference, fields) => {
    const stores = await createTestStores({records: [verse]});

    await saveMemoryVerse(stores, {...passage, ...fields}, 'lookup');

    expect(await readLiveRecords(stores, 'memoryVerse')).toHaveLength(2);
  });

  it('writes no memorization', async () => {
    const stores = await createTestStores();

    await saveMemoryVerse(stores, passage, 'topic');

    expect(await readLiveRecords(stores, 'memorization')).toEqual([]);
  });

  it('stores the offset at which each verse starts', async () => {
    const stores = await createTestStores();

    await saveMemoryVerse(
      stores,
      readWebPassage('1 Thessalonians 5:16–17'),
      'topic',
    );

    const [{text, verseBoundaries}] = await readLiveRecords(
      stores,
      'memoryVerse',
    );
    expect(verseBoundaries).toEqual([
      {n: 16, offset: 0},
      {n: 17, offset: text.indexOf('Pray')},
    ]);
  });
});

describe('pinVerse', () => {
  it('replaces the previous pin', async () => {
    const stores = await createTestStores({
      records: [
        createRecord('setting', 'pinnedVerseId', {value: 'other-verse'}),
      ],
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

    expect(await readLiveRecords(stores, 'memorization')).toMatchObject([
      {id: verse.id, status: 'memorized', dueDate: '2027-01-09'},
    ]);
  });

  it('keeps the schedule of a verse that is already memorized', async () => {
    const stores = await createTestStores({records: [verse, memorization]});

    await markMemorized(stores, passage, 'daily');

    expect(await readLiveRecords(stores, 'memorization')).toEqual([
      memorization,
    ]);
  });
});

describe('unmarkMemorized', () => {
  it('returns the verse to learning', async () => {
    const stores = await createTestStores({records: [verse, memorization]});

    await unmarkMemorized(stores, verse.id);

    expect(await readLiveRecords(stores, 'memorization')).toMatchObject([
      {status: 'learning', memorizedAt: null, dueDate: null},
    ]);
  });
});

describe('deleteMemoryVerse', () => {
  it.each(['pinnedVerseId', 'widgetPinnedVerseId'])(
    'clears %s',
    async settingName => {
      const stores = await createTestStores({
        records: [
          verse,
          createRecord('setting', settingName, {value: verse.id}),
        ],
      });

      await deleteMemoryVerse(stores, verse.id);

      expect(getSetting(stores, settingName)).toBeNull();
    },
  );

  it('keeps the pin of another verse', async () => {
    const stores = await createTestStores({
      records: [
        verse,
        createRecord('setting', 'pinnedVerseId', {value: 'other-verse'}),
      ],
    });

    await deleteMemoryVerse(stores, verse.id);

    expect(getSetting(stores, 'pinnedVerseId')).toBe('other-verse');
  });

  it('keeps the progress', async () => {
    const stores = await createTestStores({records: [verse, memorization]});

    await deleteMemoryVerse(stores, verse.id);

    expect(await readLiveRecords(stores, 'memorization')).toEqual([
      memorization,
    ]);
  });
});
