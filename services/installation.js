import RNFS from 'react-native-fs';

import {createRandomId} from '../logic/records/recordIds';

// A phone restored from a backup must get a new id, or two phones would write
// the same cloud files. Android's backup rules do not include this directory.
async function loadInstallationId() {
  const directoryPath = `${RNFS.DocumentDirectoryPath}/installation`;
  const filePath = `${directoryPath}/id`;
  const storedId = (await RNFS.exists(filePath))
    ? await RNFS.readFile(filePath)
    : '';
  if (storedId) {
    return storedId;
  }

  const installationId = createRandomId();
  await RNFS.mkdir(directoryPath, {NSURLIsExcludedFromBackupKey: true});
  await RNFS.writeFile(filePath, installationId);
  return installationId;
}

export function createInstallation() {
  let pendingLoad = null;

  return {
    /** Concurrent calls share one load, so a first launch creates one id. */
    getInstallationId() {
      pendingLoad ??= loadInstallationId().finally(() => {
        pendingLoad = null;
      });
      return pendingLoad;
    },
  };
}
