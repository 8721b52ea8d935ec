import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';

import {ImportError} from './ImportError';

const JSON_OPENING = /^\s*[{[]\s*["{}\]]/;

function parseJson(fileName, text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(
      'damaged',
      `fileName ${fileName} is not valid JSON: ${error.message}`,
    );
  }
}

/** Returns `{json}` for a JSON file, and `{text}` for any other. */
export function decodeFile({fileName, bytes}) {
  const text = legacyHookDecode(bytes);
  const isJson = JSON_OPENING.test(text) || /\.json$/i.test(fileName);
  return isJson ? {json: parseJson(fileName, text)} : {text};
}
