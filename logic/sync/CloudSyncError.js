/** `code` is `signedOut`, `offline`, `downloading`, `cloudFull` or `failed`. */
export class CloudSyncError extends Error {
  name = 'CloudSyncError';

  constructor(code, cause) {
    super(`Cloud request ended with code ${code}`, {cause});
    this.code = code;
  }
}
