import {parseBackupFile} from '../../logic/backup/parseBackupFile';
import {ImportError} from '../../logic/importers/ImportError';
import {mergeImportResults} from '../../logic/importers/mergeImportResults';
import {parseImportFile} from '../../logic/importers/parseImportFile';
import {validateFileName} from '../../logic/importers/validateFileName';

const MAX_MEGABYTES = 100;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// macOS adds a binary `._<name>` file beside each file that it zips.
const JSON_ENTRY_PATH = /(^|[/\\])(?!\._)[^/\\]*\.json$/i;

function validateSize(byteCount) {
  if (byteCount > MAX_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ImportError(
      'tooLarge',
      `byteCount ${byteCount} exceeds ${MAX_MEGABYTES} MB`,
      {megabytes: MAX_MEGABYTES},
    );
  }
}

function parseFile(file) {
  return parseBackupFile(file) ?? {importResult: parseImportFile(file)};
}

/** Resolves to `{}` for a JSON file that belongs to no known app. */
async function parseZipEntry(pickedFile, {path, isEncrypted}) {
  if (isEncrypted) {
    throw new ImportError('encrypted', `Zip entry ${path} is encrypted`);
  }
  const bytes = await pickedFile.readZipEntry(path).catch(error => {
    throw new ImportError('damaged', `Zip entry ${path}: ${error.message}`);
  });
  try {
    return parseFile({fileName: path, bytes});
  } catch (error) {
    if (error.code === 'unsupported') {
      return {};
    }
    throw error;
  }
}

// Only the JSON entries are extracted, so photos do not count toward the limit.
async function readZipFile(pickedFile, zipEntries) {
  const entries = zipEntries.filter(({path}) => JSON_ENTRY_PATH.test(path));
  validateSize(entries.reduce((total, entry) => total + entry.size, 0));
  const sources = [];
  for (const entry of entries) {
    sources.push(await parseZipEntry(pickedFile, entry));
  }

  const backups = sources.filter(source => source.records);
  if (backups.length > 0) {
    return {...backups[0], records: backups.flatMap(backup => backup.records)};
  }
  const importResults = sources.flatMap(source => source.importResult ?? []);
  if (importResults.length === 0) {
    throw new ImportError(
      'missingData',
      `fileName ${pickedFile.fileName} has no data.json or journal`,
    );
  }
  return {importResult: mergeImportResults(importResults)};
}

async function readPlainFile(pickedFile) {
  const {fileName, size} = pickedFile;
  validateSize(size);
  const bytes = await pickedFile.readBytes();
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new ImportError('damaged', `fileName ${fileName} is a broken zip`);
  }
  if (/\.zip$/i.test(fileName)) {
    throw new ImportError('notZip', `fileName ${fileName} is not a zip`);
  }
  return parseFile({fileName, bytes});
}

/**
 * Reads and validates a result of `files.pickFile`. Resolves to the result of
 * parseBackupFile, or to `{importResult}` for another app's file.
 */
export async function readPickedFile(pickedFile) {
  try {
    if (pickedFile.size === 0) {
      throw new ImportError(
        'empty',
        `fileName ${pickedFile.fileName} is empty`,
      );
    }
    validateFileName(pickedFile.fileName);
    const zipEntries = await pickedFile.listZipEntries();
    return await (zipEntries
      ? readZipFile(pickedFile, zipEntries)
      : readPlainFile(pickedFile));
  } finally {
    await pickedFile.close();
  }
}
