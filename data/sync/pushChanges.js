import {groupKeysByBucket} from '../../logic/sync/buckets';
import {isSuperseded} from '../../logic/sync/cloudFileNames';
import {CloudSyncError} from '../../logic/sync/CloudSyncError';
import {assertSyncEnabled} from './openSyncState';
import {mergeInBatches} from './pullChanges';

/**
 * The file that an upload replaces may hold the only good copy of a record that
 * is unreadable here, so such a bucket is first merged back from the cloud.
 */
async function readBucket({cloudSync, recordStore}, bucket, recordKeys) {
  const records = await recordStore.readRecords(recordKeys);
  if (records.length === recordKeys.length) {
    return records;
  }
  const {hasPendingFiles} = await cloudSync.pullRecords({
    shouldDownload: file => file.bucket === bucket,
    onDownload: (file, content) =>
      mergeInBatches(recordStore, content.records ?? []),
  });
  if (hasPendingFiles) {
    throw new CloudSyncError('downloading');
  }
  return recordStore.readRecords(recordKeys);
}

async function reserveRevision(syncState, ownFiles) {
  const usedRevisions = ownFiles.map(file => file.revision);
  const revision =
    Math.max(syncState.getValues().revision, ...usedRevisions) + 1;
  await syncState.saveValues({revision});
  return revision;
}

/** Returns the buckets that have changes, or have records and no current cloud file. */
async function planUploads({recordStore, syncState}, ownFiles) {
  const outboxKeysByBucket = groupKeysByBucket(
    await recordStore.listOutboxKeys(),
  );
  const {revisionAtAccountChange} = syncState.getValues();
  const uploadedBuckets = new Set(
    ownFiles
      .filter(file => file.revision > revisionAtAccountChange)
      .map(file => file.bucket),
  );
  return Array.from(await recordStore.listKeysByBucket())
    .filter(
      ([bucket]) =>
        outboxKeysByBucket.has(bucket) || !uploadedBuckets.has(bucket),
    )
    .map(([bucket, recordKeys]) => ({
      bucket,
      recordKeys,
      outboxKeys: outboxKeysByBucket.get(bucket) ?? [],
    }));
}

/** `files` is the cloud's listing from the pull that has just ended. */
export async function pushChanges(syncContext, files) {
  const {cloudSync, recordStore, syncState} = syncContext;
  const {installationId} = recordStore;
  const ownFiles = files.filter(file => file.installationId === installationId);
  const latestFiles = ownFiles.filter(file => !isSuperseded(file, ownFiles));
  await cloudSync.deleteFiles(
    ownFiles.filter(file => !latestFiles.includes(file)),
  );

  const uploads = await planUploads(syncContext, latestFiles);
  if (uploads.length === 0) {
    return;
  }
  const revision = await reserveRevision(syncState, latestFiles);
  for (const {bucket, recordKeys, outboxKeys} of uploads) {
    assertSyncEnabled(syncState);
    const markers = await recordStore.readOutboxMarkers(outboxKeys);
    const records = await readBucket(syncContext, bucket, recordKeys);
    await cloudSync.pushRecords(records, {installationId, bucket, revision});
    await recordStore.clearOutboxMarkers(markers);
    await cloudSync.deleteFiles(
      latestFiles.filter(file => file.bucket === bucket),
    );
  }
  await cloudSync.announceRevision?.({installationId, revision});
}

/**
 * Ends an erase: a retired phone's files would otherwise keep the erased text.
 * After a complete push, this installation's files hold all that it merged, and
 * no installation can merge a corrupt file.
 */
export async function finishErase({cloudSync, syncState}, files, skippedFiles) {
  const fileNames = new Set([
    ...syncState.getValues().mergedFileNames,
    ...skippedFiles
      .filter(file => file.skipReason === 'corrupt')
      .map(file => file.name),
  ]);
  const latestFiles = files.filter(file => fileNames.has(file.name));
  const earlierFiles = files.filter(file => isSuperseded(file, latestFiles));
  await cloudSync.deleteFiles([...earlierFiles, ...latestFiles]);
  await syncState.saveValues({shouldDeleteMergedFiles: false});
}
