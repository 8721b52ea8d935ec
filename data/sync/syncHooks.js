import {useStore} from 'zustand';

import {getSyncStatus, isCloudOutOfSync} from '../../logic/sync/syncStatus';
import {useStores} from '../AppContext';

export function useSyncStatus() {
  return useStore(useStores().syncStore, getSyncStatus);
}

export function useIsCloudOutOfSync() {
  return useStore(useStores().syncStore, isCloudOutOfSync);
}

/** `name` is a key of the sync store's state. */
export function useSyncValue(name) {
  return useStore(useStores().syncStore, state => state[name]);
}
