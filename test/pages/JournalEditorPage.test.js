import {act, fireEvent, screen} from '@testing-library/react-native';

import {saveMemoryVerse} from '../../data/stores/verseActions';
import {createPassage} from '../../logic/bible/createPassage';
import {createJournalEntry} from '../factories/createJournalEntry';
import {getEntryInput, insertVerse, readStoredEntry} from '../journalDriver';
import {renderApp} from '../renderApp';
import {renderJournalEditor, TODAY} from '../renderJournalEditor';

const PASSAGE = createPassage(
  {book: 'John', chapter: 11, verseStart: 35, verseEnd: 35},
  'WEB',
  [{n: 35, text: 'Jesus wept.'}],
);

async function deleteTodayEntry(app) {
  const {recordStore} = await app.getStores();
  await act(() =>
    recordStore.writeRecords([
      {type: 'journalEntry', id: TODAY, isDeleted: true},
    ]),
  );
}

describe('formats', () => {
  it.each([
    ['Italic', '*Joy*'],
    ['Underline', '<u>Joy</u>'],
    ['Bulleted list', '- Joy'],
    ['Heading', '# Joy'],
  ])('stores %s as %s', async (formatName, expectedBody) => {
    const app = await renderJournalEditor();

    await app.pressControl('switch', formatName);
    await app.user.type(getEntryInput(), 'Joy');
    await app.pressButton('Back');

    expect(readStoredEntry(app, TODAY).body).toBe(expectedBody);
  });

  it('inserts a verse after the paragraph that holds the caret', async () => {
    const app = await renderJournalEditor({markdown: 'First\n\nSecond'});
    fireEvent(getEntryInput(), 'focus');
    fireEvent(getEntryInput(), 'selectionChange', {
      nativeEvent: {selection: {start: 2, end: 2}},
    });

    await insertVerse(app, 'John 11:35');

    expect(getEntryInput().props.value).toBe(
      'First\n\nJesus wept.\nJohn 11:35 (WEB)\n\nSecond',
    );
  });
});

describe('a saved verse', () => {
  async function openSavedVerse(records) {
    const app = await renderApp({records});
    const stores = await app.getStores();
    await act(() => saveMemoryVerse(stores, PASSAGE, 'lookup'));
    await app.openTab('Verses');
    await app.pressButton(/^John 11:35/);
    return app;
  }

  async function writeAboutSavedVerse() {
    const app = await openSavedVerse([createJournalEntry(TODAY, 'Earlier')]);
    await app.pressButton('Write about this verse');
    return app;
  }

  it('is appended to today’s entry by Write about this verse', async () => {
    await writeAboutSavedVerse();

    expect(getEntryInput().props.value).toBe(
      'Earlier\n\nJesus wept.\nJohn 11:35 (WEB)\n',
    );
  });

  it('is not appended again when the editor reloads the entry', async () => {
    const app = await writeAboutSavedVerse();
    await app.device.advanceTime(3000);

    await app.pressButton('Read John 11:35');
    await deleteTodayEntry(app);
    await app.pressButton('Back');

    expect(getEntryInput()).toHaveDisplayValue('');
  });

  it('opens all the entries that quote it', async () => {
    const app = await openSavedVerse(
      ['2020', '2021', '2022', '2023'].map(year =>
        createJournalEntry(`${year}-05-01`, '> John 11:33–36 (KJV)'),
      ),
    );

    await app.pressButton('All 4 entries');

    expect(screen.getAllByTestId('recordRow')).toHaveLength(4);
  });

  it('lists an entry as soon as it is written', async () => {
    const app = await writeAboutSavedVerse();

    await app.pressButton('Back');

    expect(
      screen.getByRole('button', {name: /^Journal entry. Jan 8, 2027/}),
    ).toBeOnTheScreen();
  });
});

it('reloads an entry that a screen above the editor has deleted', async () => {
  const app = await renderJournalEditor({markdown: '> **Psalm 117:1 (WEB)**'});
  await app.pressButton('Read Psalm 117:1');

  await deleteTodayEntry(app);
  await app.pressButton('Back');

  expect(getEntryInput()).toHaveDisplayValue('');
});

describe('deleting', () => {
  it('removes the entry from the list once confirmed', async () => {
    const app = await renderJournalEditor({markdown: 'Grace'});

    await app.pressButton('Delete entry');
    await app.pressButton('Delete');

    expect(screen.getByText('Write your first entry.')).toBeOnTheScreen();
  });

  it('keeps the entry when cancelled', async () => {
    const app = await renderJournalEditor({markdown: 'Grace'});

    await app.pressButton('Delete entry');
    await app.pressButton('Cancel');

    expect(readStoredEntry(app, TODAY).deletedAt).toBeNull();
  });
});
