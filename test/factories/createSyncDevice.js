import {
  createFakeCloudAccount,
  createFakeCloudSync,
} from '../../dev/fakes/createFakeCloudSync';
import {isLiveRecord} from '../../logic/records/recordFields';
import {getSyncStatus} from '../../logic/sync/syncStatus';
import {createTestStorage} from './createTestStorage';
import {createTestStores} from './createTestStores';

/** Returns the real stores of one device on the fake cloud, with shorthands for tests. */
export async function createSyncDevice({
  installationId = 'phone',
  records,
  storage = createTestStorage({records}),
  account = createFakeCloudAccount(),
} = {}) {
  const cloudSync = createFakeCloudSync({account});
  const stores = await createTestStores({installationId, storage, cloudSync});
  const {recordStore, syncStore} = stores;

  return {
    ...stores,
    account,
    cloudSync,
    storage,
    syncNow: syncStore.syncNow,
    getStatus: () => getSyncStatus(syncStore.getState()),
    writeEdits: (...edits) => recordStore.writeRecords(edits),
    getRequests: operation =>
      cloudSync.requests.filter(request => request.operation === operation),
    clearRequests: () => cloudSync.requests.splice(0),
    async readLiveRecords(type) {
      const allRecords = await recordStore.readAllRecords();
      return allRecords.filter(
        record => record.type === type && isLiveRecord(record),
      );
    },
  };
}

/** Gives each device the others' changes, and what merging them produced. */
export async function syncDevices(...devices) {
  for (const device of [...devices, ...devices, ...devices]) {
    await device.syncNow();
  }
}

/** Returns a phone and a tablet on one account that have both synced `records`. */
export async function createSyncedDevices(records) {
  const phone = await createSyncDevice({records});
  const {account} = phone;
  const tablet = await createSyncDevice({installationId: 'tablet', account});
  await syncDevices(phone, tablet);
  phone.clearRequests();
  tablet.clearRequests();
  return {phone, tablet, account};
}

export function getCloudText(account) {
  return Array.from(account.files.values()).join('');
}
