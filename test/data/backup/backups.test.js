import {eraseAllData} from '../../../data/stores/deletionActions';
import {getSetting} from '../../../data/stores/settings';
import {summarizeChanges} from '../../../logic/importers/plans/importChanges';
import {createTextFile, createZipFile} from '../../factories/createFile';
import {createRecord} from '../../factories/createRecord';
import {
  createSyncDevice,
  createSyncedDevices,
  syncDevices,
} from '../../factories/createSyncDevice';
import {createTestStores} from '../../factories/createTestStores';
import {createBlessing} from '../../factories/prayerRecords';
import {readFixture} from '../../readFixture';
import {readLiveRecords} from '../../readLiveRecords';
import {
  exportFile,
  exportRecords,
  importFile,
  openVersion1Stores,
  planFile,
  readContentByKey,
  readZipText,
} from './backupSteps';

const VERSION_1_BACKUP = readFixture('version1/backup.zip');
const LATER = '2026-06-01T12:00:00.000Z';

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-08T09:00:00')});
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
