import {BibleSourceError} from '../../logic/bible/BibleSourceError';
import {selectVerses} from '../../logic/bible/createPassage';
import {formatReference} from '../../logic/bible/formatReference';
import {translate} from '../../logic/localization/translate';

/** `bookLoaders` is an index that scripts/buildBibleData.js generated. */
export function createBuiltInBibleSource({translationId, bookLoaders}) {
  function getBookChapters(book) {
    const loadBook = bookLoaders.get(book);
    return loadBook();
  }

  async function getPassage(book, chapter, verseStart, verseEnd) {
    const verseRange = {book, chapter, verseStart, verseEnd};
    const reference = formatReference(verseRange);
    const chapterVerses = getBookChapters(book)[chapter - 1] ?? [];
    const verses = selectVerses(chapterVerses, verseRange);
    if (verses.length === 0) {
      throw new BibleSourceError(
        'omittedVerse',
        `translation ${translationId} has no text for reference ${reference}`,
      );
    }
    return {reference, verses};
  }

  return {
    translation: {
      id: translationId,
      name: translate(`translations.${translationId}.name`),
      notice: translate(`translations.${translationId}.notice`),
      isBuiltIn: true,
      allowsSpeech: true,
      cacheLifetimeDays: null,
    },
    getBookChapters,
    getPassage,
  };
}
