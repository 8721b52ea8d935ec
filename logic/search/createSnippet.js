import {findMatchRanges} from '../text/findMatchRanges';
import {joinTextLines} from '../text/joinTextLines';
import {normalizeSearchText} from '../text/normalizeSearchText';
import {containsSearchTerm, getSearchTerms} from '../text/searchTerms';

const LEADING_CONTEXT_LENGTH = 40;
const MAX_SNIPPET_LENGTH = 320;

/** Returns the offset of the first match in the line that has the most terms. */
function findMatchOffset(text, query) {
  const searchTerms = getSearchTerms(query);
  const lineTexts = text.split('\n');
  const termCounts = lineTexts
    .map(normalizeSearchText)
    .map(
      lineText =>
        searchTerms.filter(term => containsSearchTerm(lineText, term)).length,
    );
  const bestLineText = lineTexts[termCounts.indexOf(Math.max(...termCounts))];
  const [firstRange] = findMatchRanges(bestLineText, query);
  return firstRange ? text.indexOf(bestLineText) + firstRange.start : 0;
}

/** Returns one line of `text` that starts shortly before a match of `query`. */
export function createSnippet(text, query) {
  const matchOffset = findMatchOffset(text, query);
  const contextOffset = Math.max(0, matchOffset - LEADING_CONTEXT_LENGTH);
  const partialWordLength = text
    .slice(contextOffset, matchOffset)
    .search(/\s|$/);
  const start = contextOffset === 0 ? 0 : contextOffset + partialWordLength;
  const snippet = joinTextLines(
    text.slice(start, start + MAX_SNIPPET_LENGTH).split('\n'),
  );
  return start > 0 ? `…${snippet}` : snippet;
}
