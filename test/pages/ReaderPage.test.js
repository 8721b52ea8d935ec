import {screen, within} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createBibleSources} from '../../services/bibleSources/createBibleSources';
import {createFakeBibleSource} from '../fakes/createFakeBibleSource';
import {renderApp} from '../renderApp';

// The daily verse is Psalm 119:105.
async function renderReader(options) {
  const app = await renderApp(options);
  await app.pressButton('Read Chapter');
  return app;
}

async function renderOfflineReader() {
  const remoteSource = createFakeBibleSource();
  const [, kjvSource] = createBibleSources({csbFeedUrl: ''});
  const app = await renderApp({
    services: {bibleSources: [remoteSource, kjvSource]},
  });
  remoteSource.setErrorCode('offline');
  await app.pressButton('Read Chapter');
  return {...app, remoteSource};
}

async function readSavedVerses(app) {
  const {recordStore} = await app.getStores();
  const ids = await recordStore.listRecordIds('memoryVerse');
  return ids.map(id => recordStore.getRecord('memoryVerse', id));
}

it('opens with the source verse highlighted', async () => {
  await renderReader();

  expect(screen.getByTestId('readerPage.highlightedVerse')).toHaveTextContent(
    /^105Your word is a lamp/,
  );
});

it('saves a verse on a long press', async () => {
  const app = await renderReader();

  await app.user.longPress(
    screen.getByRole('checkbox', {name: /^Verse 106\./}),
  );

  expect(await screen.findByText('Psalm 119:106 saved')).toBeOnTheScreen();
});

it('saves the range between two tapped verses', async () => {
  const app = await renderReader();

  await app.pressControl('checkbox', /^Verse 107\./);
  await app.pressControl('checkbox', /^Verse 105\./);
  await app.pressButton('Save to memory');

  expect(await readSavedVerses(app)).toMatchObject([
    {reference: 'Psalm 119:105–107', source: 'reader'},
  ]);
});

it('pins the selected verse to Today', async () => {
  const app = await renderReader();

  await app.pressControl('checkbox', /^Verse 106\./);
  await app.pressButton('Pin');
  await app.pressButton('Back');

  expect(screen.getByTestId('todayPage.verse')).toHaveTextContent(
    /I have sworn/,
  );
});

it('quotes the selected verse in the journal', async () => {
  const app = await renderReader();

  await app.pressControl('checkbox', /^Verse 106\./);
  await app.pressButton('Write about this verse');

  expect(
    screen.getByDisplayValue(/I have sworn.*Psalm 119:106 \(WEB\)/s),
  ).toBeOnTheScreen();
});

it('keeps the selected verse when the translation changes', async () => {
  const app = await renderReader();
  await app.pressControl('checkbox', /^Verse 107\./);

  await app.pressButton('Translation, WEB');
  await app.pressControl('radio', 'King James Version');

  expect(screen.getByRole('checkbox', {checked: true})).toHaveTextContent(
    /quicken me, O LORD/,
  );
});

it('opens the next chapter with its title apart from verse 1', async () => {
  const app = await renderReader();

  await app.pressButton('Next chapter');

  const reader = within(screen.getByTestId('readerPage'));
  expect(reader.getByRole('heading', {name: 'Psalm 120'})).toBeOnTheScreen();
  expect(
    reader.getByRole('heading', {name: 'A Song of Ascents.'}),
  ).toBeOnTheScreen();
});

it('goes to a chapter of another book', async () => {
  const app = await renderReader();

  await app.pressButton('Go to chapter');
  await app.pressButton('All books');
  await app.pressButton('Ruth');
  await app.pressButton('Chapter 2');

  expect(screen.getByRole('heading', {name: 'Ruth 2'})).toBeOnTheScreen();
});

it('opens the chapter online in the same translation', async () => {
  const app = await renderReader();

  await app.pressButton('Read more online');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://www.biblegateway.com/passage/?search=Psalm%20119&version=WEB',
  );
});

it('loads the chapter on Try Again once the connection is back', async () => {
  const app = await renderOfflineReader();

  app.remoteSource.setErrorCode(null);
  await app.pressButton('Try Again');

  expect(
    screen.getByRole('checkbox', {name: /Your word is a lamp/}),
  ).toBeOnTheScreen();
});

it('offers a built-in translation when offline', async () => {
  const app = await renderOfflineReader();

  await app.pressButton('Read in the KJV');

  expect(
    screen.getByRole('checkbox', {name: /Thy word is a lamp/}),
  ).toBeOnTheScreen();
});
