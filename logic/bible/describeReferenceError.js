import {translate} from '../localization/translate';
import {getBookName, getChapterCount, getVerseCount} from './books';
import {formatChapter} from './formatReference';

/** Returns the user's message for an item of parseReferences' `errors`. */
export function describeReferenceError(error) {
  switch (error.code) {
    case 'chapterOutOfRange':
      return translate('references.errors.chapterOutOfRange', {
        book: getBookName(error.book),
        count: getChapterCount(error.book),
      });
    case 'missingBookNumber':
      return translate('references.errors.missingBookNumber', {
        book: getBookName(error.book).replace(/^\d /, ''),
      });
    case 'verseOutOfRange':
      return translate('references.errors.verseOutOfRange', {
        chapter: formatChapter(error),
        verseCount: getVerseCount(error, error.translationId),
      });
    default:
      return translate(`references.errors.${error.code}`);
  }
}
