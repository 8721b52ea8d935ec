import {getChapterRange} from '../../logic/bible/books';
import {usePassage} from './usePassage';

/** Returns the query for the passage of a whole chapter. */
export function useChapter({book, chapter}, translationId) {
  return usePassage(
    getChapterRange({book, chapter}, translationId),
    translationId,
  );
}
