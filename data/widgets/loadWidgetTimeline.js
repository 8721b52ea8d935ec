import {formatReference} from '../../logic/bible/formatReference';
import {getDailyVerseRange} from '../../logic/bible/getDailyVerseRange';
import {selectBibleSource} from '../../logic/bible/selectBibleSource';
import {addDays} from '../../logic/dates/localDates';
import {selectMemoryVerse} from '../../logic/verses/memoryVerses';
import {buildWidgetTimeline} from '../../logic/widgets/buildWidgetTimeline';
import dailyReferences from '../content/dailyReferences.json';
import {fetchPassage} from '../queries/fetchPassage';
import {getSetting} from '../stores/settings';

const TIMELINE_DAY_COUNT = 14;

/** Fills only the passage cache: a dailyVerse record means that the user saw the verse. */
async function fetchDailyVerses({bibleSource, cache}, localDate) {
  const verseRanges = Array.from({length: TIMELINE_DAY_COUNT}, (_, dayIndex) =>
    getDailyVerseRange(dailyReferences, addDays(localDate, dayIndex)),
  );
  const results = await Promise.allSettled(
    verseRanges.map(range => fetchPassage({bibleSource, cache}, range)),
  );
  return verseRanges.map((verseRange, index) => {
    const {book, chapter, verseStart, verseEnd} = verseRange;
    return {
      reference: formatReference(verseRange),
      translation: bibleSource.translation.id,
      text: results[index].value?.text ?? null,
      feedUrl: bibleSource.getPassageUrl?.(book, chapter, verseStart, verseEnd),
    };
  });
}

async function loadLastDailyVerse(recordStore) {
  const lastIds = (await recordStore.listRecordIds('dailyVerse')).slice(-1);
  await recordStore.loadRecords('dailyVerse', lastIds);
  return recordStore.getRecord('dailyVerse', lastIds[0]);
}

function getMemorizedVerses(recordStore) {
  return recordStore
    .getRecords('memoryVerse')
    .map(verseRecord =>
      selectMemoryVerse(verseRecord, {
        memorization: recordStore.getRecord('memorization', verseRecord.id),
      }),
    )
    .filter(verse => verse.status === 'memorized');
}

/** Resolves to `{timeline, hasFetchFailed}`. It writes no record. */
export async function loadWidgetTimeline(
  {services, stores, getTheme},
  localDate,
) {
  const {recordStore} = stores;
  const bibleSource = selectBibleSource(
    services.bibleSources,
    getSetting(stores, 'translation'),
  );
  const [dailyVerses, lastCachedVerse] = await Promise.all([
    fetchDailyVerses({bibleSource, cache: services.storage.cache}, localDate),
    loadLastDailyVerse(recordStore),
    recordStore.loadRecordTypes(['memoryVerse', 'memorization']),
  ]);

  const themeId = getSetting(stores, 'appTheme');
  const pinnedVerseId = getSetting(stores, 'widgetPinnedVerseId');
  const pinnedVerse = recordStore.getRecord('memoryVerse', pinnedVerseId);
  const timeline = buildWidgetTimeline({
    localDate,
    dailyVerses,
    lastCachedVerse,
    pinnedVerse,
    memorizedVerses: getMemorizedVerses(recordStore),
    isPracticeEnabled: getSetting(stores, 'practiceWidgetEnabled'),
    themeColors: {
      light: getTheme(themeId, 'light').colors,
      dark: getTheme(themeId, 'dark').colors,
    },
    appearance: getSetting(stores, 'appearance'),
  });
  return {timeline, hasFetchFailed: !pinnedVerse && !dailyVerses[0].text};
}
