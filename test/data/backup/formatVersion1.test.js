import {createTestStores} from '../../factories/createTestStores';
import {readFixture} from '../../readFixture';
import {importFile, openVersion1Stores, readContentByKey} from './backupSteps';

const VERSION_1_BACKUP = readFixture('version1/backup.zip');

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

  it.each([
    ['a schedule', {name: 'Hannah', weekdays: [4], isPaused: true}],
    [
      'the verse of a request',
      {passage: expect.objectContaining({reference: 'Philippians 4:6–7'})},
    ],
  ])('imports %s', async (_, expectedFields) => {
    const stores = await createTestStores();

    await importFile(stores, VERSION_1_BACKUP);

    expect(await stores.recordStore.readAllRecords()).toContainEqual(
      expect.objectContaining(expectedFields),
    );
  });
});
