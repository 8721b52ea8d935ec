import {getLineText} from '../../journal/lines';
import {parseHtml} from '../../journal/parseHtml';
import {cleanText} from '../textLines';
import {splitRows} from './splitRows';

const DIRECTIVE_LINE =
  /^#(separator|html|columns|(?:tags|deck|notetype|guid)(?: column)?):(.*)$/gim;
const DELIMITERS_BY_NAME = new Map([
  ['comma', ','],
  ['semicolon', ';'],
  ['pipe', '|'],
]);
const METADATA_NAMES = ['tags', 'deck', 'notetype', 'guid'];
const BUILT_IN_LABEL = /^(default|leech|marked)?$/i;
const CLOZE_DELETION = /\{\{c\d+::(.*?)(?:::.*?)?\}\}/g;
const SOUND_TAG = /\[sound:[^\]]*\]/g;

function readDirectives(text) {
  return new Map(
    Array.from(text.matchAll(DIRECTIVE_LINE), ([, name, value]) => [
      name.toLowerCase(),
      value.trim().toLowerCase(),
    ]),
  );
}

export function isAnkiText(text) {
  return readDirectives(text).size > 0;
}

function convertField(field, isHtml) {
  const text = isHtml ? parseHtml(field).map(getLineText).join(' ') : field;
  return cleanText(text.replace(CLOZE_DELETION, '$1').replace(SOUND_TAG, ''));
}

/** A deck or tag is a path such as `Bible::Sermon_on_the_Mount`. */
function getCollectionNames(deck = '', tags = '') {
  return [deck, ...tags.split(' ')]
    .map(path => path.split('::').pop().replaceAll('_', ' '))
    .filter(name => !BUILT_IN_LABEL.test(name));
}

/** Like splitRows, for Anki's text export. Decks and tags become collections. */
export function splitAnkiRows(text) {
  const directives = readDirectives(text);
  const delimiter = DELIMITERS_BY_NAME.get(directives.get('separator')) ?? '\t';
  const isHtml = directives.get('html') === 'true';
  const getColumnIndex = name => Number(directives.get(`${name} column`)) - 1;
  const metadataIndexes = METADATA_NAMES.map(getColumnIndex);

  return splitRows(text.replace(DIRECTIVE_LINE, ''), delimiter).map(
    ({rowNumber, cells}) => ({
      rowNumber,
      cells: cells
        .filter((_, index) => !metadataIndexes.includes(index))
        .map(field => convertField(field, isHtml)),
      collectionNames: getCollectionNames(
        cells[getColumnIndex('deck')],
        cells[getColumnIndex('tags')],
      ),
    }),
  );
}
