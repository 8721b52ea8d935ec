import {findReferenceMatches} from '../../bible/findReferenceMatches';
import {hasLetter} from '../textLines';
import {TRANSLATION_ABBREVIATION} from './translationNames';
import {isSentence} from './verseText';

const KNOWN_TRANSLATION = new RegExp(
  `^[ ,]*[([]?(${TRANSLATION_ABBREVIATION})\\b`,
  'i',
);
// Lower-case letters in brackets are a label, as in `Psalm 46:1 (hope)`.
const OTHER_TRANSLATION = /^[ ,]*[([]([A-Z]{2,6}\d{0,4})[)\]]/;
const LEADING_SEPARATOR = /^["”)\]]?[-–—\s:;,.|]*/;
const TRAILING_SEPARATOR = /[-–—\s|([]*$/;
const REFERENCE_CONJUNCTION = /^\W*(and|to|thru|through)?\W*$/i;
// The parser's match can include a translation, or stop short of an odd dash.
const REFERENCE_END = /^(?:[^\p{L}\s]*\d)?(?:[a-c]\b|ff?\b| ?[-–] ?end\b)?/u;
// The parser reads `Week 1 John 3:16` as 1 John.
const NUMBERED_LABEL = /^(?:#|\d+\/|(?:week|day|lesson) )\d+\b(?![:.,]\d)/i;
// `Mar 3` is a date, not Mark 3, if no number or another book's reference follows.
const MARCH_DATE =
  /\bmar\.? \d+\b(?=\D*$|\W+(?:\d ?)?(?!v)[a-z]{2,}[a-z .]*\d)/gi;

/** Keeps the length of `line`, so that an index in the result is one in `line`. */
function maskNumberedLabels(line) {
  const maskLabel = label => '#'.repeat(label.length);
  return line.replace(NUMBERED_LABEL, maskLabel).replace(MARCH_DATE, maskLabel);
}

/** Joins matches such as `John 3:16, 18` into `{startIndex, endIndex}` spans. */
function findReferenceSpans(line) {
  const spans = [];
  for (const {text, startIndex} of findReferenceMatches(
    maskNumberedLabels(line),
  )) {
    const digitEndIndex = startIndex + text.replace(/\D+$/, '').length;
    const [suffix] = REFERENCE_END.exec(line.slice(digitEndIndex));
    const endIndex = digitEndIndex + suffix.length;
    const lastSpan = spans[spans.length - 1];
    const gap = line.slice(lastSpan?.endIndex, startIndex);
    if (lastSpan && REFERENCE_CONJUNCTION.test(gap)) {
      lastSpan.endIndex = endIndex;
    } else {
      spans.push({startIndex, endIndex});
    }
  }
  return spans;
}

function splitAtSpan(line, {startIndex, endIndex}) {
  const suffix = line.slice(endIndex);
  const [translationMatch = '', translation = ''] =
    KNOWN_TRANSLATION.exec(suffix) ?? OTHER_TRANSLATION.exec(suffix) ?? [];
  const texts = [
    line.slice(0, startIndex).replace(TRAILING_SEPARATOR, ''),
    suffix.slice(translationMatch.length).replace(LEADING_SEPARATOR, ''),
  ].filter(hasLetter);
  if (texts.length > 1) {
    return null;
  }
  return {
    reference: line.slice(startIndex, endIndex),
    translation,
    text: texts[0] ?? '',
  };
}

/**
 * Returns the `{reference, translation, text}` of a line that starts or ends
 * with a reference, or null. A part that the line lacks is an empty string.
 */
export function splitReferenceLine(line) {
  const spans = /\d/.test(line) ? findReferenceSpans(line) : [];
  return spans.map(span => splitAtSpan(line, span)).find(Boolean) ?? null;
}

/** Like splitReferenceLine, for a `cell` that is expected to hold a reference. */
export function splitReferenceCell(cell) {
  const {
    reference = cell,
    translation = '',
    text = '',
  } = splitReferenceLine(cell) ?? {};
  return {reference, translation, text: isSentence(text) ? text : ''};
}

export function isReferenceOnly(text) {
  return splitReferenceLine(text)?.text === '';
}

/** Also true for a mistyped reference, which is reported where a title is not. */
export function hasChapterAndVerse(text) {
  return /^\W*\d? ?\p{L}[\p{L} .]*\d{1,3}( ?: ?\d|,\d\d?\b)/u.test(text);
}

export function hasReference(text) {
  return hasChapterAndVerse(text) || isReferenceOnly(text);
}
