// Anything but ASCII, the Latin-1 symbols and the General Punctuation block.
const POSSIBLY_ACCENTED_CHARACTER = /[\u00c0-\u1fff\u2070-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

// On Hermes replaceAll copies `text` even if nothing matches.
function removeCharacter(text, character) {
  return text.includes(character) ? text.replaceAll(character, '') : text;
}

function removeApostrophes(text) {
  return removeCharacter(removeCharacter(text, '’'), "'");
}

function removeAccents(text) {
  return POSSIBLY_ACCENTED_CHARACTER.test(text)
    ? text.normalize('NFD').replace(COMBINING_MARKS, '')
    : text;
}

/** Returns `text` in lower case, without accents and apostrophes. */
export function normalizeSearchText(text) {
  // Most English text is ASCII without its apostrophes, and Hermes has fast
  // paths for ASCII strings, so they are removed first.
  return removeAccents(removeApostrophes(text)).toLowerCase();
}
