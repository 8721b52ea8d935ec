// The parser's existence check clamps `John 3:16-99` and changes with a typed
// suffix such as `KJV`, so it is off and parseReferences validates the numbers.
const PARSER_OPTIONS = {
  captive_end_digits_strategy: 'include',
  invalid_passage_strategy: 'include',
  invalid_sequence_strategy: 'include',
  osis_compaction_strategy: 'bcv',
  passage_existence_strategy: 'none',
};

// With that check off, the parser reports the end of a chapter as this verse.
const CHAPTER_END_VERSE = 999;

const RANGE_SEPARATOR_PATTERN = /^ ?(-+|to|thru|through) ?$/i;

// Within a sentence, `is 12` and `am 5` are not Isaiah and Amos.
const VERB_AND_NUMBER_PATTERN = /^(is|am) \d+$/;

let parser = null;

// Loading the parser takes 100 to 200 ms on Hermes, so it loads on first use.
function getParser() {
  if (parser === null) {
    // The parser calls structuredClone, which Hermes does not implement.
    globalThis.structuredClone ??= require('@ungap/structured-clone').default;
    const {
      bcv_parser: BcvParser,
    } = require('bible-passage-reference-parser/cjs/en_bcv_parser.js');
    parser = new BcvParser();
    parser.set_options(PARSER_OPTIONS);
  }
  return parser;
}

function createMatch({type, start, end, indices}, text) {
  const [startIndex, endIndex] = indices;
  const matchedText = text.slice(startIndex, endIndex);
  const endsAtChapterEnd =
    end.v === CHAPTER_END_VERSE &&
    !matchedText.includes(String(CHAPTER_END_VERSE));
  return {
    text: matchedText,
    startIndex,
    endIndex,
    // False for the `18` of `John 3:16, 18`.
    namesBook: (start.type ?? type).startsWith('b'),
    start: {book: start.b, chapter: start.c, verse: start.v},
    end: {book: end.b, chapter: end.c, verse: endsAtChapterEnd ? null : end.v},
  };
}

function isOrdinaryPhrase({text, startIndex}) {
  return startIndex > 0 && VERB_AND_NUMBER_PATTERN.test(text);
}

// The parser reads the reversed range `John 3:18-16` as two separate verses.
function joinSplitRanges(matches, text) {
  const joinedMatches = [];
  for (const match of matches) {
    const previous = joinedMatches[joinedMatches.length - 1];
    const separator = previous
      ? text.slice(previous.endIndex, match.startIndex)
      : '';
    if (RANGE_SEPARATOR_PATTERN.test(separator)) {
      previous.text = text.slice(previous.startIndex, match.endIndex);
      previous.endIndex = match.endIndex;
      previous.end = match.end;
    } else {
      joinedMatches.push({...match});
    }
  }
  return joinedMatches;
}

/**
 * Returns each reference in `text`, not yet validated. `start` and `end` are
 * `{book, chapter, verse}`; `end.verse` is null for the end of the chapter.
 */
export function findReferenceMatches(text) {
  const matches = getParser()
    .parse(text)
    .parsed_entities()
    .flatMap(sequence => sequence.entities)
    .map(entity => createMatch(entity, text))
    .filter(match => !isOrdinaryPhrase(match));
  return joinSplitRanges(matches, text);
}
