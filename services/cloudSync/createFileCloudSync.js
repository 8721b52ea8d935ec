import {
  parseCloudFile,
  serializeCloudFile,
} from '../../logic/sync/cloudFileContent';
import {
  formatFileName,
  isSuperseded,
  parseFileNames,
} from '../../logic/sync/cloudFileNames';

/**
 * The record operations of CloudSync, over one flat cloud directory. `readFile`
 * resolves to null for a file that is listed but cannot be read yet.
 */
export function createFileCloudSync({
  listFiles,
  readFile,
  writeFile,
  deleteFile,
}) {
  /**
   * Downloads the latest files that pass `shouldDownload`, one at a time, and
   * awaits `onDownload(file, {records} | {skipReason})` for each.
   */
  async function pullRecords({shouldDownload, onDownload}) {
    const files = parseFileNames(await listFiles());
    const selectedFiles = files.filter(
      file => shouldDownload(file) && !isSuperseded(file, files),
    );
    let hasPendingFiles = false;
    for (const file of selectedFiles) {
      const content = await readFile(file.name);
      if (content === null) {
        hasPendingFiles = true;
      } else {
        await onDownload(file, parseCloudFile(content));
      }
    }
    return {files, hasPendingFiles};
  }

  /** `records` is a whole bucket; `file` is `{installationId, bucket, revision}`. */
  function pushRecords(records, file) {
    return writeFile(formatFileName(file), serializeCloudFile(records));
  }

  async function deleteFiles(files) {
    for (const file of files) {
      await deleteFile(file.name);
    }
  }

  return {pullRecords, pushRecords, deleteFiles};
}
