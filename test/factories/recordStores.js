import {serializeRecords} from '../../data/storage/serializeRecords';
import {createRecordStore} from '../../data/stores/recordStore';
import {createFakeStorage} from '../fakes/createFakeStorage';
import {BLESSING} from './syncRecords';

export const DISK_ERROR = new Error('disk I/O error');

export function openStore(storage) {
  return createRecordStore({storage, installationId: 'phone'});
}

/** The storage holds BLESSING, and the raw `extraValues` by key. */
export async function createStoreWithBlessing(extraValues) {
  const storage = createFakeStorage({
    ...serializeRecords([BLESSING]),
    ...extraValues,
  });
  return {storage, store: await openStore(storage)};
}
