import {createBackupEntries} from '../../logic/backup/createBackupEntries';
import {DEFAULT_SETTINGS} from '../../logic/settings/defaultSettings';
import {getReminder} from '../reminders/refreshReminder';
import {getSetting} from '../stores/settings';

function getAllSettings(stores) {
  const syncedSettings = Object.keys(DEFAULT_SETTINGS).map(name => [
    name,
    getSetting(stores, name),
  ]);
  return {
    ...Object.fromEntries(syncedSettings),
    ...getReminder(stores),
    lastSyncAt: stores.syncStore.getState().lastSyncAt,
  };
}

/** Resolves to false if the user cancels the save dialog. */
export async function exportBackup(stores, {files, onProgress}) {
  const {localDate} = stores.clockStore.getState();
  const entries = createBackupEntries(
    await stores.recordStore.readAllRecords(),
    {
      exportedAt: new Date().toISOString(),
      localDate,
      settings: getAllSettings(stores),
      carouselState: stores.deviceStore.getValue('carouselState') ?? null,
    },
  );
  const fileName = `Lamplit-backup-${localDate}.zip`;
  return files.saveZipFile({fileName, entries, onProgress});
}
