import {createTestStores} from '../../factories/createTestStores';
import {createVersion1Storage} from '../../factories/createVersion1Storage';
import {readFixture} from '../../readFixture';
import {importFile, readContentByKey} from './backupSteps';

const VERSION_1_BACKUP = readFixture('version1/backup.zip');

function openVersion1Stores() {
  return createTestStores({storage: createVersion1Storage()});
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
