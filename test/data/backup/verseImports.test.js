import {saveMemoryVerse} from '../../../data/stores/verseActions';
import {createTextFile} from '../../factories/createFile';
import {createRecord} from '../../factories/createRecord';
import {createTestStores} from '../../factories/createTestStores';
import {createFakeBibleSource} from '../../fakes/createFakeBibleSource';
import {readFixture} from '../../readFixture';
import {importIntoStores, planFile} from './backupSteps';

describe('verses', () => {
  const createList = text => createTextFile('verses.csv', text);

  beforeEach(() => {
    jest.useFakeTimers({now: new Date('2027-01-08T09:00:00')});
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('fills missing text from the translation that the row names', async () => {
    const {readRecords} = await importIntoStores(createList('Psalm 23:1 KJV'));

    expect(await readRecords('memoryVerse')).toMatchObject([
      {
        text: 'The LORD is my shepherd; I shall not want.',
        translation: 'KJV',
        isOwnText: false,
      },
    ]);
  });

  it('labels substituted text with the translation that it came from', async () => {
    const {readRecords} = await importIntoStores(
      createList('John 11:35 (NIV)'),
    );

    expect(await readRecords('memoryVerse')).toMatchObject([
      {translation: 'WEB'},
    ]);
  });

  it('counts the verses whose translation is substituted', async () => {
    const {plan} = await importIntoStores(createList('John 11:35 (NIV)'));

    expect(plan.substitutedCount).toBe(1);
  });

  it('keeps the user’s own wording', async () => {
    const {readRecords} = await importIntoStores(
      createList('John 11:35,Jesus cried.'),
    );

    expect(await readRecords('memoryVerse')).toMatchObject([
      {text: 'Jesus cried.', translation: 'My wording', isOwnText: true},
    ]);
  });

  it('recognizes the wording of a verse that is already saved', async () => {
    const stores = await createTestStores();
    const verseRange = {
      book: 'John',
      chapter: 11,
      verseStart: 35,
      verseEnd: 35,
    };
    await saveMemoryVerse(
      stores,
      {
        ...verseRange,
        reference: 'John 11:35',
        translation: 'WEB',
        text: 'Jesus wept.',
      },
      'lookup',
    );

    expect(
      (await planFile(stores, createList('John 11:35,Jesus wept.'))).changes,
    ).toEqual([]);
  });

  it('reports a verse that the translation omits', async () => {
    const {plan} = await importIntoStores(createList('Acts 8:36\nActs 8:37'));

    expect(plan.skippedRows).toMatchObject([
      {rowNumber: 2, label: 'Acts 8:37'},
    ]);
  });

  it('rejects a list whose text cannot be fetched', async () => {
    const bibleSources = [createFakeBibleSource({errorCode: 'offline'})];

    await expect(
      planFile(await createTestStores(), createList('John 3:16'), bibleSources),
    ).rejects.toMatchObject({code: 'textUnavailable'});
  });

  it('continues the review interval of the other app', async () => {
    const {readRecords} = await importIntoStores(
      createList('Reference,DaysUntilNextReview,Interval\nJohn 3:16,3,14'),
    );

    expect(await readRecords('memorization')).toMatchObject([
      {
        status: 'memorized',
        dueDate: '2027-01-11',
        reviewState: {intervalDays: 14, lastReviewDate: '2026-12-28'},
      },
    ]);
  });

  it('spreads memorized verses with no schedule over the coming days', async () => {
    const {readRecords} = await importIntoStores(
      readFixture('imports/references.txt'),
      {marksMemorized: true},
    );

    const dueDates = (await readRecords('memorization')).map(
      record => record.dueDate,
    );
    expect(dueDates.sort()).toEqual([
      '2027-01-09',
      '2027-01-10',
      '2027-01-11',
      '2027-01-12',
    ]);
  });

  it('does not offer to mark a verse that is already memorized', async () => {
    const {stores} = await importIntoStores(createList('John 3:16'), {
      marksMemorized: true,
    });

    const plan = await planFile(stores, createList('John 3:16\nJohn 3:17'));

    expect(plan.learningVerses).toMatchObject([{reference: 'John 3:17'}]);
  });

  it('adds verses to an existing collection of the same name', async () => {
    const {readRecords} = await importIntoStores(
      createList('Verse,Topic\nJohn 3:16,LOVE'),
      {
        records: [createRecord('collection', 'love', {name: 'Love'})],
      },
    );

    expect(await readRecords('collectionMembership')).toMatchObject([
      {collectionId: 'love'},
    ]);
  });
});
