import {BOOKS} from '../bible/books';
import {normalizeSearchText} from '../text/normalizeSearchText';
import {
  containsSearchTerm,
  containsSearchTerms,
  getSearchTerms,
} from '../text/searchTerms';

const searchableVersesBySource = new WeakMap();

function createSearchableVerses(bibleSource) {
  return BOOKS.flatMap(({id, testament}) =>
    bibleSource.getBookChapters(id).flatMap((verses, chapterIndex) =>
      verses.map(verse => ({
        testament,
        book: id,
        chapter: chapterIndex + 1,
        verse,
        normalizedText: normalizeSearchText(verse.text),
      })),
    ),
  );
}

function getSearchableVerses(bibleSource) {
  if (!searchableVersesBySource.has(bibleSource)) {
    searchableVersesBySource.set(
      bibleSource,
      createSearchableVerses(bibleSource),
    );
  }
  return searchableVersesBySource.get(bibleSource);
}

/**
 * Scans the built-in `bibleSource` for verses that have every word of `query`.
 * Returns `[{testament, book, chapter, verse: {n, text}}]` in Bible order, with
 * the verses that have the words as one phrase first.
 */
export function searchBibleText(query, bibleSource) {
  const searchTerms = getSearchTerms(query);
  if (searchTerms.length === 0) {
    return [];
  }
  const phrase = searchTerms.join(' ');
  const phraseMatches = [];
  const wordMatches = [];
  for (const entry of getSearchableVerses(bibleSource)) {
    if (containsSearchTerms(entry.normalizedText, searchTerms)) {
      const hasPhrase = containsSearchTerm(entry.normalizedText, phrase);
      (hasPhrase ? phraseMatches : wordMatches).push(entry);
    }
  }
  return phraseMatches.concat(wordMatches);
}
