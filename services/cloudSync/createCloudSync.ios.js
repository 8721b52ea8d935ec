import {TurboModuleRegistry} from 'react-native';
import {
  CloudKVStorage,
  CloudStorage,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';

import {CloudSyncError} from '../../logic/sync/CloudSyncError';
import {createFileCloudSync} from './createFileCloudSync';

const DIRECTORY_NAME = 'sync';
const CALL_TIMEOUT_MS = 30000;

// A file that is not downloaded is listed as `.name.icloud`.
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

function getCloudDiscovery() {
  return TurboModuleRegistry.getEnforcing('CloudDiscovery');
}

function getFilePath(fileName) {
  return `${DIRECTORY_NAME}/${fileName}`;
}

/** iCloud calls can hang after a change of account. */
function applyTimeout(promise) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`iCloud call exceeded ${CALL_TIMEOUT_MS} ms`)),
      CALL_TIMEOUT_MS,
    );
  });
  return Promise.race([promise, timeout]).finally(() =>
    clearTimeout(timeoutId),
  );
}

async function discoverFiles() {
  try {
    return await applyTimeout(
      getCloudDiscovery().downloadFiles(DIRECTORY_NAME),
    );
  } catch (error) {
    throw error.code === 'ERR_ICLOUD_UNAVAILABLE'
      ? new CloudSyncError('signedOut', error)
      : error;
  }
}

/** Discovery finds other devices' files, but can lag behind a local write. */
async function listFiles() {
  const discoveredNames = await discoverFiles();
  await applyTimeout(CloudStorage.mkdir(DIRECTORY_NAME));
  const entryNames = await applyTimeout(CloudStorage.readdir(DIRECTORY_NAME));
  const localNames = entryNames.map(name =>
    name.replace(PLACEHOLDER_PATTERN, '$1'),
  );
  return Array.from(new Set([...discoveredNames, ...localNames]));
}

async function readFile(fileName) {
  try {
    return await applyTimeout(CloudStorage.readFile(getFilePath(fileName)));
  } catch (error) {
    if (error.code === CloudStorageErrorCode.FILE_NOT_FOUND) {
      return null;
    }
    // The bytes are not UTF-8. Empty content is reported as a corrupt file.
    if (error.code === CloudStorageErrorCode.READ_ERROR) {
      return '';
    }
    throw error;
  }
}

function writeFile(fileName, content) {
  return applyTimeout(CloudStorage.writeFile(getFilePath(fileName), content));
}

/** The library rejects with the same code whether or not the file exists. */
async function deleteFile(fileName) {
  const filePath = getFilePath(fileName);
  try {
    await applyTimeout(CloudStorage.unlink(filePath));
  } catch (error) {
    if (await applyTimeout(CloudStorage.exists(filePath))) {
      throw error;
    }
  }
}

async function getStatus() {
  const cloudDiscovery = getCloudDiscovery();
  const accountId = await applyTimeout(cloudDiscovery.getAccountId());
  if (!accountId) {
    return {account: null};
  }
  const isFull = await applyTimeout(
    cloudDiscovery.isQuotaExceeded(DIRECTORY_NAME),
  );
  return {account: {id: accountId, name: null}, isFull};
}

function announceRevision({installationId, revision}) {
  return applyTimeout(
    CloudKVStorage.setItem(`revision-${installationId}`, String(revision)),
  );
}

function subscribeToChanges(listener) {
  CloudKVStorage.subscribeToExternalChanges(listener);
  return () => CloudKVStorage.unsubscribeFromExternalChanges(listener);
}

/** CloudSync over iCloud documents. The account is managed in the system's settings. */
export function createCloudSync() {
  return {
    ...createFileCloudSync({listFiles, readFile, writeFile, deleteFile}),
    provider: 'iCloud',
    getStatus,
    announceRevision,
    subscribeToChanges,
  };
}
