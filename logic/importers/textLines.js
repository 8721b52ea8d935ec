// Soft hyphens and direction marks, which text copied from other apps carries.
// The zero-width joiners stay, because emoji and some scripts need them.
const INVISIBLE_CHARACTERS = /(?!\u200c|\u200d)\p{Cf}/gu;
const LIST_MARKER = /^(?:[-–—*•◦▪·☐☑✓]\s*|\d+[.)]\s+|\d+\t)?(?:\[[ x]?\]\s*)?/i;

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

/** Returns the non-empty `{rowNumber, text}` lines, without bullets, numbering or bold marks. */
export function splitListLines(text) {
  return normalizeLineBreaks(text)
    .split('\n')
    .map((line, index) => ({
      rowNumber: index + 1,
      text: line.replaceAll('**', '').trim().replace(LIST_MARKER, ''),
    }))
    .filter(line => /[\p{L}\p{N}]/u.test(line.text));
}
