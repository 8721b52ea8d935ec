import {act, fireEvent, screen} from '@testing-library/react-native';

import {createJournalEntryFields} from '../../logic/journal/createJournalEntryFields';
import {createJournalEntry} from '../factories/createJournalEntry';
import {getEntryInput, readStoredEntry} from '../journalDriver';
import {renderJournalEditor, TODAY} from '../renderJournalEditor';

async function renderEditorAfterFailedSave() {
  const app = await renderJournalEditor();
  const writeSpy = jest
    .spyOn(app.services.storage.records, 'setMany')
    .mockRejectedValue(new Error('database or disk is full'));
  fireEvent.changeText(getEntryInput(), 'Grace');
  await app.device.advanceTime(3000);
  return {...app, writeSpy};
}

describe('saving', () => {
  it('saves text when the app goes to the background at once', async () => {
    const app = await renderJournalEditor();

    await app.user.type(getEntryInput(), 'Grace');
    await app.device.setAppState('background');

    expect(readStoredEntry(app, TODAY).body).toBe('Grace');
  });

  it('says Saved after an autosave', async () => {
    const app = await renderJournalEditor();

    await app.user.type(getEntryInput(), 'Grace');
    await app.device.advanceTime(3000);

    expect(screen.getByText('Saved')).toBeVisible();
  });

  it('keeps an entry started at 23:55 and finished at 00:10 on its date', async () => {
    const app = await renderJournalEditor({now: `${TODAY}T23:55:00`});

    await app.user.type(getEntryInput(), 'Late');
    await app.device.advanceTime(15 * 60 * 1000);
    await app.user.type(getEntryInput(), ' night');
    await app.pressButton('Back');

    expect(readStoredEntry(app, TODAY).body).toBe('Late night');
    expect(readStoredEntry(app, '2027-01-09')).toBeNull();
  });

  it('writes nothing when an entry is opened and closed', async () => {
    const markdown = '1. __Imported__ [link](/a)\n\n> Quote';
    const app = await renderJournalEditor({markdown});

    await app.device.advanceTime(10000);
    await app.pressButton('Back');
    await app.device.advanceTime(10000);

    expect(readStoredEntry(app, TODAY)).toEqual(
      createJournalEntry(TODAY, markdown),
    );
  });

  it('writes nothing when the input drops a format as it opens', async () => {
    const app = await renderJournalEditor({markdown: '# **Rest**'});

    fireEvent(getEntryInput(), 'changeHtml', {
      nativeEvent: {value: '<html>\n<h1>Rest</h1>\n</html>'},
    });
    await app.pressButton('Back');

    expect(readStoredEntry(app, TODAY).body).toBe('# **Rest**');
  });

  it('names the limit when the entry is too long', async () => {
    const app = await renderJournalEditor();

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
    const app = await renderJournalEditor({markdown: 'Mine'});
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
