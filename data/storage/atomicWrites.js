import {
  listKeysWithPrefix,
  MAX_KEYS_PER_BATCH,
  readEntries,
  removeKeys,
  splitIntoBatches,
} from './batches';

const STAGING_STATE_KEY = 'meta:stagingState';
const STAGED_PREFIX = 'staged:';

/** Idempotent: a staged key is removed only after its value is in place. */
async function applyStagedBatch(storage, entries) {
  await storage.setMany(Object.fromEntries(entries));
  await storage.removeMany(entries.map(([key]) => STAGED_PREFIX + key));
}

async function writeInStages(storage, entries, onProgress) {
  const batches = splitIntoBatches(entries);
  const stepCount = 2 * batches.length;

  await storage.setItem(STAGING_STATE_KEY, 'staging');
  for (const [index, batch] of batches.entries()) {
    const staged = batch.map(([key, value]) => [STAGED_PREFIX + key, value]);
    await storage.setMany(Object.fromEntries(staged));
    onProgress?.((index + 1) / stepCount);
  }

  await storage.setItem(STAGING_STATE_KEY, 'committed');
  for (const [index, batch] of batches.entries()) {
    await applyStagedBatch(storage, batch);
    onProgress?.((batches.length + index + 1) / stepCount);
  }
  await storage.removeItem(STAGING_STATE_KEY);
}

/**
 * Writes all of `valuesByKey` or none. A write that exceeds one transaction is
 * staged first, so after a rejection or a kill `recoverStagedWrite` must run
 * before any other write. `onProgress` receives a fraction from 0 to 1.
 */
export async function writeAtomically(storage, valuesByKey, onProgress) {
  const entries = Object.entries(valuesByKey);
  if (entries.length > MAX_KEYS_PER_BATCH) {
    await writeInStages(storage, entries, onProgress);
  } else {
    await storage.setMany(valuesByKey);
    onProgress?.(1);
  }
}

/**
 * Completes an interrupted write that was committed and discards one that was
 * not. Resolves to true if it completed one.
 */
export async function recoverStagedWrite(storage) {
  const stagingState = await storage.getItem(STAGING_STATE_KEY);
  if (stagingState === null) {
    return false;
  }

  const isCommitted = stagingState === 'committed';
  const stagedKeys = await listKeysWithPrefix(storage, STAGED_PREFIX);
  if (isCommitted) {
    for (const keys of splitIntoBatches(stagedKeys)) {
      const staged = await readEntries(storage, keys);
      await applyStagedBatch(
        storage,
        staged.map(([key, value]) => [key.slice(STAGED_PREFIX.length), value]),
      );
    }
  } else {
    await removeKeys(storage, stagedKeys);
  }
  await storage.removeItem(STAGING_STATE_KEY);
  return isCommitted;
}
