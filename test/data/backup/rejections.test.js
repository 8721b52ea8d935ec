import fc from 'fast-check';

import {readPickedFile} from '../../../data/backup/readPickedFile';
import {createPickedFile} from '../../../dev/fakes/createFakeFiles';
import {describeImportError} from '../../../logic/importers/describeImportError';
import {ImportError} from '../../../logic/importers/ImportError';
import {
  createJsonFile,
  createTextFile,
  createZipFile,
} from '../../factories/createFile';
import {createTestStores} from '../../factories/createTestStores';
import {readFixture} from '../../readFixture';
import {importFile, planFile, readFile, readZipText} from './backupSteps';
import {
  createValueMutationArbitrary,
  createByteMutationArbitrary,
  createTruncationArbitrary,
} from './damagedFileArbitraries';

const BACKUP = readFixture('version1/backup.zip');
const OVERSIZE = 101 * 1024 * 1024;

async function createBackup(changeData) {
  const data = JSON.parse(await readZipText(BACKUP, 'data.json'));
  return createZipFile('backup.zip', {
    'data.json': JSON.stringify({...data, ...changeData(data)}),
  });
}

describe('a rejected file', () => {
  it.each([
    ['notZip', createTextFile('backup.zip', '<html>Sign in</html>')],
    ['empty', createTextFile('backup.zip', '')],
    ['damaged', {fileName: 'backup', bytes: BACKUP.bytes.slice(0, 3000)}],
    ['damaged', {...BACKUP, bytes: BACKUP.bytes.slice().fill(7, 2000, 2001)}],
    ['damaged', createTextFile('data.json', '{"schemaVersion": 1, "peo')],
    ['damaged', createJsonFile('data.json', {schemaVersion: 1, people: {}})],
    [
      'missingData',
      createZipFile('photos.zip', {'a.jpg': '', 'album.json': '{}'}),
    ],
    ['document', createZipFile('Verses.xlsx', {'xl/workbook.xml': ''})],
    ['document', createTextFile('Verses.rtf', '{\\rtf1 John 3:16}')],
    ['ankiPackage', createZipFile('Bible.apkg', {'collection.anki2': ''})],
    ['newerVersion', createJsonFile('data.json', {schemaVersion: 2})],
    ['unsupported', createJsonFile('contacts.json', [{name: 'Mom'}])],
    ['unsupported', createTextFile('photo.png', 'PNG\0\0')],
  ])('is named as %s (case %#)', async (code, file) => {
    await expect(readFile(file)).rejects.toMatchObject({code});
  });

  it.each([
    [{date: undefined}, 'Blessing 2 (“Rain”) has no “date”.'],
    [
      {date: '2027-02-30'},
      'Blessing 2 (“Rain”) has a “date” that isn’t valid.',
    ],
    [{text: 'Rain '.repeat(101)}, 'Rain…”) has a “text” that is too long.'],
  ])(
    'says which record is invalid, and why (case %#)',
    async (fields, expectedText) => {
      const file = await createBackup(({blessings: [first, second]}) => ({
        blessings: [first, {...second, text: 'Rain', ...fields}],
      }));

      const {message} = await readFile(file).catch(describeImportError);

      expect(message).toContain(expectedText);
    },
  );

  it.each([
    ['tooLarge', {path: 'data.json', size: OVERSIZE}],
    ['encrypted', {path: 'data.json', size: 1, isEncrypted: true}],
  ])('is named as %s before anything is extracted', async (code, entry) => {
    const pickedFile = {
      ...createPickedFile(BACKUP),
      listZipEntries: async () => [entry],
      readZipEntry: jest.fn(),
    };

    await expect(readPickedFile(pickedFile)).rejects.toMatchObject({code});
    expect(pickedFile.readZipEntry).not.toHaveBeenCalled();
  });

  it('has its temporary copy deleted', async () => {
    const pickedFile = {
      ...createPickedFile(createTextFile('a.csv', 'a')),
      size: OVERSIZE,
      close: jest.fn(),
    };

    await expect(readPickedFile(pickedFile)).rejects.toThrow('exceeds 100 MB');
    expect(pickedFile.close).toHaveBeenCalled();
  });
});

describe('a damaged file is imported whole or rejected with nothing written', () => {
  const FIXTURE_PATHS = [
    'version1/backup.zip',
    'imports/anki.txt',
    'imports/bible-memory.csv',
    'imports/day-one.json',
    'imports/prayermate.json',
    'imports/references.txt',
  ];

  /** Resolves to the changes that an import left undone, or a rejection made. */
  async function findPartialChanges(file) {
    const stores = await createTestStores();
    try {
      await importFile(stores, file);
      return (await planFile(stores, file)).changes;
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      return stores.recordStore.readAllRecords();
    }
  }

  function assertWholeOrRejected(fileArbitrary) {
    const property = fc.asyncProperty(fileArbitrary, async file => {
      expect(await findPartialChanges(file)).toEqual([]);
    });
    return fc.assert(property, {
      seed: 20270108,
      numRuns: Number(process.env.IMPORT_RUN_COUNT ?? 30),
    });
  }

  it.each(FIXTURE_PATHS)('when %s is truncated', path =>
    assertWholeOrRejected(createTruncationArbitrary(readFixture(path))),
  );

  it.each(FIXTURE_PATHS)('when bytes of %s are replaced', path =>
    assertWholeOrRejected(createByteMutationArbitrary(readFixture(path))),
  );

  it.each(['imports/day-one.json', 'imports/prayermate.json'])(
    'when a value of %s is replaced',
    path =>
      assertWholeOrRejected(
        createValueMutationArbitrary(
          Buffer.from(readFixture(path).bytes).toString(),
        ),
      ),
  );

  it('when a value of data.json is replaced', async () =>
    assertWholeOrRejected(
      createValueMutationArbitrary(await readZipText(BACKUP, 'data.json')),
    ));
});
