import {normalizeSearchText} from './normalizeSearchText';
import {containsSearchTerm, getSearchTerms, WORD_PATTERN} from './searchTerms';

/**
 * Returns the `{start, end}` offsets in `text` of each word that starts with
 * a word of `query`, in order.
 */
export function findMatchRanges(text, query) {
  const searchTerms = getSearchTerms(query);
  return [...text.matchAll(WORD_PATTERN)]
    .filter(([word]) => {
      const normalizedWord = normalizeSearchText(word);
      return searchTerms.some(term => containsSearchTerm(normalizedWord, term));
    })
    .map(match => ({start: match.index, end: match.index + match[0].length}));
}
