import {BOOKS} from '../bible/books';
import {normalizeSearchText} from '../text/normalizeSearchText';
import {
  containsSearchTerm,
  containsSearchTerms,
  getSearchTerms,
} from '../text/searchTerms';

const chaptersBySource = new WeakMap();

// The WEB has "Yahweh" where most people remember "the Lord".
function normalizeBibleText(text) {
  return normalizeSearchText(text).replaceAll('yahweh', 'the lord');
}

// A chapter is normalized and scanned as one string with a line per verse,
// because on Hermes the number of calls costs more than the length of the text.
function createSearchableChapters(bibleSource) {
  return BOOKS.flatMap(({id, testament}) =>
    bibleSource.getBookChapters(id).map((verses, chapterIndex) => ({
      testament,
      book: id,
      chapter: chapterIndex + 1,
      verses,
      normalizedText: normalizeBibleText(
        verses.map(verse => verse.text).join('\n'),
      ),
    })),
  );
}

function getSearchableChapters(bibleSource) {
  if (!chaptersBySource.has(bibleSource)) {
    chaptersBySource.set(bibleSource, createSearchableChapters(bibleSource));
  }
  return chaptersBySource.get(bibleSource);
}

function findChapterMatches(searchableChapter, searchTerms) {
  const {testament, book, chapter, verses, normalizedText} = searchableChapter;
  const phrase = searchTerms.join(' ');
  const matches = [];
  normalizedText.split('\n').forEach((line, index) => {
    if (containsSearchTerms(line, searchTerms)) {
      const hasPhrase = containsSearchTerm(line, phrase);
      matches.push({testament, book, chapter, verse: verses[index], hasPhrase});
    }
  });
  return matches;
}

/**
 * Scans the built-in `bibleSource` for verses that have every word of `query`.
 * Returns `[{testament, book, chapter, verse: {n, text}}]` in Bible order, with
 * the verses that have the words as one phrase first.
 */
export function searchBibleText(query, bibleSource) {
  const searchTerms = getSearchTerms(normalizeBibleText(query));
  if (searchTerms.length === 0) {
    return [];
  }
  const matches = getSearchableChapters(bibleSource)
    .filter(({normalizedText}) =>
      containsSearchTerms(normalizedText, searchTerms),
    )
    .flatMap(searchableChapter =>
      findChapterMatches(searchableChapter, searchTerms),
    );
  return [
    ...matches.filter(match => match.hasPhrase),
    ...matches.filter(match => !match.hasPhrase),
  ];
}

/** Returns `query` with the other form of the divine name, if it has one of them. */
export function getHighlightQuery(query) {
  return /\b(lord|yahweh)/i.test(query) ? `${query} lord yahweh` : query;
}
