import RNFS from 'react-native-fs';
import Share from 'react-native-share';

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

// On Android the library serves only the internal cache. The receiving app can
// read the copy after the sheet closes, so it is kept until the next share.
async function copyToCache(uri, fileName) {
  const directory = `${RNFS.CachesDirectoryPath}/share`;
  if (await RNFS.exists(directory)) {
    await RNFS.unlink(directory);
  }
  await RNFS.mkdir(directory);
  await RNFS.copyFile(uri, `${directory}/${fileName}`);
  return encodeURI(`file://${directory}/${fileName}`);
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

/** Opens the system share sheet. Each operation resolves to `shared` or `cancelled`. */
export function createSharing() {
  return {shareFile, shareText};
}
