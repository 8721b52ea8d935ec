import {act, fireEvent, screen} from '@testing-library/react-native';

import {saveMemoryVerse} from '../../data/stores/verseActions';
import {createPassage} from '../../logic/bible/createPassage';
import {createJournalEntryFields} from '../../logic/journal/createJournalEntryFields';
import {createJournalEntry} from '../factories/createJournalEntry';
import {
  getEntryInput,
  insertVerse,
  openTodayEntry,
  readStoredEntry,
} from '../journalDriver';
import {renderApp} from '../renderApp';

const TODAY = '2027-01-08';
const PASSAGE = createPassage(
  {book: 'John', chapter: 11, verseStart: 35, verseEnd: 35},
  'WEB',
  [{n: 35, text: 'Jesus wept.'}],
);

async function renderEditor({markdown, ...options} = {}) {
  const records = markdown ? [createJournalEntry(TODAY, markdown)] : [];
  const app = await renderApp({records, ...options});
  await openTodayEntry(app);
  return app;
}

async function renderEditorAfterFailedSave() {
  const app = await renderEditor();
  const writeSpy = jest
    .spyOn(app.services.storage.records, 'setMany')
    .mockRejectedValue(new Error('database or disk is full'));
  fireEvent.changeText(getEntryInput(), 'Grace');
  await app.device.advanceTime(3000);
  return {...app, writeSpy};
}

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
    const app = await renderEditor();

    await app.pressControl('switch', formatName);
    await app.user.type(getEntryInput(), 'Joy');
    await app.pressButton('Back');

    expect(readStoredEntry(app, TODAY).body).toBe(expectedBody);
  });

  it('inserts a verse after the paragraph that holds the caret', async () => {
    const app = await renderEditor({markdown: 'First\n\nSecond'});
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

describe('saving', () => {
  it('saves text when the app goes to the background at once', async () => {
    const app = await renderEditor();

    await app.user.type(getEntryInput(), 'Grace');
    await app.device.setAppState('background');

    expect(readStoredEntry(app, TODAY).body).toBe('Grace');
  });

  it('says Saved after an autosave', async () => {
    const app = await renderEditor();

    await app.user.type(getEntryInput(), 'Grace');
    await app.device.advanceTime(3000);

    expect(screen.getByText('Saved')).toBeVisible();
  });

  it('keeps an entry started at 23:55 and finished at 00:10 on its date', async () => {
    const app = await renderEditor({now: `${TODAY}T23:55:00`});

    await app.user.type(getEntryInput(), 'Late');
    await app.device.advanceTime(15 * 60 * 1000);
    await app.user.type(getEntryInput(), ' night');
    await app.pressButton('Back');

    expect(readStoredEntry(app, TODAY).body).toBe('Late night');
    expect(readStoredEntry(app, '2027-01-09')).toBeNull();
  });

  it('writes nothing when an entry is opened and closed', async () => {
    const markdown = '1. __Imported__ [link](/a)\n\n> Quote';
    const app = await renderEditor({markdown});

    await app.device.advanceTime(10000);
    await app.pressButton('Back');
    await app.device.advanceTime(10000);

    expect(readStoredEntry(app, TODAY)).toEqual(
      createJournalEntry(TODAY, markdown),
    );
  });

  it('writes nothing when the input drops a format as it opens', async () => {
    const app = await renderEditor({markdown: '# **Rest**'});

    fireEvent(getEntryInput(), 'changeHtml', {
      nativeEvent: {value: '<html>\n<h1>Rest</h1>\n</html>'},
    });
    await app.pressButton('Back');

    expect(readStoredEntry(app, TODAY).body).toBe('# **Rest**');
  });

  it('names the limit when the entry is too long', async () => {
    const app = await renderEditor();

    fireEvent.changeText(getEntryInput(), 'a'.repeat(100001));
    await app.device.advanceTime(3000);

    expect(screen.getByText(/up to 100,000 characters/)).toBeOnTheScreen();
  });
});

describe('after a failed save', () => {
  it('saves the text on Try Again', async () => {
    const app = await renderEditorAfterFailedSave();
    app.writeSpy.mockRestore();

    await app.pressButton('Try Again');

    expect(readStoredEntry(app, TODAY).body).toBe('Grace');
  });

  it('offers to keep the text on Back', async () => {
    const app = await renderEditorAfterFailedSave();

    await app.pressButton('Back');
    await app.pressButton('Keep editing');

    expect(getEntryInput()).toHaveDisplayValue('Grace');
  });

  it('leaves once the text is discarded', async () => {
    const app = await renderEditorAfterFailedSave();

    await app.pressButton('Back');
    await app.pressButton('Discard');

    expect(screen.getByText('Write your first entry.')).toBeOnTheScreen();
  });
});

describe('when another version is stored while the editor is open', () => {
  async function renderEditorWithOtherVersion() {
    const app = await renderEditor({markdown: 'Mine'});
    const {recordStore} = await app.getStores();
    const fields = createJournalEntryFields(TODAY, 'Theirs');
    await act(() =>
      recordStore.writeRecords([{type: 'journalEntry', id: TODAY, fields}]),
    );
    return app;
  }

  it('keeps the text on screen', async () => {
    await renderEditorWithOtherVersion();

    expect(getEntryInput()).toHaveDisplayValue('Mine');
  });

  it('shows both versions after Keep both', async () => {
    const app = await renderEditorWithOtherVersion();
    await app.user.type(getEntryInput(), ' too');
    await app.device.advanceTime(3000);

    await app.pressButton('Review another version');
    await app.pressButton('Keep both');

    expect(getEntryInput()).toHaveDisplayValue(/Mine too\s+Theirs/);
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
  const app = await renderEditor({markdown: '> **Psalm 117:1 (WEB)**'});
  await app.pressButton('Read Psalm 117:1');

  await deleteTodayEntry(app);
  await app.pressButton('Back');

  expect(getEntryInput()).toHaveDisplayValue('');
});

describe('deleting', () => {
  it('removes the entry from the list once confirmed', async () => {
    const app = await renderEditor({markdown: 'Grace'});

    await app.pressButton('Delete entry');
    await app.pressButton('Delete');

    expect(screen.getByText('Write your first entry.')).toBeOnTheScreen();
  });

  it('keeps the entry when cancelled', async () => {
    const app = await renderEditor({markdown: 'Grace'});

    await app.pressButton('Delete entry');
    await app.pressButton('Cancel');

    expect(readStoredEntry(app, TODAY).deletedAt).toBeNull();
  });
});
