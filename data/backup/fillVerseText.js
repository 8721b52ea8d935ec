import {ImportError} from '../../logic/importers/ImportError';
import {translate} from '../../logic/localization/translate';
import {createMemoryVerseId} from '../../logic/verses/memoryVerses';
import {fetchPassage} from '../queries/fetchPassage';

/** Resolves to null for a verse that the translation omits. */
async function findPassage({bibleSource, cache}, verse) {
  try {
    return await fetchPassage({bibleSource, cache}, verse);
  } catch (error) {
    if (error.code === 'omittedVerse') {
      return null;
    }
    throw new ImportError('textUnavailable', error.message, {
      translation: bibleSource.translation.id,
    });
  }
}

function hasSameWording(firstText, secondText) {
  const removeQuotationMarks = text => text.replace(/["'“”‘’]/g, '').trim();
  return removeQuotationMarks(firstText) === removeQuotationMarks(secondText);
}

/** Built-in wording is recognized, so that a saved verse is not added again. */
async function identifyWording(verse, {bibleSources, cache}) {
  const candidateSources = bibleSources.filter(
    ({translation: {id, isBuiltIn}}) =>
      isBuiltIn && [id, ''].includes(verse.translation),
  );
  for (const bibleSource of candidateSources) {
    const passage = await findPassage({bibleSource, cache}, verse);
    if (passage && hasSameWording(passage.text, verse.text)) {
      return {...passage, isOwnText: false};
    }
  }
  return {translation: verse.translation || translate('importers.ownWording')};
}

function fetchMissingText(verse, {bibleSources, defaultSource, cache}) {
  const bibleSource =
    bibleSources.find(source => source.translation.id === verse.translation) ??
    defaultSource;
  return findPassage({bibleSource, cache}, verse);
}

/**
 * Gives an imported verse its text, translation and final id. The text stays
 * empty if the translation omits the verse. `isSubstituted` marks a verse that
 * named an unavailable translation. `bible` is `{bibleSources, defaultSource, cache}`.
 */
export async function fillVerseText(verse, bible) {
  const resolvePassage = verse.text ? identifyWording : fetchMissingText;
  const filledVerse = {...verse, ...(await resolvePassage(verse, bible))};
  return {
    ...filledVerse,
    id: createMemoryVerseId(filledVerse),
    isSubstituted: ![filledVerse.translation, ''].includes(verse.translation),
  };
}
