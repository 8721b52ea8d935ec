import {crc32} from '@exodus/bytes/crc.js';
import {strToU8, unzipSync, zipSync} from 'fflate';

const CHECKSUM_BYTE_COUNT = 4;

function listZipEntries(zipBytes) {
  const entries = [];
  try {
    unzipSync(zipBytes, {
      filter({name, originalSize}) {
        entries.push({path: name, size: originalSize, isEncrypted: false});
        return false;
      },
    });
    return entries;
  } catch {
    return null;
  }
}

// The phone verifies an entry's CRC-32. fflate neither verifies nor exposes it,
// so the expected value is searched for, starting at the central directory.
function containsChecksum(zipBytes, checksum) {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset);
  let offset = zipBytes.length - CHECKSUM_BYTE_COUNT;
  while (offset >= 0 && view.getUint32(offset, true) !== checksum) {
    offset -= 1;
  }
  return offset >= 0;
}

function readZipEntry(zipBytes, path) {
  const bytes = unzipSync(zipBytes, {filter: ({name}) => name === path})[path];
  if (!containsChecksum(zipBytes, crc32(bytes))) {
    throw Object.assign(new Error(`CRC-32 mismatch in entry ${path}`), {
      code: 'ERR_CORRUPT_ARCHIVE',
    });
  }
  return bytes;
}

/** Wraps `{fileName, bytes}` in the shape that `files.pickFile` resolves to. */
export function createPickedFile({fileName, bytes}) {
  return {
    fileName,
    size: bytes.length,
    readBytes: async () => bytes,
    listZipEntries: async () => listZipEntries(bytes),
    readZipEntry: async path => readZipEntry(bytes, path),
    close: async () => {},
  };
}

/** Returns the bytes of a zip that holds `entries` (`[{path, text}]`). */
export function createZipBytes(entries) {
  return zipSync(
    Object.fromEntries(entries.map(({path, text}) => [path, strToU8(text)])),
  );
}

/**
 * In-memory `files` service on real zip bytes. `pickFile` returns `fileToPick`
 * (`{fileName, bytes}`; null cancels), and `savedFiles` collects the exports.
 */
export function createFakeFiles() {
  const files = {
    fileToPick: null,
    savedFiles: [],
    async pickFile() {
      return files.fileToPick && createPickedFile(files.fileToPick);
    },
    async saveZipFile({fileName, entries, onProgress}) {
      files.savedFiles.push({fileName, bytes: createZipBytes(entries)});
      onProgress(1);
      return true;
    },
    async removeTemporaryFiles() {},
  };
  return files;
}
