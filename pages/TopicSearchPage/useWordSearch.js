import {useMemo, useState} from 'react';

import {createPassage} from '../../logic/bible/createPassage';
import {searchBibleText} from '../../logic/topics/searchBibleText';

const MIN_QUERY_LENGTH = 2;
const PAGE_SIZE = 50;

function createMatchPassage({book, chapter, verse}, translationId) {
  const verseRange = {book, chapter, verseStart: verse.n, verseEnd: verse.n};
  return createPassage(verseRange, translationId, [verse]);
}

/** `testament` is `'all'`, `'old'` or `'new'`. `passages` grows a page at a time. */
export function useWordSearch(query, bibleSource, testament) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const hasQuery = query.length >= MIN_QUERY_LENGTH;

  const matches = useMemo(
    () =>
      (hasQuery ? searchBibleText(query, bibleSource) : []).filter(
        match => testament === 'all' || match.testament === testament,
      ),
    [bibleSource, hasQuery, query, testament],
  );
  const passages = useMemo(
    () =>
      matches
        .slice(0, limit)
        .map(match => createMatchPassage(match, bibleSource.translation.id)),
    [bibleSource, limit, matches],
  );

  return {
    hasQuery,
    matchCount: matches.length,
    passages,
    loadNextPage: () => setLimit(passages.length + PAGE_SIZE),
  };
}
