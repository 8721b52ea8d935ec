import {act, screen, waitFor} from '@testing-library/react-native';

import {deleteRequest} from '../../data/stores/prayerRequestActions';
import {pinVerse} from '../../data/stores/verseActions';
import {createFakePhotoLibrary} from '../../dev/fakes/createFakePhotoLibrary';
import {createPerson, createRequest} from '../factories/prayerRecords';
import {readWebPassage} from '../factories/readWebPassage';
import {createFakeSharing} from '../fakes/createFakeSharing';
import {renderApp} from '../renderApp';

const SHARE_FAILED = /couldn’t be shared/;

async function renderVerseCard(services) {
  const app = await renderApp({services});
  await app.pressButton('Share');
  return app;
}

async function renderRequestCard() {
  const app = await renderApp({
    records: [
      createPerson('Maria'),
      createRequest('A new job', 'Maria', {notes: 'She was let go in May'}),
    ],
  });
  await app.openTab('Prayer');
  await app.pressButton(/^A new job/);
  await app.pressButton('Share');
  return app;
}

it('shares a 1080 by 1350 image', async () => {
  const {pressButton, services} = await renderVerseCard();

  await pressButton('Share');

  const [capture] = services.viewCapture.captures;
  expect(capture).toMatchObject({width: 1080, height: 1350});
  expect(services.sharing.sharedFiles).toMatchObject([
    {uri: capture.uri, mimeType: 'image/png'},
  ]);
});

it('releases the image after sharing it', async () => {
  const {pressButton, services} = await renderVerseCard();

  await pressButton('Share');

  expect(services.viewCapture.captures).toMatchObject([{isReleased: true}]);
});

it('shows no error when the share sheet is cancelled', async () => {
  const app = await renderVerseCard({
    sharing: createFakeSharing({result: 'cancelled'}),
  });

  await app.pressButton('Share');

  expect(screen.queryByText(SHARE_FAILED)).toBeNull();
});

it('shows an error when the image cannot be made', async () => {
  const captureView = () => Promise.reject(new Error('Out of memory'));
  const app = await renderVerseCard({viewCapture: {captureView}});

  await app.pressButton('Share');

  expect(screen.getByText(SHARE_FAILED)).toBeOnTheScreen();
});

it('saves the image to photos', async () => {
  const app = await renderVerseCard();

  await app.pressButton('Save to photos');

  expect(app.services.photoLibrary.savedUris).toHaveLength(1);
});

it('confirms a saved image', async () => {
  const app = await renderVerseCard();

  await app.pressButton('Save to photos');

  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

it('links to the system settings when photo access is denied', async () => {
  const app = await renderVerseCard({
    photoLibrary: createFakePhotoLibrary({permission: 'denied'}),
  });

  await app.pressButton('Save to photos');
  await app.pressButton('Open settings');

  expect(app.services.systemSettings.calls).toContain('openAppSettings');
});

it('shows only the chosen verse of a passage that is too long', async () => {
  const app = await renderApp();
  const stores = await app.getStores();
  await act(() => pinVerse(stores, readWebPassage('Psalm 91:1–16'), 'lookup'));
  await app.pressButton('Share');

  await app.pressControl('checkbox', 'Verse 16');

  expect(screen.getByTestId('shareCardPage.card')).toHaveTextContent(
    /^“I will satisfy him.*Psalm 91:16 · WEB$/,
  );
});

it('shares a request without the name or the notes', async () => {
  const app = await renderRequestCard();

  await app.pressButton('Share as text');

  expect(app.services.sharing.sharedTexts).toEqual(['Please pray: A new job']);
});

it('puts the name on the card once it is turned on', async () => {
  const app = await renderRequestCard();

  await app.pressControl('switch', 'Show their name');

  expect(screen.getByTestId('shareCardPage.card')).toHaveTextContent(
    /Please pray for Maria/,
  );
});

it('closes when its request is deleted', async () => {
  const app = await renderRequestCard();

  await act(async () => deleteRequest(await app.getStores(), 'A new job'));

  await waitFor(() => expect(screen.queryByTestId('shareCardPage')).toBeNull());
});
