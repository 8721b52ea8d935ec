import {screen} from '@testing-library/react-native';

import {
  createMemorizationRecord,
  createVerseRecord,
} from '../factories/verseRecords';
import {renderApp} from '../renderApp';

async function renderWidgetsPage() {
  const memorizedVerse = createVerseRecord('John 11:35');
  const app = await renderApp({
    records: [
      memorizedVerse,
      createMemorizationRecord(memorizedVerse),
      createVerseRecord('John 3:16'),
    ],
  });
  await app.openTab('Settings');
  await app.pressButton('Widgets');
  return app;
}

function getPublishedEntry({services}) {
  return services.widgets.getTimeline().entries[0];
}

it('publishes no timeline during launch', async () => {
  const {services} = await renderApp();

  expect(services.widgets.getTimeline()).toBeNull();
});

it('previews the verse that the user picks', async () => {
  const app = await renderWidgetsPage();

  await app.pressButton(/^Showing/);
  await app.pressControl('radio', 'John 11:35 · WEB');

  expect(await screen.findByText('PINNED VERSE')).toBeOnTheScreen();
});

it('publishes the picked verse as soon as the user leaves the app', async () => {
  const app = await renderWidgetsPage();
  await app.pressButton(/^Showing/);
  await app.pressControl('radio', 'John 11:35 · WEB');

  await app.device.setAppState('background');

  expect(getPublishedEntry(app).verse.text).toBe('Jesus wept.');
});

it('lists only the saved verses that match a search', async () => {
  const app = await renderWidgetsPage();
  await app.pressButton(/^Showing/);

  await app.user.paste(screen.getByLabelText('Search saved verses'), 'wept');

  expect(screen.getByRole('radio', {name: /John/})).toHaveTextContent(/11:35/);
});

it('switches off a practice widget that is already published', async () => {
  const app = await renderWidgetsPage();
  await app.device.advanceTime(5000);

  await app.pressControl('switch', 'Memory practice');
  await app.device.advanceTime(5000);

  expect(getPublishedEntry(app).practice.title).toBe('This widget is off');
});

it('reveals first letters in the practice preview', async () => {
  const app = await renderWidgetsPage();

  await app.pressButton(/Tap for first letters/);

  expect(screen.getByText('J w.')).toBeOnTheScreen();
});
