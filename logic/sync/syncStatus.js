const RETRIED_OUTCOMES = ['cloudFull', 'downloading', 'failed', 'offline'];
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60 * 1000;

export function shouldRetry(outcome) {
  return RETRIED_OUTCOMES.includes(outcome);
}

/** `retryCount` is 1 for the first retry. */
export function getRetryDelay(retryCount) {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (retryCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

/**
 * Returns `off`, `checking`, `syncing`, `waiting`, or the last outcome: `upToDate`,
 * `downloading`, `signedOut`, `accountChanged`, `offline`, `cloudFull` or `failed`.
 */
export function getSyncStatus({
  isEnabled,
  isSyncing,
  outcome,
  hasWaitingChanges,
}) {
  if (!isEnabled) {
    return 'off';
  }
  if (isSyncing) {
    return 'syncing';
  }
  if (outcome === 'upToDate' && hasWaitingChanges) {
    return 'waiting';
  }
  return outcome ?? 'checking';
}

/** Returns true if this installation has a cloud account that its last sync did not update. */
export function isCloudOutOfSync({isEnabled, outcome, account, lastSyncAt}) {
  const hasCloudAccount = Boolean(account ?? lastSyncAt);
  const hasFailed = outcome !== null && outcome !== 'upToDate';
  return hasCloudAccount && (!isEnabled || hasFailed);
}
