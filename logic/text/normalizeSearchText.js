const ASCII_AND_PUNCTUATION = /^[\t-~\u2000-\u206f]*$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

// On Hermes the anchored test costs a quarter of the replacement, and most
// English text passes it.
function removeAccents(text) {
  return ASCII_AND_PUNCTUATION.test(text)
    ? text
    : text.normalize('NFD').replace(COMBINING_MARKS, '');
}

/** Returns `text` in lower case, without accents and apostrophes. */
export function normalizeSearchText(text) {
  return removeAccents(text)
    .toLowerCase()
    .replaceAll('’', '')
    .replaceAll("'", '');
}
