import {normalizeSearchText} from './normalizeSearchText';

/** Matches one word. An inner apostrophe or colon joins: `Lord’s`, `3:16`. */
export const WORD_PATTERN = /[^\s\p{P}]+(?:['’:][^\s\p{P}]+)*/gu;

// On Hermes a regular expression test costs several times these comparisons.
function isWordCharacter(character) {
  return (
    (character >= 'a' && character <= 'z') ||
    (character >= '0' && character <= '9')
  );
}

/** Returns the normalized words of `query`, in order. */
export function getSearchTerms(query) {
  return normalizeSearchText(query).match(WORD_PATTERN) ?? [];
}

/** Returns whether a word of `normalizedText` starts with `searchTerm`. */
export function containsSearchTerm(normalizedText, searchTerm) {
  let index = normalizedText.indexOf(searchTerm);
  // A short term occurs inside many words, and one native scan passes them all.
  if (index > 0 && normalizedText.includes(` ${searchTerm}`, index - 1)) {
    return true;
  }
  while (index > 0 && isWordCharacter(normalizedText[index - 1])) {
    index = normalizedText.indexOf(searchTerm, index + 1);
  }
  return index !== -1;
}

export function containsSearchTerms(normalizedText, searchTerms) {
  return searchTerms.every(term => containsSearchTerm(normalizedText, term));
}
