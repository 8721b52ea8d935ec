import {readFileSync} from 'node:fs';
import path from 'node:path';

/** Returns the file at `relativePath` in fixtures/ as `{fileName, bytes}`. */
export function readFixture(relativePath) {
  return {
    fileName: path.basename(relativePath),
    bytes: new Uint8Array(
      readFileSync(path.join(__dirname, 'fixtures', relativePath)),
    ),
  };
}
