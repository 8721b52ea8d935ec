import {exportBackup} from '../../../data/backup/exportBackup';
import {applyImport, planImport} from '../../../data/backup/planImport';
import {readPickedFile} from '../../../data/backup/readPickedFile';
import {
  createFakeFiles,
  createPickedFile,
} from '../../../dev/fakes/createFakeFiles';
import {
  getRecordFields,
  isLiveRecord,
} from '../../../logic/records/recordFields';
import {getRecordKey} from '../../../logic/records/recordKeys';
import {createBibleSources} from '../../../services/bibleSources/createBibleSources';
import {createVersion1Storage} from '../../factories/createVersion1Storage';
import {createFakeStorage} from '../../fakes/createFakeStorage';
import {createTestStores} from '../../factories/createTestStores';
import {readLiveRecords} from '../../readLiveRecords';

function ignoreProgress() {}

export function openVersion1Stores() {
  return createTestStores({storage: createVersion1Storage()});
}

export async function exportFile(stores) {
  const files = createFakeFiles();
  await exportBackup(stores, {files, onProgress: ignoreProgress});
  return files.savedFiles[0];
}

export async function exportRecords(records) {
  return exportFile(await createTestStores({records}));
}

export async function readZipText(file, path) {
  return Buffer.from(
    await createPickedFile(file).readZipEntry(path),
  ).toString();
}

export function readFile(file) {
  return readPickedFile(createPickedFile(file));
}

export async function planFile(
  stores,
  file,
  bibleSources = createBibleSources({csbFeedUrl: ''}),
) {
  const [defaultSource] = bibleSources;
  return planImport(stores, await readFile(file), {
    bible: {bibleSources, defaultSource, cache: createFakeStorage()},
    onProgress: ignoreProgress,
  });
}

/** Imports `file` and resolves to the plan that was applied. */
export async function importFile(stores, file, options = {}) {
  const plan = await planFile(stores, file);
  await applyImport(stores, plan, options);
  return plan;
}

/** Returns what the user sees of the live `records`, by record key. */
function getContentByKey(records) {
  return Object.fromEntries(
    records
      .filter(isLiveRecord)
      .map(record => [
        getRecordKey(record),
        {createdAt: record.createdAt, ...getRecordFields(record)},
      ]),
  );
}

export async function readContentByKey({recordStore}) {
  return getContentByKey(await recordStore.readAllRecords());
}

export async function importIntoStores(file, {records, ...options} = {}) {
  const stores = await createTestStores({records});
  const plan = await importFile(stores, file, options);
  return {stores, plan, readRecords: type => readLiveRecords(stores, type)};
}
