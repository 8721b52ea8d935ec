import {normalizeSearchText} from './normalizeSearchText';
import {containsSearchTerm, WORD_PATTERN} from './searchTerms';

/**
 * Returns the `{start, end}` offsets in `text` of each word that starts with
 * one of `searchTerms`, in order.
 */
export function findMatchRanges(text, searchTerms) {
  return [...text.matchAll(WORD_PATTERN)]
    .filter(([word]) => {
      const normalizedWord = normalizeSearchText(word);
      return searchTerms.some(term => containsSearchTerm(normalizedWord, term));
    })
    .map(match => ({start: match.index, end: match.index + match[0].length}));
}
