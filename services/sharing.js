import RNFS from 'react-native-fs';
import Share from 'react-native-share';

const SHARE_DIRECTORY = `${RNFS.CachesDirectoryPath}/share`;

async function openShareSheet(options) {
  try {
    const {success} = await Share.open({...options, failOnCancel: false});
    return success ? 'shared' : 'cancelled';
  } catch (error) {
    // Save to Files on iOS rejects on cancel, whatever failOnCancel is.
    if (error.code === 'CANCELLED') {
      return 'cancelled';
    }
    throw error;
  }
}

async function removeSharedFiles() {
  if (await RNFS.exists(SHARE_DIRECTORY)) {
    await RNFS.unlink(SHARE_DIRECTORY);
  }
}

// On Android the library serves only the internal cache. The receiving app can
// read the copy after the sheet closes, so it is kept until the next share.
async function copyToCache(uri, fileName) {
  await removeSharedFiles();
  await RNFS.mkdir(SHARE_DIRECTORY);
  await RNFS.copyFile(uri, `${SHARE_DIRECTORY}/${fileName}`);
  return encodeURI(`file://${SHARE_DIRECTORY}/${fileName}`);
}

async function shareFile({uri, fileName, mimeType}) {
  return openShareSheet({
    url: await copyToCache(uri, fileName),
    type: mimeType,
  });
}

function shareText(text) {
  return openShareSheet({message: text});
}

/** Opens the system share sheet. Each share resolves to `shared` or `cancelled`. */
export function createSharing() {
  return {removeSharedFiles, shareFile, shareText};
}
