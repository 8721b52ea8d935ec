import {screen} from '@testing-library/react-native';

import {createBibleSources} from '../../services/bibleSources/createBibleSources';
import {createRecord} from '../factories/createRecord';
import {createVerseRecord} from '../factories/verseRecords';
import {createFakeBibleSource} from '../fakes/createFakeBibleSource';
import {renderApp} from '../renderApp';

const NEXT_MORNING = new Date('2027-01-09T07:00:00');

async function returnAt(app, date) {
  await app.device.setAppState('background');
  jest.setSystemTime(date);
  await app.device.setAppState('active');
}

async function renderWithRemoteSource(errorCode) {
  const remoteSource = createFakeBibleSource({errorCode});
  const [, kjvSource] = createBibleSources({csbFeedUrl: ''});
  const app = await renderApp({
    services: {bibleSources: [remoteSource, kjvSource]},
  });
  return {app, remoteSource};
}

it('changes the date at midnight without a restart', async () => {
  const app = await renderApp({now: '2027-01-08T23:59:55'});

  await app.device.advanceTime(5000);

  expect(await screen.findByText('Saturday, January 9')).toBeOnTheScreen();
});

it('shows the date of the new time zone after travel', async () => {
  const app = await renderApp();

  app.services.systemSettings.setTimeZone('Pacific/Auckland');
  await app.device.setAppState('active');

  expect(await screen.findByText('Saturday, January 9')).toBeOnTheScreen();
});

it('shows a new verse when the app returns on the next day', async () => {
  const app = await renderApp();

  await returnAt(app, NEXT_MORNING);

  expect(await screen.findByTestId('todayPage.verse')).not.toHaveTextContent(
    /Psalm 119:105/,
  );
});

it('keeps a pinned verse on the next day', async () => {
  const app = await renderApp();
  await app.pressButton('Pin');

  await returnAt(app, NEXT_MORNING);

  expect(await screen.findByTestId('todayPage.verse')).toHaveTextContent(
    /Psalm 119:105/,
  );
});

it('links to the daily verse while a verse is pinned', async () => {
  const app = await renderApp();
  await app.pressButton('Pin');

  await app.pressButton(/^Verse of the day/);

  expect(await screen.findByTestId('verseDetailPage')).toBeOnTheScreen();
});

it('counts a pinned verse toward the reading streak', async () => {
  const app = await renderApp();
  await app.pressButton('Pin');

  await returnAt(app, NEXT_MORNING);

  expect(
    await screen.findByRole('button', {name: '2-day reading streak'}),
  ).toBeOnTheScreen();
});

it('does not count a day that passes with the app in the background', async () => {
  const app = await renderApp({now: '2027-01-08T23:59:55'});
  await app.device.setAppState('background');
  await app.device.advanceTime(5000);
  await app.device.advanceTime(100);

  await returnAt(app, new Date('2027-01-10T07:00:00'));

  expect(
    await screen.findByRole('button', {name: '1-day reading streak'}),
  ).toBeOnTheScreen();
});

it('does not count a day whose verse fails to load', async () => {
  const {app, remoteSource} = await renderWithRemoteSource(null);
  remoteSource.setErrorCode('offline');

  await returnAt(app, NEXT_MORNING);
  await app.device.advanceTime(100);

  expect(
    screen.getByRole('button', {name: '1-day reading streak'}),
  ).toBeOnTheScreen();
});

it('returns from a fallback translation on the next day', async () => {
  const {app, remoteSource} = await renderWithRemoteSource('offline');
  await app.pressButton(/KJV/);
  remoteSource.setErrorCode(null);

  await returnAt(app, NEXT_MORNING);

  expect(await screen.findByTestId('todayPage.verse')).toHaveTextContent(
    /WEB$/,
  );
});

it('shortens a pinned chapter', async () => {
  const verse = createVerseRecord('Psalm 119:1–176');
  const pin = createRecord('setting', 'pinnedVerseId', {value: verse.id});

  await renderApp({records: [verse, pin]});

  expect(await screen.findByTestId('todayPage.verse')).toHaveTextContent(
    /…Psalm 119/,
  );
});

it('starts Learn on the daily verse', async () => {
  const app = await renderApp();

  await app.pressButton('Learn');

  expect(await screen.findByText('Step 1 of 5')).toBeOnTheScreen();
});

it('reports a pin that could not be saved', async () => {
  const app = await renderApp();
  jest
    .spyOn(app.services.storage.records, 'setMany')
    .mockRejectedValue(new Error('disk full'));

  await app.pressButton('Pin');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
});
