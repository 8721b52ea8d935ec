import {getRetryDelay} from '../../logic/sync/syncStatus';

// Longer than the journal's autosave interval, so typing does not upload each save.
const EDIT_DELAY_MS = 15000;
const MAX_EDIT_DELAY_MS = 120000;

/**
 * Syncs now, after edits, after a failure, when the connection returns and when
 * another device announces a change. Returns a function that stops all of it.
 */
export function startSyncTriggers({
  syncStore,
  recordStore,
  cloudSync,
  network,
}) {
  let timeoutId;
  let editDeadline = null;

  function cancelScheduledSync() {
    clearTimeout(timeoutId);
    editDeadline = null;
  }

  function scheduleSync(delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      editDeadline = null;
      syncStore.syncNow();
    }, delayMs);
  }

  function scheduleEditSync() {
    editDeadline ??= Date.now() + MAX_EDIT_DELAY_MS;
    scheduleSync(Math.min(EDIT_DELAY_MS, editDeadline - Date.now()));
  }

  // After any other outcome, a retry or the user starts the next sync.
  function handleRecordChange(state, previousState) {
    const isWrite = state.writeCount > previousState.writeCount;
    if (isWrite && syncStore.getState().outcome === 'upToDate') {
      scheduleEditSync();
    }
  }

  function handleSyncChange(state, previousState) {
    if (state.syncCount === previousState.syncCount) {
      return;
    }
    cancelScheduledSync();
    if (state.retryCount > 0) {
      scheduleSync(getRetryDelay(state.retryCount));
    } else if (state.outcome === 'upToDate' && state.hasWaitingChanges) {
      scheduleEditSync();
    }
  }

  function handleConnectionChange(isConnected) {
    const wasConnected = syncStore.getState().isConnected;
    syncStore.setConnected(isConnected);
    if (isConnected && !wasConnected) {
      syncStore.syncNow();
    }
  }

  const unsubscribeFunctions = [
    recordStore.subscribe(handleRecordChange),
    syncStore.subscribe(handleSyncChange),
    network.subscribeToConnection(handleConnectionChange),
    cloudSync.subscribeToChanges?.(syncStore.syncNow),
  ];
  syncStore.syncNow();

  return function stopSyncTriggers() {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe?.());
    cancelScheduledSync();
  };
}
