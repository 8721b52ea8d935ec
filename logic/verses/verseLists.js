import {compareVerseRanges} from '../bible/books';
import {compareCodeUnits} from '../text/compareCodeUnits';
import {normalizeSearchText} from '../text/normalizeSearchText';
import {containsSearchTerms, getSearchTerms} from '../text/searchTerms';

// Sorts after every dueDate, because a verse being learned has no review yet.
const UNSCHEDULED_DATE = '9999-12-31';

function getReviewDate({status, dueDate}) {
  return status === 'memorized' ? (dueDate ?? '') : UNSCHEDULED_DATE;
}

const COMPARATORS = {
  dateAdded: (first, second) =>
    compareCodeUnits(second.createdAt, first.createdAt),
  bibleOrder: compareVerseRanges,
  nextReview: (first, second) =>
    compareCodeUnits(getReviewDate(first), getReviewDate(second)),
};

export const SORT_ORDERS = Object.keys(COMPARATORS);

/** `sortOrder` is one of SORT_ORDERS. Ties are in Bible order. */
export function sortVerses(memoryVerses, sortOrder) {
  const compareVerses = COMPARATORS[sortOrder];
  return [...memoryVerses].sort(
    (first, second) =>
      compareVerses(first, second) || compareVerseRanges(first, second),
  );
}

/** `statusFilter` is `'all'`, `'learning'` or `'memorized'`. */
export function filterVersesByStatus(memoryVerses, statusFilter) {
  return statusFilter === 'all'
    ? memoryVerses
    : memoryVerses.filter(({status}) => status === statusFilter);
}

export function filterVersesByText(memoryVerses, query) {
  const searchTerms = getSearchTerms(query);
  return memoryVerses.filter(({reference, text}) =>
    containsSearchTerms(
      normalizeSearchText(`${reference} ${text}`),
      searchTerms,
    ),
  );
}

export function countVersesByStatus(memoryVerses) {
  const memorizedCount = filterVersesByStatus(memoryVerses, 'memorized').length;
  return {memorizedCount, learningCount: memoryVerses.length - memorizedCount};
}

/** Returns whether `reference` is memorized in any translation. */
export function isReferenceMemorized(memoryVerses, reference) {
  return memoryVerses.some(
    verse => verse.reference === reference && verse.status === 'memorized',
  );
}
