import {pullChanges} from './pullChanges';
import {finishErase, pushChanges} from './pushChanges';

/**
 * Pulls and then pushes, and resolves to the outcome. `syncContext` is
 * `{cloudSync, recordStore, syncState}`; `statusStore` receives the progress.
 */
export async function runSync(syncContext, statusStore) {
  const {cloudSync, recordStore, syncState} = syncContext;
  const {account, isFull} = await cloudSync.getStatus();
  statusStore.setState({account});
  if (!account) {
    return 'signedOut';
  }
  if (syncState.getValues().accountId === null) {
    await syncState.saveValues({accountId: account.id});
  }
  if (syncState.getValues().accountId !== account.id) {
    return 'accountChanged';
  }
  // iCloud accepts writes offline, so its results do not show the connection.
  if (!statusStore.getState().isConnected) {
    return 'offline';
  }

  statusStore.setState({isSyncing: true});
  const {files, hasPendingFiles, skippedFiles} = await pullChanges(
    syncContext,
    statusStore.getState().skippedFiles,
  );
  statusStore.setState({skippedFiles});
  // A full iCloud would delete a bucket's previous revision and not take the new one.
  if (isFull) {
    return 'cloudFull';
  }

  const {writeCount} = recordStore.getState();
  await pushChanges(syncContext, files);
  statusStore.setState({
    hasWaitingChanges: recordStore.getState().writeCount > writeCount,
  });

  if (hasPendingFiles) {
    return 'downloading';
  }
  if (syncState.getValues().shouldDeleteMergedFiles) {
    await finishErase(syncContext, files, skippedFiles);
  }
  const lastSyncAt = new Date().toISOString();
  await syncState.saveValues({lastSyncAt});
  statusStore.setState({lastSyncAt});
  return 'upToDate';
}
