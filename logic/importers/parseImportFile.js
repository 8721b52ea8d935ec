import {decodeFile} from './decodeFile';
import {ImportError} from './ImportError';
import {parseDayOneJournal} from './parseDayOneJournal';
import {parsePrayerMateExport} from './parsePrayerMateExport';
import {parseVerseText} from './verses/parseVerseText';

const REPLACEMENT_CHARACTER = '\ufffd';

function parseJsonFile(fileName, json) {
  if (Array.isArray(json?.entries)) {
    return parseDayOneJournal(json);
  }
  if (Array.isArray(json?.Categories)) {
    return parsePrayerMateExport(json);
  }
  throw new ImportError(
    'unsupported',
    `fileName ${fileName} has neither entries nor Categories`,
  );
}

function parseTextFile(fileName, text) {
  if (text.includes('\0')) {
    throw new ImportError('unsupported', `fileName ${fileName} is binary`);
  }
  // Reading on would store the verses with their accents and quotes replaced.
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new ImportError('encoding', `fileName ${fileName} is not UTF-8`);
  }
  return parseVerseText(text);
}

/**
 * Reads one JSON, CSV or text file of another app. Returns the shape of
 * createImportResult, or throws an ImportError.
 */
export function parseImportFile({fileName, bytes}) {
  const {json, text} = decodeFile({fileName, bytes});
  return text === undefined
    ? parseJsonFile(fileName, json)
    : parseTextFile(fileName, text);
}
