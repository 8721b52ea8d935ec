import {TEXT_LIMITS} from '../records/textLimits';
import {countCodePoints} from '../text/countCodePoints';
import {
  collectPrayerList,
  createImportedPerson,
  createImportedRequests,
} from './importedPrayers';
import {createSkippedRow} from './importResult';
import {cleanText, hasLetter, splitListLines} from './textLines';

const REQUEST_SEPARATOR = /\t|:\s|\s[-–—]\s/;
const HEADING_NAME =
  /^(names?|people|person|(my |our )?prayer (list|requests))$/i;

/** A single line with no request lists its names between commas or semicolons. */
function splitInlineNames(lines) {
  if (lines.length !== 1 || REQUEST_SEPARATOR.test(lines[0].text)) {
    return lines;
  }
  const [{rowNumber, text}] = lines;
  return text
    .split(/[,;]/)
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

function isHeading({text}) {
  return /^#|:$/.test(text) || HEADING_NAME.test(splitRequest(text).name);
}

function parseLine({rowNumber, text}) {
  const {name, requestText} = splitRequest(text);
  const row = {rowNumber, label: text};
  if (name === '') {
    return {skippedRows: [createSkippedRow(row, 'noName')]};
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
  const lines = splitListLines(text).filter(line => !isHeading(line));
  return collectPrayerList(splitInlineNames(lines).map(parseLine));
}
