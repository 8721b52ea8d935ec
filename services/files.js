import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import {listContents, unzip, zip} from 'react-native-zip-archive';

// The picker percent-encodes its URIs, so the copy gets a name that needs none.
const LOCAL_COPY_NAME = 'lamplit-import';
const EXPORT_DIRECTORY_NAME = 'export';
// iOS reports a file that it cannot open as a zip with ERR_FILE_NOT_FOUND.
const INVALID_ZIP_CODES = [
  'ERR_CORRUPT_ARCHIVE',
  'ERR_UNZIP',
  'ERR_FILE_NOT_FOUND',
];

function ignoreCancellation(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
}

function ignoreInvalidZip(error) {
  if (!INVALID_ZIP_CODES.includes(error.code)) {
    throw error;
  }
  return null;
}

async function readFileBytes(path) {
  return fromBase64(await RNFS.readFile(path, 'base64'));
}

// The UTF-8 encoder of react-native-fs throws on an unpaired surrogate.
function writeTextFile(path, text) {
  return RNFS.writeFile(path, toBase64(utf8fromStringLoose(text)), 'base64');
}

async function removeDirectory(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

async function findOnlyFile(directory) {
  const [item] = await RNFS.readDir(directory);
  return item.isDirectory() ? findOnlyFile(item.path) : item.path;
}

// The output path can differ from `entryPath`, as for a zip with backslashes.
async function extractEntry(zipPath, entryPath, outputDirectory) {
  await removeDirectory(outputDirectory);
  await unzip(zipPath, outputDirectory, {entries: [entryPath]});
  return readFileBytes(await findOnlyFile(outputDirectory));
}

async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: LOCAL_COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed for uri ${uri}: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
}

/**
 * Resolves to the chosen file, or to null if the user cancels. Its
 * `listZipEntries` resolves to null unless it is a readable zip, and `close`
 * deletes the temporary copy.
 */
async function pickFile() {
  // No type filter: providers report CSV and JSON under many MIME types.
  const [pickedFile] = await pick().catch(ignoreCancellation);
  if (!pickedFile) {
    return null;
  }
  const path = await copyToCache(pickedFile.uri);
  // keepLocalCopy creates a new directory for each copy.
  const directory = getParentDirectory(path);
  const {size} = await RNFS.stat(path);

  return {
    fileName: pickedFile.name ?? LOCAL_COPY_NAME,
    size,
    readBytes: () => readFileBytes(path),
    listZipEntries: () => listContents(path).catch(ignoreInvalidZip),
    readZipEntry: entryPath =>
      extractEntry(path, entryPath, `${directory}/entry`),
    close: () => removeDirectory(directory),
  };
}

async function writeEntries(directory, entries, onProgress) {
  const paths = entries.map(entry => `${directory}/${entry.path}`);
  for (const parentDirectory of new Set(paths.map(getParentDirectory))) {
    await RNFS.mkdir(parentDirectory);
  }
  for (const [index, entry] of entries.entries()) {
    await writeTextFile(paths[index], entry.text);
    onProgress((index + 1) / entries.length);
  }
}

/**
 * Zips `entries` (`[{path, text}]`) and opens the system's save dialog.
 * Resolves to false if the user cancels.
 */
async function saveZipFile({fileName, entries, onProgress}) {
  const directory = `${RNFS.CachesDirectoryPath}/${EXPORT_DIRECTORY_NAME}`;
  const zipPath = `${directory}/${fileName}`;
  // Android appends to a zip that an interrupted export left behind.
  await removeDirectory(directory);
  try {
    await writeEntries(`${directory}/entries`, entries, onProgress);
    await zip(`${directory}/entries`, zipPath);
    const [savedFile] = await saveDocuments({
      sourceUris: [encodeURI(`file://${zipPath}`)],
      fileName,
      mimeType: 'application/zip',
      copy: true,
    }).catch(ignoreCancellation);
    if (savedFile?.error) {
      throw new Error(`Saving fileName ${fileName} failed: ${savedFile.error}`);
    }
    return Boolean(savedFile);
  } finally {
    await removeDirectory(directory);
  }
}

/** Deletes what an export or import left in the cache when the app was killed. */
async function removeTemporaryFiles() {
  for (const {name, path} of await RNFS.readDir(RNFS.CachesDirectoryPath)) {
    const isTemporary =
      name === EXPORT_DIRECTORY_NAME ||
      (await RNFS.exists(`${path}/${LOCAL_COPY_NAME}`));
    if (isTemporary) {
      await RNFS.unlink(path);
    }
  }
}

export function createFiles() {
  return {pickFile, saveZipFile, removeTemporaryFiles};
}
