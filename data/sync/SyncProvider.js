import {useEffect} from 'react';

import {useServices, useStores} from '../AppContext';
import {useAppStateChange} from '../useAppStateChange';
import {startSyncTriggers} from './startSyncTriggers';
import {useTombstonePurge} from './useTombstonePurge';

export default function SyncProvider({children}) {
  const {cloudSync, network} = useServices();
  const {syncStore, recordStore} = useStores();

  useEffect(
    () => startSyncTriggers({syncStore, recordStore, cloudSync, network}),
    [syncStore, recordStore, cloudSync, network],
  );
  useAppStateChange('active', syncStore.syncNow);
  useAppStateChange('background', syncStore.syncNow);
  useTombstonePurge();

  return children;
}
