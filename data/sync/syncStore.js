import {createStore} from 'zustand/vanilla';

import {CloudSyncError} from '../../logic/sync/CloudSyncError';
import {shouldRetry} from '../../logic/sync/syncStatus';
import {createTaskQueue} from '../storage/createTaskQueue';
import {openSyncState} from './openSyncState';
import {runSync} from './runSync';

const INITIAL_STATUS = {
  isEnabled: true,
  isConnected: true,
  isSyncing: false,
  hasWaitingChanges: false,
  outcome: null,
  syncCount: 0,
  retryCount: 0,
  account: null,
  lastSyncAt: null,
  skippedFiles: [],
};

/** Runs one sync at a time. `storage` is the AsyncStorage instance for records. */
export function createSyncStore({cloudSync, recordStore, storage}) {
  const statusStore = createStore(() => INITIAL_STATUS);
  const {getState, setState, subscribe} = statusStore;
  const enqueueTask = createTaskQueue();
  let syncStatePromise = null;
  let queuedSync = null;

  recordStore.subscribe((state, previousState) => {
    if (state.writeCount > previousState.writeCount) {
      setState({hasWaitingChanges: true});
    }
  });

  function getSyncState() {
    syncStatePromise ??= openSyncState(
      storage,
      recordStore.installationId,
    ).catch(error => {
      syncStatePromise = null;
      throw error;
    });
    return syncStatePromise;
  }

  async function getSyncOutcome() {
    try {
      const syncState = await getSyncState();
      const {isEnabled, lastSyncAt} = syncState.getValues();
      setState({isEnabled, lastSyncAt});
      return isEnabled
        ? await runSync({cloudSync, recordStore, syncState}, statusStore)
        : null;
    } catch (error) {
      return error instanceof CloudSyncError ? error.code : 'failed';
    }
  }

  /** Never rejects: the outcome is in the state. Calls during a sync share the next one. */
  function syncNow() {
    queuedSync ??= enqueueTask(async () => {
      queuedSync = null;
      const outcome = await getSyncOutcome();
      setState(({syncCount, retryCount}) => ({
        outcome,
        isSyncing: false,
        syncCount: syncCount + 1,
        retryCount: shouldRetry(outcome) ? retryCount + 1 : 0,
      }));
    });
    return queuedSync;
  }

  /** A sync that the user asks for also downloads the skipped files again. */
  function retrySync() {
    setState({skippedFiles: [], retryCount: 0});
    return syncNow();
  }

  async function setSyncEnabled(isEnabled) {
    const syncState = await getSyncState();
    await syncState.saveValues({isEnabled});
    setState({isEnabled, outcome: null});
    syncNow();
  }

  /** Accepts the account that the last sync reported as changed. */
  async function acceptAccount() {
    const syncState = await getSyncState();
    await syncState.saveValues({
      accountId: getState().account.id,
      revisionAtAccountChange: syncState.getValues().revision,
      mergedFileNames: [],
      lastSyncAt: null,
    });
    await syncNow();
  }

  async function connectAccount() {
    await enqueueTask(() => cloudSync.connectAccount());
    await syncNow();
  }

  async function disconnectAccount() {
    await cloudSync.disconnectAccount();
    await syncNow();
  }

  /** Runs `eraseRecords` between a sync that pulls what to erase and one that uploads the erase. */
  async function runErase(eraseRecords) {
    await syncNow();
    await enqueueTask(async () => {
      const syncState = await getSyncState();
      await syncState.saveValues({shouldDeleteMergedFiles: true});
      await eraseRecords();
    });
    await syncNow();
  }

  return {
    getState,
    subscribe,
    syncNow,
    retrySync,
    setSyncEnabled,
    setConnected: isConnected => setState({isConnected}),
    acceptAccount,
    connectAccount,
    disconnectAccount,
    runErase,
  };
}
