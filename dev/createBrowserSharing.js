import {downloadFile} from './downloadFile';

async function shareFile({uri, fileName}) {
  downloadFile(uri, fileName);
  return 'shared';
}

function shareText(text) {
  const uri = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  return shareFile({uri, fileName: 'Lamplit.txt'});
}

/** The preview's `sharing` service: whatever is shared is downloaded. */
export function createBrowserSharing() {
  return {removeSharedFiles: async () => {}, shareFile, shareText};
}
