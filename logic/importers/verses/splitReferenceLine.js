import {findReferenceMatches} from '../../bible/findReferenceMatches';
import {hasLetter} from '../textLines';

const TRANSLATION =
  '(?:AMP|ASV|BSB|CEB|CEV|CSB|ESV|GNT|HCSB|KJV|LSB|MSG|NABRE|NASB|NET|NIRV|NIV|NKJV|NLT|NRSV|RSV|TLB|WEB)(?:\\d{2,4})?';
const TRANSLATION_ONLY = new RegExp(`^${TRANSLATION}$`, 'i');
// Any abbreviation in brackets, or a well-known one without them.
const LEADING_TRANSLATION = new RegExp(
  `^[ ,]*(?:[([]([a-z]{2,6}\\d{0,4})[)\\]]|(${TRANSLATION})\\b)`,
  'i',
);
const LEADING_SEPARATOR = /^["”)\]]?[-–—\s:;,.|]*/;
const TRAILING_SEPARATOR = /[-–—\s|([]*$/;
const REFERENCE_CONJUNCTION = /^\W*(and|to|thru|through)?\W*$/i;
// The parser's match can include a translation, or stop short of an odd dash.
const REFERENCE_END = /^(?:[^\p{L}\s]*\d)?(?:[a-c]\b|ff\b)?/u;

export function isTranslationName(text) {
  return TRANSLATION_ONLY.test(text);
}

/** Joins matches such as `John 3:16, 18` into `{startIndex, endIndex}` spans. */
function findReferenceSpans(line) {
  const spans = [];
  for (const {text, startIndex} of findReferenceMatches(line)) {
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
  const [, bracketedName, bareName] = LEADING_TRANSLATION.exec(suffix) ?? [];
  const texts = [
    line.slice(0, startIndex).replace(TRAILING_SEPARATOR, ''),
    suffix.replace(LEADING_TRANSLATION, '').replace(LEADING_SEPARATOR, ''),
  ].filter(hasLetter);
  if (texts.length > 1) {
    return null;
  }
  return {
    reference: line.slice(startIndex, endIndex),
    translation: bracketedName ?? bareName ?? '',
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

export function isReferenceOnly(text) {
  return splitReferenceLine(text)?.text === '';
}

/** Tells a mistyped reference, which is reported, from a title, which is not. */
export function hasChapterAndVerse(text) {
  return /^\W*\d? ?\p{L}[\p{L} .]*\d{1,3} ?: ?\d/u.test(text);
}
