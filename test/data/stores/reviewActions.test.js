import {saveReviewAnswer} from '../../../data/stores/reviewActions';
import {gradeRecitation} from '../../../logic/memorization/gradeRecitation';
import {createTestStorage} from '../../factories/createTestStorage';
import {createTestStores} from '../../factories/createTestStores';
import {
  createMemorizationRecord,
  createVerseRecord,
} from '../../factories/verseRecords';

const VERSE = createVerseRecord('Psalm 119:1–176');
const RECORDS = [
  VERSE,
  createMemorizationRecord(VERSE, {dueDate: '2027-01-08'}),
];
const GOT_IT = {isCorrect: true, grade: null};

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T07:05:00')});
});

it('keeps the first answer’s schedule after a repeat on the same day', async () => {
  const stores = await createTestStores({records: RECORDS});

  await saveReviewAnswer(stores, VERSE.id, GOT_IT);
  await saveReviewAnswer(stores, VERSE.id, {isCorrect: false, grade: null});

  expect(stores.recordStore.getRecord('memorization', VERSE.id).dueDate).toBe(
    '2027-01-11',
  );
});

it('does not schedule a verse that is not memorized', async () => {
  const stores = await createTestStores({records: [VERSE]});

  const records = await saveReviewAnswer(stores, VERSE.id, GOT_IT);

  expect(records.map(record => record.type)).toEqual(['practiceStats']);
});

it('writes under 2 KB when every word of Psalm 119 is missed', async () => {
  const storage = createTestStorage({records: RECORDS});
  const stores = await createTestStores({storage});
  const setMany = jest.spyOn(storage.records, 'setMany');

  await saveReviewAnswer(stores, VERSE.id, {
    isCorrect: false,
    grade: gradeRecitation(VERSE.text, ''),
  });

  expect(JSON.stringify(setMany.mock.calls).length).toBeLessThan(2000);
});
