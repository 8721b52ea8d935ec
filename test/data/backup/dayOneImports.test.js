import {createJournalEntryFields} from '../../../logic/journal/createJournalEntryFields';
import {createJsonFile, createZipFile} from '../../factories/createFile';
import {createRecord} from '../../factories/createRecord';
import {createTestStorage} from '../../factories/createTestStorage';
import {createTestStores} from '../../factories/createTestStores';
import {readFixture} from '../../readFixture';
import {readLiveRecords} from '../../readLiveRecords';
import {importFile, importIntoStores} from './backupSteps';

describe('Day One', () => {
  function createJournal(text, creationDate = '2024-07-01T12:00:00Z') {
    return {entries: [{creationDate, timeZone: 'UTC', text}]};
  }

  function importOverEntry(storedMarkdown, importedMarkdown) {
    const fields = createJournalEntryFields('2024-07-01', storedMarkdown);
    return importIntoStores(
      createJsonFile('Journal.json', createJournal(importedMarkdown)),
      {
        records: [createRecord('journalEntry', '2024-07-01', fields)],
      },
    );
  }

  it('reads all five journals of a zip, and joins one date in time order', async () => {
    const createText = (text, time) =>
      JSON.stringify(createJournal(text, `2024-07-01T${time}:00Z`));
    const file = createZipFile('Export.zip', {
      'Work.json': createText('Five', '15:00'),
      'Family.json': createText('Two', '12:00'),
      'Prayer.json': createText('One', '11:00'),
      'data.json': createText('Four', '14:00'),
      'Travel.json': createText('Three', '13:00'),
      '__MACOSX/._Work.json': '\0\x05',
      'photos/0f3a.jpeg': '',
    });

    const {readRecords} = await importIntoStores(file);

    expect(await readRecords('journalEntry')).toMatchObject([
      {plainText: 'One\n\nTwo\n\nThree\n\nFour\n\nFive'},
    ]);
  });

  it('imports the rest when one entry has no text', async () => {
    const {plan, readRecords} = await importIntoStores(
      readFixture('imports/day-one.json'),
    );

    expect(await readRecords('journalEntry')).toHaveLength(2);
    expect(plan.skippedRows).toHaveLength(1);
  });

  it('appends to an existing entry, even one that uses the same words', async () => {
    const {readRecords} = await importOverEntry('Tired but glad', 'Tired');

    expect(await readRecords('journalEntry')).toMatchObject([
      {body: 'Tired but glad\n\n<br>\n\nTired'},
    ]);
  });

  it('gives a joined entry the fields that the editor derives from its body', async () => {
    const {readRecords} = await importOverEntry(
      '> Jesus wept.\n>\n> **John 11:35 (WEB)**',
      '# Evening\n\n- one\n\n> Always rejoice.\n> 1 Thessalonians 5:16 (WEB)',
    );

    const [entry] = await readRecords('journalEntry');
    expect(entry).toMatchObject(
      createJournalEntryFields(entry.date, entry.body),
    );
  });

  it('does not append text that the entry holds in other formatting', async () => {
    const {plan} = await importOverEntry(
      'Morning\n\n- *one*\n- two',
      '* _one_\n* two',
    );

    expect(plan.changes).toEqual([]);
  });

  it('reports text that would take an entry past its limit', async () => {
    const {plan} = await importOverEntry('a'.repeat(99999), 'More');

    expect(plan).toMatchObject({
      changes: [],
      skippedRows: [{label: 'July 1, 2024'}],
    });
  });

  it('adds nothing to the journal streak', async () => {
    const {readRecords} = await importIntoStores(
      readFixture('imports/day-one.json'),
    );

    expect(await readRecords('monthlyActivity')).toEqual([]);
  });

  it('leaves no entry behind when storage fails halfway through a long journal', async () => {
    const entries = Array.from({length: 300}, (_, index) => ({
      creationDate: new Date(Date.UTC(2024, 0, 1 + index, 12)).toISOString(),
      text: 'Amen',
    }));
    const storage = createTestStorage();
    const stores = await createTestStores({storage});
    const {setMany} = storage.records;
    jest
      .spyOn(storage.records, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('disk full'));

    await expect(
      importFile(stores, createJsonFile('Journal.json', {entries})),
    ).rejects.toThrow('disk full');

    expect(
      await readLiveRecords(await createTestStores({storage}), 'journalEntry'),
    ).toEqual([]);
  });
});
