import {splitIntoBatches} from '../storage/batches';
import {assertSyncEnabled} from './openSyncState';

// Each batch is one transaction, so taps and autosaves are served in between.
const RECORDS_PER_MERGE = 100;

export async function mergeInBatches(recordStore, records) {
  for (const batch of splitIntoBatches(records, RECORDS_PER_MERGE)) {
    await recordStore.mergePulledRecords(batch);
  }
}

/**
 * Merges the other installations' new files, apart from `skippedFiles`. Resolves
 * to the cloud's `files`, `hasPendingFiles` and the updated `skippedFiles`.
 */
export async function pullChanges(
  {cloudSync, recordStore, syncState},
  skippedFiles,
) {
  const mergedNames = new Set(syncState.getValues().mergedFileNames);
  const skipReasons = new Map(
    skippedFiles.map(file => [file.name, file.skipReason]),
  );

  const {files, hasPendingFiles} = await cloudSync.pullRecords({
    shouldDownload: ({name, installationId}) =>
      installationId !== recordStore.installationId &&
      !mergedNames.has(name) &&
      !skipReasons.has(name),
    async onDownload({name}, {records, skipReason}) {
      assertSyncEnabled(syncState);
      if (skipReason) {
        skipReasons.set(name, skipReason);
        return;
      }
      await mergeInBatches(recordStore, records);
      mergedNames.add(name);
      await syncState.saveValues({mergedFileNames: Array.from(mergedNames)});
    },
  });

  const fileNames = files.map(file => file.name);
  await syncState.saveValues({
    mergedFileNames: fileNames.filter(name => mergedNames.has(name)),
  });
  return {
    files,
    hasPendingFiles,
    skippedFiles: fileNames
      .filter(name => skipReasons.has(name))
      .map(name => ({name, skipReason: skipReasons.get(name)})),
  };
}
