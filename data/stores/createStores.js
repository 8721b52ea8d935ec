import {createSyncStore} from '../sync/syncStore';
import {createClockStore} from './clockStore';
import {createDeviceStore} from './deviceStore';
import {createRecordStore} from './recordStore';
import {loadSettings} from './settings';

const storesByServices = new WeakMap();

async function openRecordStore({installation, storage}) {
  const recordStore = await createRecordStore({
    storage: storage.records,
    installationId: await installation.getInstallationId(),
  });
  await loadSettings(recordStore);
  return recordStore;
}

export async function createStores(services) {
  const [recordStore, deviceStore] = await Promise.all([
    openRecordStore(services),
    createDeviceStore(services.storage.deviceState),
  ]);
  const syncStore = createSyncStore({
    cloudSync: services.cloudSync,
    recordStore,
    storage: services.storage.records,
  });
  const clockStore = createClockStore(services.systemSettings);
  return {recordStore, deviceStore, syncStore, clockStore};
}

/**
 * Resolves to the one set of stores of `services`. A headless task can share
 * the open app's runtime, and must then share its cache and write queue.
 */
export function getStores(services) {
  if (!storesByServices.has(services)) {
    const storesPromise = createStores(services).catch(error => {
      storesByServices.delete(services);
      throw error;
    });
    storesByServices.set(services, storesPromise);
  }
  return storesByServices.get(services);
}
