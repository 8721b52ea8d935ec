import {createTaskQueue} from '../storage/createTaskQueue';

// Stored beside the records, so that a device backup holds both or neither.
const SYNC_STATE_KEY = 'meta:syncState';

const INITIAL_VALUES = {
  isEnabled: true,
  // The account that this installation last synced with.
  accountId: null,
  lastSyncAt: null,
  // Never decreases, so that a file name is not reused after the cloud is emptied.
  revision: 0,
  // Files up to this revision lack the changes that went to another account.
  revisionAtAccountChange: 0,
  mergedFileNames: [],
  // Set by an erase, until the other installations' files are deleted.
  shouldDeleteMergedFiles: false,
};

/** A phone restored from a backup is a new installation, and keeps only `isEnabled`. */
function getInitialValues(storedValues, installationId) {
  if (storedValues?.installationId === installationId) {
    return {...INITIAL_VALUES, ...storedValues};
  }
  const {isEnabled} = storedValues ?? INITIAL_VALUES;
  return {...INITIAL_VALUES, installationId, isEnabled};
}

/** What the sync engine remembers between launches. */
export async function openSyncState(storage, installationId) {
  const storedValues = JSON.parse(await storage.getItem(SYNC_STATE_KEY));
  const enqueueTask = createTaskQueue();
  let values = getInitialValues(storedValues, installationId);

  function saveValues(changedValues) {
    return enqueueTask(async () => {
      const nextValues = {...values, ...changedValues};
      await storage.setItem(SYNC_STATE_KEY, JSON.stringify(nextValues));
      values = nextValues;
    });
  }

  return {getValues: () => values, saveValues};
}

/** Stops a running sync between two files after the user switches sync off. */
export function assertSyncEnabled(syncState) {
  if (!syncState.getValues().isEnabled) {
    throw new Error('isEnabled became false during the sync');
  }
}
