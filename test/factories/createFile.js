import {strToU8} from 'fflate';

import {createZipBytes} from '../../dev/fakes/createFakeFiles';

export function createTextFile(fileName, text) {
  return {fileName, bytes: new Uint8Array(strToU8(text))};
}

export function createJsonFile(fileName, json) {
  return createTextFile(fileName, JSON.stringify(json));
}

export function createZipFile(fileName, textsByPath) {
  const entries = Object.entries(textsByPath).map(([path, text]) => ({
    path,
    text,
  }));
  return {fileName, bytes: createZipBytes(entries)};
}
