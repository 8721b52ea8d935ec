import {useEffect, useMemo} from 'react';

import {useServices, useStores} from '../AppContext';
import {useAppStateChange} from '../useAppStateChange';
import {createWidgetUpdater} from './createWidgetUpdater';
import {subscribeToWidgetRecords} from './subscribeToWidgetRecords';

/** Keeps the widgets current while the app runs. `getTheme` comes from styles/. */
export function useWidgetUpdates(getTheme) {
  const services = useServices();
  const stores = useStores();
  const updater = useMemo(
    () => createWidgetUpdater({services, stores, getTheme}),
    [services, stores, getTheme],
  );

  useAppStateChange('active', updater.requestUpdate);
  useAppStateChange('background', updater.flushUpdate);

  useEffect(
    () => subscribeToWidgetRecords(stores.recordStore, updater.requestUpdate),
    [stores, updater],
  );

  useEffect(() => {
    services.backgroundTasks.startPeriodicTask();
    updater.requestUpdate();
    return updater.cancelUpdate;
  }, [services, updater]);
}
