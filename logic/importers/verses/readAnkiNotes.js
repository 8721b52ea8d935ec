import {cleanText, hasLetter} from '../textLines';
import {
  hasChapterAndVerse,
  isReferenceOnly,
  splitReferenceCell,
  splitReferenceLine,
} from './splitReferenceLine';
import {splitRows} from './splitRows';
import {isTranslationName} from './translationNames';
import {isVerseText} from './verseText';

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

function cleanField(field) {
  return cleanText(field.replace(CLOZE_DELETION, '$1').replace(SOUND_TAG, ''));
}

// A deck can mix note types, so the order of the fields differs between notes.
function readFields(fields) {
  const referenceField =
    fields.find(isReferenceOnly) ??
    fields.find(hasChapterAndVerse) ??
    fields.find(splitReferenceLine) ??
    fields[0];
  const {reference, translation, text} = splitReferenceCell(
    referenceField ?? '',
  );
  const textFields = fields.filter(
    field => field !== referenceField && !isTranslationName(field),
  );
  return {
    reference,
    translation: fields.find(isTranslationName) ?? translation,
    text: text || textFields.find(isVerseText) || textFields[0],
  };
}

/** A deck or tag is a path such as `Bible::Sermon_on_the_Mount`. */
function getCollectionNames(deck = '', tags = '') {
  return [deck, ...tags.split(' ')]
    .map(path => path.split('::').pop().replaceAll('_', ' '))
    .filter(name => !BUILT_IN_LABEL.test(name));
}

/** Returns the verse rows of Anki's text export. Decks and tags become collections. */
export function readAnkiNotes(text) {
  const directives = readDirectives(text);
  const delimiter = DELIMITERS_BY_NAME.get(directives.get('separator')) ?? '\t';
  const getColumnIndex = name => Number(directives.get(`${name} column`)) - 1;
  const metadataIndexes = METADATA_NAMES.map(getColumnIndex);
  const rows = splitRows(text.replace(DIRECTIVE_LINE, ''), delimiter);

  return rows.map(({rowNumber, cells}) => {
    const fields = cells.filter((_, index) => !metadataIndexes.includes(index));
    return {
      rowNumber,
      ...readFields(fields.map(cleanField).filter(hasLetter)),
      collectionNames: getCollectionNames(
        cells[getColumnIndex('deck')],
        cells[getColumnIndex('tags')],
      ),
    };
  });
}
