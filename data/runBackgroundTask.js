import {refreshReminder} from './reminders/refreshReminder';
import {getStores} from './stores/createStores';
import {updateWidgets} from './widgets/updateWidgets';

/** Android runs this at midnight, after a failed fetch or a clock change, and twice a day. */
export async function runBackgroundTask({services, getTheme}) {
  const stores = await getStores(services);
  // Neither waits for the other, and the next task repeats one that fails.
  await Promise.allSettled([
    refreshReminder(stores, services.reminders),
    updateWidgets({services, stores, getTheme}),
  ]);
  // Last, because it can outlast the task. An interrupted sync resumes later.
  await stores.syncStore.syncNow();
}
