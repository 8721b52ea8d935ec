import {saveDailyVerse} from '../../../data/stores/dailyVerseActions';
import {createTestStores} from '../../factories/createTestStores';
import {readWebPassage} from '../../factories/readWebPassage';

const LOCAL_DATE = '2027-01-08';
const PASSAGE = readWebPassage('Psalm 119:105');

it('writes nothing when the day’s verse is already stored', async () => {
  const stores = await createTestStores();
  await saveDailyVerse(stores, LOCAL_DATE, PASSAGE);

  expect(await saveDailyVerse(stores, LOCAL_DATE, PASSAGE)).toEqual([]);
});

it('replaces the day’s verse when the translation changes', async () => {
  const stores = await createTestStores();
  await saveDailyVerse(stores, LOCAL_DATE, PASSAGE);

  await saveDailyVerse(stores, LOCAL_DATE, {...PASSAGE, translation: 'KJV'});

  expect(stores.recordStore.getRecord('dailyVerse', LOCAL_DATE)).toMatchObject({
    date: LOCAL_DATE,
    reference: 'Psalm 119:105',
    translation: 'KJV',
  });
});
