import {screen} from '@testing-library/react-native';

import {createPerson, createRequest} from '../factories/prayerRecords';
import {
  createMemorizationRecord,
  createVerseRecord,
} from '../factories/verseRecords';
import {renderApp} from '../renderApp';

const VERSE = createVerseRecord('John 11:35');
const PRAYER_RECORDS = [createPerson('Mom'), createRequest('Rest', 'Mom')];

async function readVerse(records) {
  const app = await renderApp({records});
  await app.pressButton('Begin quiet time');
  await app.pressButton('Continue');
  return app;
}

it('goes from the last review to prayer', async () => {
  const app = await readVerse([
    VERSE,
    createMemorizationRecord(VERSE),
    ...PRAYER_RECORDS,
  ]);

  await app.pressButton('Reveal');
  await app.pressButton('Got it');

  expect(
    screen.getByRole('button', {name: 'Prayed for Mom'}),
  ).toBeOnTheScreen();
});

it('lets a step be skipped', async () => {
  const app = await readVerse(PRAYER_RECORDS);

  await app.pressButton('Next step');

  expect(screen.getByLabelText('Journal entry')).toBeOnTheScreen();
});

it('resumes the step after a relaunch', async () => {
  const app = await readVerse(PRAYER_RECORDS);

  const relaunchedApp = await app.relaunchApp();
  await relaunchedApp.pressButton('Resume quiet time');

  expect(
    screen.getByRole('button', {name: 'Prayed for Mom'}),
  ).toBeOnTheScreen();
});

it('saves the journal entry when its step is left', async () => {
  const app = await readVerse([]);
  await app.user.type(screen.getByLabelText('Journal entry'), 'Amen');

  await app.pressButton('Next step');

  const {recordStore} = await app.getStores();
  expect(recordStore.getRecord('journalEntry', '2027-01-08')).toMatchObject({
    plainText: 'Amen',
    isDraft: false,
  });
});
