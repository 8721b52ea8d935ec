import {downloadFile} from './downloadFile';
import {createPickedFile, createZipBytes} from './fakes/createFakeFiles';

function openFileChooser() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function pickFile() {
  const file = await openFileChooser();
  if (!file) {
    return null;
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  return createPickedFile({fileName: file.name, bytes});
}

async function saveZipFile({fileName, entries, onProgress}) {
  const blob = new Blob([createZipBytes(entries)], {type: 'application/zip'});
  const url = URL.createObjectURL(blob);
  downloadFile(url, fileName);
  URL.revokeObjectURL(url);
  onProgress(1);
  return true;
}

/** The preview's `files` service: the browser's file chooser and downloads. */
export function createBrowserFiles() {
  return {pickFile, saveZipFile, async removeTemporaryFiles() {}};
}
