import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {splitIntoBatches} from '../data/storage/batches';
import {FORMAT_VERSION} from '../data/storage/migrateStorage';
import {serializeRecords} from '../data/storage/serializeRecords';
import {serializeDeviceValues} from '../data/stores/deviceStore';
import {getLocalDate} from '../logic/dates/localDates';
import {parseRecordKey} from '../logic/records/recordKeys';
import {createFakeStorage} from '../test/fakes/createFakeStorage';
import {createSampleRecords} from './sampleData/createSampleRecords';
import {SAMPLE_YEAR_COUNTS} from './sampleSizes';

const SEEDED_KEY = 'preview:isSeeded';

async function seedStorage(storage, sample, seed) {
  const yearCount = SAMPLE_YEAR_COUNTS[sample];
  const localDate = getLocalDate(Date.now());
  const records = yearCount
    ? createSampleRecords({yearCount, localDate, seed})
    : [];
  for (const batch of splitIntoBatches(records)) {
    await storage.records.setMany(serializeRecords(batch));
  }
  await storage.deviceState.setMany({
    ...serializeDeviceValues({isOnboarded: true}),
    [SEEDED_KEY]: 'true',
  });
}

/** A read that includes a record of one of `types` returns `getResult()`. */
function overrideReads(recordStorage, types, getResult) {
  const getMany = recordStorage.getMany.bind(recordStorage);
  recordStorage.getMany = keys =>
    keys.some(key => types.includes(parseRecordKey(key).type))
      ? getResult()
      : getMany(keys);
}

/** Each sample has its own databases, which are filled once and then kept. */
export async function openPreviewStorage({
  sample,
  seed = '1',
  storage: storageKind,
  records: recordsState,
  loadingTypes,
  failingTypes,
}) {
  const createInstance =
    storageKind === 'memory' ? () => createFakeStorage() : createAsyncStorage;
  const prefix = sample ? `${sample}-${seed}-` : '';
  const storage = {
    records: createInstance(`${prefix}records`),
    cache: createInstance(`${prefix}cache`),
    deviceState: createInstance(`${prefix}deviceState`),
  };
  if (sample && !(await storage.deviceState.getItem(SEEDED_KEY))) {
    await seedStorage(storage, sample, Number(seed));
  }
  if (recordsState === 'loading') {
    // Every list starts by listing the keys; Today's verse does not.
    storage.records.getAllKeys = () => new Promise(() => {});
  }
  if (loadingTypes) {
    overrideReads(
      storage.records,
      loadingTypes.split(','),
      () => new Promise(() => {}),
    );
  }
  if (failingTypes) {
    overrideReads(storage.records, failingTypes.split(','), () =>
      Promise.reject(new Error(`Cannot read failingTypes ${failingTypes}`)),
    );
  }
  if (recordsState === 'saving') {
    storage.records.setMany = () => new Promise(() => {});
  }
  if (recordsState === 'newer') {
    // The format version is the first value that a launch reads.
    storage.records.getItem = async () => String(FORMAT_VERSION + 1);
  }
  if (recordsState === 'unreadable') {
    storage.records.getItem = key =>
      Promise.reject(new Error(`Cannot read key ${key}`));
  }
  return storage;
}
