import {screen} from '@testing-library/react-native';

import {createVerseRecord} from '../factories/verseRecords';
import {renderApp} from '../renderApp';

// The Verses tab links to this page once it lists more than ten verses.
const SAVED_VERSES = Array.from({length: 11}, (_, index) =>
  createVerseRecord(`John 1:${index + 1}`),
);

it('leads to Today while there is no previous daily verse', async () => {
  const app = await renderApp({records: SAVED_VERSES});
  await app.openTab('Verses');
  await app.pressButton('Previous daily verses');

  await app.pressButton('Read today’s verse');

  expect(screen.getByRole('tab', {name: 'Today'})).toBeSelected();
});
