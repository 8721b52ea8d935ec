import {CloudSyncError} from '../../logic/sync/CloudSyncError';

// Google Play services' CommonStatusCodes.NETWORK_ERROR.
const SIGN_IN_NETWORK_ERROR_CODE = '7';

const CODES_BY_REASON = {
  insufficientPermissions: 'signedOut',
  storageQuotaExceeded: 'cloudFull',
};

/** The library wraps a failure only if it occurs while it looks up a file id. */
function unwrapError(error) {
  return error.code === 'ERR_UNKNOWN' ? error.details : error;
}

export function isTokenRejected(error) {
  return (
    error.code === 'ERR_AUTHENTICATION_FAILED' ||
    unwrapError(error).status === 401
  );
}

function getErrorCode(error) {
  const cause = unwrapError(error);
  if (isTokenRejected(error)) {
    return 'signedOut';
  }
  if (cause instanceof TypeError || cause.code === SIGN_IN_NETWORK_ERROR_CODE) {
    return 'offline';
  }
  return CODES_BY_REASON[cause.json?.error?.errors?.[0]?.reason] ?? 'failed';
}

export function convertDriveError(error) {
  return error instanceof CloudSyncError
    ? error
    : new CloudSyncError(getErrorCode(error), error);
}
