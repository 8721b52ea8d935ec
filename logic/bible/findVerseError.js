import {getChapterCount, getMaxVerseCount} from './books';

/** Returns a reference error if no translation has the chapter or the verse, else null. */
export function findVerseError({book, chapter, verse}) {
  if (chapter < 1 || chapter > getChapterCount(book)) {
    return {code: 'chapterOutOfRange', book};
  }
  if (verse < 1 || verse > getMaxVerseCount({book, chapter})) {
    return {code: 'verseOutOfRange', book, chapter};
  }
  return null;
}
