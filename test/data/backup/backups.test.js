import {eraseAllData} from '../../../data/stores/deletionActions';
import {getSetting} from '../../../data/stores/settings';
import {ARRAY_NAMES_BY_TYPE} from '../../../logic/backup/backupFormat';
import {summarizeChanges} from '../../../logic/importers/plans/importChanges';
import {RECORD_TYPES} from '../../../logic/records/recordSchemas';
import {createTextFile, createZipFile} from '../../factories/createFile';
import {createRecord} from '../../factories/createRecord';
import {
  createSyncDevice,
  createSyncedDevices,
  syncDevices,
} from '../../factories/createSyncDevice';
import {createTestStores} from '../../factories/createTestStores';
import {createVersion1Storage} from '../../factories/createVersion1Storage';
import {readFixture} from '../../readFixture';
import {
  exportFile,
  importFile,
  planFile,
  readContentByKey,
  readLiveRecords,
  readZipText,
} from './backupSteps';

const VERSION_1_BACKUP = readFixture('version1/backup.zip');
const LATER = '2026-06-01T12:00:00.000Z';

function openVersion1Stores() {
  return createTestStores({storage: createVersion1Storage()});
}

async function exportRecords(records) {
  return exportFile(await createTestStores({records}));
}

async function readData(file) {
  return JSON.parse(await readZipText(file, 'data.json'));
}

function createBlessing(id, fields) {
  return createRecord('blessing', id, {
    text: 'Rain',
    date: '2026-01-01',
    ...fields,
  });
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T09:00:00')});
});

describe('format version 1', () => {
  it('opens every record of the storage dump', async () => {
    const {recordStore} = await openVersion1Stores();

    expect(await recordStore.readAllRecords()).toHaveLength(45);
  });

  it('imports from the backup all that the storage dump holds', async () => {
    const stores = await createTestStores();

    await importFile(stores, VERSION_1_BACKUP);

    expect(await readContentByKey(stores)).toEqual(
      await readContentByKey(await openVersion1Stores()),
    );
  });

  it('imports schedules and the verse of a request', async () => {
    const stores = await createTestStores();

    await importFile(stores, VERSION_1_BACKUP);

    expect(await stores.recordStore.readAllRecords()).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          name: 'Hannah',
          weekdays: [4],
          isPaused: true,
        }),
        expect.objectContaining({
          passage: expect.objectContaining({reference: 'Philippians 4:6–7'}),
        }),
      ]),
    );
  });
});

describe('export', () => {
  it('has an array for every record type', () => {
    expect(Object.keys(ARRAY_NAMES_BY_TYPE).sort()).toEqual(
      [...RECORD_TYPES].sort(),
    );
  });

  it('writes each journal entry as a Markdown file', async () => {
    const file = await exportFile(await openVersion1Stores());

    expect(await readZipText(file, 'journal/2027-01-06.md')).toBe(
      'Written on the *other* phone, <u>at the café</u> 🙏\n',
    );
  });

  it.each([
    [
      'memoryVerses',
      {
        reference: 'John 11:35',
        status: 'learning',
        pinned: true,
        practiceCorrect: 0,
      },
    ],
    [
      'memoryVerses',
      {reference: 'Philippians 4:13', status: 'memorized', pinned: false},
    ],
    ['people', {name: 'Mom', sortOrder: 1}],
    [
      'prayerRequests',
      {
        text: 'Clear results from the scan',
        status: 'answered',
        answeredAt: '2027-01-04',
      },
    ],
    [
      'prayerRequests',
      {text: 'Good sleep this week', lastPrayedDate: '2027-01-08'},
    ],
    [
      'streaks',
      {kind: 'journal', current: 3, best: 20, lastDate: '2027-01-07'},
    ],
  ])('includes the computed fields of %s: %j', async (arrayName, fields) => {
    const data = await readData(await exportFile(await openVersion1Stores()));

    expect(data[arrayName]).toContainEqual(expect.objectContaining(fields));
  });

  it('includes every setting, defaults and the reminder too', async () => {
    const data = await readData(await exportFile(await openVersion1Stores()));

    expect(data.settings).toMatchObject({
      appTheme: 2,
      appearance: 'system',
      reminderTime: '06:45',
    });
  });

  it('leaves out deleted text', async () => {
    const file = await exportRecords([createBlessing('a', {deletedAt: LATER})]);

    expect(await readZipText(file, 'data.json')).not.toContain('Rain');
  });

  it('keeps a deleted person who still has a request', async () => {
    const file = await exportRecords([
      createRecord('person', 'mom', {name: 'Mom', deletedAt: LATER}),
      createRecord('prayerRequest', 'rest', {personId: 'mom', text: 'Rest'}),
    ]);

    expect((await readData(file)).people).toMatchObject([{name: 'Mom'}]);
  });
});

describe('import of a backup', () => {
  it('previews what it will add, update and restore', async () => {
    const file = await exportRecords([
      createBlessing('new'),
      createBlessing('edited', {date: '2026-02-02', updatedAt: LATER}),
      createBlessing('deleted'),
    ]);
    const stores = await createTestStores({
      records: [
        createBlessing('edited'),
        createBlessing('deleted', {deletedAt: LATER}),
      ],
    });

    const {changes} = await planFile(stores, file);

    expect(summarizeChanges(changes)).toEqual([
      {category: 'blessing', added: 1, updated: 1, restored: 1},
    ]);
  });

  it('previews when it was exported', async () => {
    const plan = await planFile(
      await createTestStores(),
      await exportRecords([]),
    );

    expect(plan.exportedAt).toBe('2027-01-08T14:00:00.000Z');
  });

  it('keeps an edit that is newer than the backup', async () => {
    const file = await exportRecords([createBlessing('a')]);
    const stores = await createTestStores({
      records: [createBlessing('a', {text: 'Sun', updatedAt: LATER})],
    });

    await importFile(stores, file);

    expect(await readLiveRecords(stores, 'blessing')).toMatchObject([
      {text: 'Sun'},
    ]);
  });

  it('keeps fields that this version does not know', async () => {
    const stores = await createTestStores();

    await importFile(
      stores,
      await exportRecords([createBlessing('a', {mood: 'glad'})]),
    );

    expect(await readLiveRecords(stores, 'blessing')).toMatchObject([
      {mood: 'glad'},
    ]);
  });

  it('changes nothing the second time, after an erase too', async () => {
    const stores = await openVersion1Stores();
    await eraseAllData(stores);
    await importFile(stores, VERSION_1_BACKUP);

    expect((await planFile(stores, VERSION_1_BACKUP)).changes).toEqual([]);
  });

  it.each([
    ['a bare data.json', text => createTextFile('data (1).json', text)],
    [
      'a backup zipped again inside a directory',
      text =>
        createZipFile('Archive.zip', {
          'Backup/data.json': text,
          '__MACOSX/Backup/._data.json': '\0\x05',
        }),
    ],
  ])('reads %s', async (_, createFile) => {
    const file = createFile(await readZipText(VERSION_1_BACKUP, 'data.json'));

    expect(
      (await planFile(await createTestStores(), file)).changes,
    ).toHaveLength(43);
  });
});

describe('import on a synced device', () => {
  it('returns everything after an erase, on every device and for good', async () => {
    const {phone, tablet} = await createSyncedDevices();
    await importFile(phone, VERSION_1_BACKUP);
    const expectedContent = await readContentByKey(phone);
    const file = await exportFile(phone);
    await eraseAllData(phone);
    await syncDevices(phone, tablet);

    await importFile(phone, file);
    await syncDevices(phone, tablet);

    expect(await readContentByKey(phone)).toEqual(expectedContent);
    expect(await readContentByKey(tablet)).toEqual(expectedContent);
  });

  it('pulls first, so that an older backup does not replace a synced setting', async () => {
    const file = await exportRecords([
      createRecord('setting', 'appTheme', {value: 2}),
    ]);
    const {account} = await createSyncedDevices([
      createRecord('setting', 'appTheme', {value: 9, updatedAt: LATER}),
    ]);
    const newPhone = await createSyncDevice({account, installationId: 'new'});

    await importFile(newPhone, file);

    expect(getSetting(newPhone, 'appTheme')).toBe(9);
  });
});
