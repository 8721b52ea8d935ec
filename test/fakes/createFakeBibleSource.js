import {BibleSourceError} from '../../logic/bible/BibleSourceError';
import {createBibleSources} from '../../services/bibleSources/createBibleSources';

/**
 * A remote BibleSource. It serves the public-domain World English Bible under
 * that name, so it takes the place of the built-in one in `bibleSources`.
 * `errorCode` is a BibleSourceError code, such as `offline` or `timeout`.
 */
export function createFakeBibleSource({delayMs = 0, errorCode = null} = {}) {
  const [webSource] = createBibleSources({csbFeedUrl: ''});
  const requests = [];
  let currentErrorCode = errorCode;

  async function getPassage(book, chapter, verseStart, verseEnd) {
    requests.push({book, chapter, verseStart, verseEnd});
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (currentErrorCode !== null) {
      throw new BibleSourceError(
        currentErrorCode,
        `fake request failed with errorCode ${currentErrorCode}`,
      );
    }
    const {reference, verses} = await webSource.getPassage(
      book,
      chapter,
      verseStart,
      verseEnd,
    );
    return {reference, verses: verses.map(({n, text}) => ({n, text}))};
  }

  function setErrorCode(nextErrorCode) {
    currentErrorCode = nextErrorCode;
  }

  return {
    translation: {
      ...webSource.translation,
      isBuiltIn: false,
      cacheLifetimeDays: 30,
    },
    requests,
    getPassage,
    setErrorCode,
  };
}
