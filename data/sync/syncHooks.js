import {useStore} from 'zustand';

import {getSyncStatus} from '../../logic/sync/syncStatus';
import {useStores} from '../AppContext';

export function useSyncStatus() {
  return useStore(useStores().syncStore, getSyncStatus);
}

/** `name` is a key of the sync store's state. */
export function useSyncValue(name) {
  return useStore(useStores().syncStore, state => state[name]);
}
