import {screen} from '@testing-library/react-native';

import {renderApp} from '../renderApp';

const VERSE_LABEL = /^Verse 106\./;

// The daily verse is Psalm 119:105.
async function renderSelectedVerse() {
  const app = await renderApp();
  await app.pressButton('Read Chapter');
  await app.pressControl('checkbox', VERSE_LABEL);
  return app;
}

it('clears the selection on Back and stays in the chapter', async () => {
  const app = await renderSelectedVerse();

  await app.device.pressAndroidBack();

  expect(screen.getByRole('checkbox', {name: VERSE_LABEL})).not.toBeChecked();
});

it('keeps the selection when Back closes the share card above it', async () => {
  const app = await renderSelectedVerse();
  await app.pressButton('Share');

  await app.device.pressAndroidBack();

  expect(
    await screen.findByRole('checkbox', {name: VERSE_LABEL}),
  ).toBeChecked();
});
