import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
} from 'react-native-cloud-storage';

import {createFileCloudSync} from './createFileCloudSync';
import {convertDriveError} from './driveErrors';
import {
  connectAccount,
  disconnectAccount,
  getAccount,
  sendAuthorized,
} from './googleAccount';

// The library's default of 3 s is too short for a bucket on a mobile network.
const REQUEST_TIMEOUT_MS = 30000;

function createDrive(accessToken) {
  return new CloudStorage(CloudStorageProvider.GoogleDrive, {
    accessToken,
    timeout: REQUEST_TIMEOUT_MS,
  });
}

/** Resolves to null if another device deleted the file after the listing. */
async function callDrive(operation) {
  try {
    return await sendAuthorized(accessToken =>
      operation(createDrive(accessToken)),
    );
  } catch (error) {
    if (error.code === CloudStorageErrorCode.FILE_NOT_FOUND) {
      return null;
    }
    throw convertDriveError(error);
  }
}

async function getStatus() {
  try {
    return {account: await getAccount()};
  } catch (error) {
    throw convertDriveError(error);
  }
}

/** CloudSync over Google Drive's app data, which has no change notifications. */
export function createCloudSync() {
  return {
    ...createFileCloudSync({
      listFiles: () => callDrive(drive => drive.readdir('/')),
      readFile: fileName => callDrive(drive => drive.readFile(fileName)),
      writeFile: (fileName, content) =>
        callDrive(drive => drive.writeFile(fileName, content)),
      deleteFile: fileName => callDrive(drive => drive.unlink(fileName)),
    }),
    provider: 'googleDrive',
    getStatus,
    connectAccount,
    disconnectAccount,
  };
}
