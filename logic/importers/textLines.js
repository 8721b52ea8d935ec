// Soft hyphens and direction marks, which text copied from other apps carries.
// The zero-width joiners stay, because emoji and some scripts need them.
const INVISIBLE_CHARACTERS = /(?!\u200c|\u200d)\p{Cf}/gu;
const BULLET = /^[-–—*•◦▪·☐☑✓>]\s*/;
// As in `1. John`, `1)John`, `1-John` and `2.1 John`, but not `4-H club`.
const LIST_NUMBER =
  /^\d+(?:[.)]\s+|\t|[.)](?=(?:\d ?)?\p{Lu})|-(?=\p{Lu}\p{L}))/u;
const CHECKBOX = /^\[[ x]?\]\s*/i;

export function normalizeLineBreaks(text) {
  return text.replace(/\r\n?/g, '\n');
}

/** Returns `text` on one line with single spaces. */
export function cleanText(text) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function hasLetter(text) {
  return /\p{L}/u.test(text);
}

function splitListMarker(line) {
  return {
    numberPrefix: LIST_NUMBER.exec(line)?.[0],
    text: line
      .replace(LIST_NUMBER, '')
      .replace(BULLET, '')
      .replace(CHECKBOX, ''),
  };
}

/**
 * Returns the non-empty lines as `{rowNumber, numberPrefix, text}`. `text` has no
 * bullet, numbering or bold marks.
 */
export function splitListLines(text) {
  return normalizeLineBreaks(text)
    .split('\n')
    .map((line, index) => ({
      rowNumber: index + 1,
      ...splitListMarker(line.replaceAll('**', '').trim()),
    }))
    .filter(line => /[\p{L}\p{N}]/u.test(line.text));
}
