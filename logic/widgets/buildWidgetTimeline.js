import {addDays} from '../dates/localDates';
import {createPracticeContent} from './createPracticeContent';
import {createVerseContent} from './createVerseContent';

function createPalette(colors) {
  const {skyTop, skyBottom, sun, landFar, landMiddle} = colors;
  const {text, accent, onAccent} = colors;
  return {skyTop, skyBottom, sun, landFar, landMiddle, text, accent, onAccent};
}

/**
 * Returns what both widgets show on each day from `localDate`, for both
 * platforms. ios/Shared/WidgetTimeline.swift decodes the result.
 *
 * `dailyVerses` has a `{reference, translation, text, feedUrl}` for each day;
 * `text` is null after a failed fetch. One more entry follows those days, so
 * that an expired timeline does not present an old verse as today's.
 */
export function buildWidgetTimeline({
  localDate,
  dailyVerses,
  lastCachedVerse,
  pinnedVerse,
  memorizedVerses,
  isPracticeEnabled,
  themeColors,
  appearance,
}) {
  const verseSources = {dailyVerses, lastCachedVerse, pinnedVerse};
  const practiceSources = {memorizedVerses, isPracticeEnabled};
  const {light, dark} = themeColors;

  function createEntry(dayIndex) {
    const entryDate = addDays(localDate, dayIndex);
    return {
      localDate: entryDate,
      ...createVerseContent(verseSources, dayIndex),
      practice: createPracticeContent(practiceSources, entryDate),
    };
  }

  return {
    lightPalette: createPalette(appearance === 'dark' ? dark : light),
    darkPalette: createPalette(appearance === 'light' ? light : dark),
    entries: Array.from({length: dailyVerses.length + 1}, (_, dayIndex) =>
      createEntry(dayIndex),
    ),
  };
}
