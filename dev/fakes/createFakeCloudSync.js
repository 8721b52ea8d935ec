import {CloudSyncError} from '../../logic/sync/CloudSyncError';
import {createFileCloudSync} from '../../services/cloudSync/createFileCloudSync';

/** One account's storage. Devices that are given the same account sync together. */
export function createFakeCloudAccount(name = 'ruth@example.com') {
  return {name, files: new Map(), listeners: new Set()};
}

/**
 * CloudSync in memory; signed out unless it is given an `account`. Each option
 * can be changed later through the result's `conditions`.
 */
export function createFakeCloudSync({provider = 'iCloud', ...options} = {}) {
  const conditions = {
    account: null,
    // The account that the user picks in connectAccount; null cancels.
    selectedAccount: null,
    delayMs: 0,
    // The code of the CloudSyncError that each request rejects with.
    errorCode: null,
    // As on iCloud, files can be listed before they can be read.
    areDownloadsPending: false,
    // Awaited with each request's operation and file name, before it takes effect.
    onRequest: null,
    ...options,
  };
  const requests = [];
  let changeListener = null;

  async function startRequest(operation, fileName) {
    requests.push({operation, fileName});
    await conditions.onRequest?.(operation, fileName);
    if (conditions.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, conditions.delayMs));
    }
    if (conditions.errorCode || !conditions.account) {
      throw new CloudSyncError(conditions.errorCode ?? 'signedOut');
    }
    return conditions.account.files;
  }

  const fileCloudSync = createFileCloudSync({
    async listFiles() {
      const files = await startRequest('list');
      return Array.from(files.keys());
    },
    async readFile(fileName) {
      const files = await startRequest('read', fileName);
      return conditions.areDownloadsPending
        ? null
        : (files.get(fileName) ?? null);
    },
    async writeFile(fileName, content) {
      const files = await startRequest('write', fileName);
      files.set(fileName, content);
    },
    async deleteFile(fileName) {
      const files = await startRequest('delete', fileName);
      files.delete(fileName);
    },
  });

  const iCloudOperations = {
    async announceRevision() {
      Array.from(conditions.account.listeners)
        .filter(listener => listener !== changeListener)
        .forEach(listener => listener());
    },
    subscribeToChanges(listener) {
      const listeners = conditions.account?.listeners;
      changeListener = listener;
      listeners?.add(listener);
      return () => listeners?.delete(listener);
    },
  };

  const driveOperations = {
    async connectAccount() {
      conditions.account = conditions.selectedAccount;
    },
    async disconnectAccount() {
      conditions.account = null;
    },
  };

  async function getStatus() {
    if (!conditions.account) {
      return {account: null};
    }
    const {name} = conditions.account;
    return {account: {id: name, name: provider === 'iCloud' ? null : name}};
  }

  return {
    ...fileCloudSync,
    ...(provider === 'iCloud' ? iCloudOperations : driveOperations),
    provider,
    getStatus,
    conditions,
    requests,
  };
}
