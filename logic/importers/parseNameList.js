import {TEXT_LIMITS} from '../records/textLimits';
import {countCodePoints} from '../text/countCodePoints';
import {
  collectPrayerList,
  createImportedPerson,
  createImportedRequests,
} from './importedPrayers';
import {createSkippedRow} from './importResult';
import {cleanText, hasLetter, splitListLines} from './textLines';

// A colon before a digit is part of a time or a reference.
const REQUEST_SEPARATOR = /\t|:(?!\d)|\s[-–]+>?|[-–]+>?\s|—/;
const TITLE = /^(names?|people|person|(my |our )?prayer (list|requests))$/i;

/** A single line with no request lists its names between commas or semicolons. */
function splitInlineNames(lines) {
  if (lines.length !== 1 || REQUEST_SEPARATOR.test(lines[0].text)) {
    return lines;
  }
  const [{rowNumber, text}] = lines;
  return text
    .split(/[,;](?: and )?/)
    .filter(hasLetter)
    .map(name => ({rowNumber, text: name}));
}

function splitRequest(text) {
  const [name] = text.split(REQUEST_SEPARATOR);
  const requestText = text.slice(name.length).replace(REQUEST_SEPARATOR, '');
  return {
    name: cleanText(name).replace(/ ?[,;]$/, ''),
    requestText: cleanText(requestText),
  };
}

function isTitle({text}) {
  return text.startsWith('#') || TITLE.test(splitRequest(text).name);
}

function parseLine({rowNumber, text}) {
  const {name, requestText} = splitRequest(text);
  const row = {rowNumber, label: text};
  if (name === '') {
    return {skippedRows: [createSkippedRow(row, 'noName')]};
  }
  // `Family:` above names and `Mom:` above requests cannot be distinguished.
  if (text.endsWith(':')) {
    return {skippedRows: [createSkippedRow(row, 'heading')]};
  }
  const limit = TEXT_LIMITS.personName;
  if (countCodePoints(name) > limit) {
    return {skippedRows: [createSkippedRow(row, 'nameTooLong', {limit})]};
  }
  const person = createImportedPerson(name);
  return {person, requests: createImportedRequests(person.id, requestText)};
}

/** Reads pasted names. A line may add a request, as in `Mom: a good night`. */
export function parseNameList(text) {
  const lines = splitListLines(text).filter(line => !isTitle(line));
  return collectPrayerList(splitInlineNames(lines).map(parseLine));
}
