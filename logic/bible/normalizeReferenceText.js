const LIST_NUMBER_PATTERN = /^ ?\d+\. (?=\w)/gm;

// Text copied from other Bible apps holds invisible direction marks and several kinds of dash.
function normalizeCharacters(text) {
  return text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[ \t_]+/g, ' ');
}

// In a numbered list, `1. John 3:16` is not 1 John.
function removeListNumbers(text) {
  const isNumberedList = text.match(LIST_NUMBER_PATTERN)?.length > 1;
  return isNumberedList ? text.replace(LIST_NUMBER_PATTERN, '') : text;
}

// `5+6`, `16~18`, `16-end`, and `22f` for a verse and the next one.
function normalizeRanges(text) {
  return text
    .replace(/(\d) ?\+ ?(?=\d)/g, '$1&')
    .replace(/(\d)~(?=\d)/g, '$1-')
    .replace(/(\d) ?- ?end\b/gi, '$1ff')
    .replace(
      /(?<=[:,])(\d+) ?f\b/g,
      (_, verse) => `${verse}-${Number(verse) + 1}`,
    );
}

// `?search=Romans+8%3A28`, `/john/3-16.htm` and `/1-john/`.
function decodeLinks(text) {
  return text
    .replace(/%[2-3][\dA-F]/gi, decodeURIComponent)
    .replaceAll('+', ' ')
    .replace(/\/(\d+)-(\d+)\.html?/g, ' $1:$2')
    .replace(/(^|\/)([1-3])-(?=[a-z])/gi, '$1$2 ');
}

/** Rewrites the notations that the parser would misread as ones that it knows. */
export function normalizeReferenceText(text) {
  const plainText = removeListNumbers(normalizeCharacters(text));
  return decodeLinks(normalizeRanges(plainText));
}
