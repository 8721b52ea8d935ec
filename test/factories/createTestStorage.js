import {serializeRecords} from '../../data/storage/serializeRecords';
import {serializeDeviceValues} from '../../data/stores/deviceStore';
import {createFakeStorage} from '../fakes/createFakeStorage';

/** Returns the `storage` service, in memory, holding `records` and `deviceValues`. */
export function createTestStorage({records = [], deviceValues = {}} = {}) {
  return {
    records: createFakeStorage(serializeRecords(records)),
    cache: createFakeStorage(),
    deviceState: createFakeStorage(serializeDeviceValues(deviceValues)),
  };
}
