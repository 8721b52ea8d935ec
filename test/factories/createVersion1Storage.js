import {createFakeStorage} from '../fakes/createFakeStorage';
import storageDump from '../fixtures/version1/storage.json';

/** Returns the `storage` service as format version 1 left it, with every record type. */
export function createVersion1Storage() {
  return {
    records: createFakeStorage(storageDump.records),
    cache: createFakeStorage(),
    deviceState: createFakeStorage(storageDump.deviceState),
  };
}
