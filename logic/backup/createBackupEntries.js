import {selectPeople} from '../prayer/people';
import {getLiveRecord, selectPrayerRequests} from '../prayer/prayerRequests';
import {isLiveRecord} from '../records/recordFields';
import {selectStreaks} from '../streaks/monthlyActivity';
import {addPracticeCounts, selectMemoryVerse} from '../verses/memoryVerses';
import {ARRAY_NAMES_BY_TYPE, SCHEMA_VERSION} from './backupFormat';

function createRecordMaps(records) {
  const recordMaps = Object.fromEntries(
    Object.keys(ARRAY_NAMES_BY_TYPE).map(type => [type, new Map()]),
  );
  for (const record of records) {
    recordMaps[record.type]?.set(record.id, record);
  }
  return recordMaps;
}

function getLiveRecords(recordMap) {
  return Array.from(recordMap.values()).filter(isLiveRecord);
}

function selectMemoryVerses(recordMaps, pinnedVerseId) {
  const statsByVerseId = new Map();
  for (const stats of getLiveRecords(recordMaps.practiceStats)) {
    const otherStats = statsByVerseId.get(stats.verseId) ?? [];
    statsByVerseId.set(stats.verseId, [...otherStats, stats]);
  }
  return getLiveRecords(recordMaps.memoryVerse).map(verse => {
    const memorization = getLiveRecord(recordMaps.memorization, verse.id);
    return addPracticeCounts(
      selectMemoryVerse(verse, {memorization, pinnedVerseId}),
      statsByVerseId.get(verse.id) ?? [],
    );
  });
}

// Deleted records are left out, except for a parent that still has a live child.
function createRecordArrays(records, {pinnedVerseId, personOrder}) {
  const recordMaps = createRecordMaps(records);
  const prayerMaps = {
    personMap: recordMaps.person,
    requestMap: recordMaps.prayerRequest,
    answerMap: recordMaps.prayerAnswer,
    activityMap: recordMaps.prayerActivity,
  };
  const liveRecordArrays = Object.entries(ARRAY_NAMES_BY_TYPE).map(
    ([type, arrayName]) => [arrayName, getLiveRecords(recordMaps[type])],
  );
  return {
    ...Object.fromEntries(liveRecordArrays),
    memoryVerses: selectMemoryVerses(recordMaps, pinnedVerseId),
    people: selectPeople({...prayerMaps, personOrder}),
    prayerRequests: selectPrayerRequests(prayerMaps),
  };
}

/**
 * Returns the `{path, text}` entries of a backup zip. `records` includes the
 * tombstones, and `settings` holds the current value of every setting.
 */
export function createBackupEntries(
  records,
  {exportedAt, localDate, settings, carouselState},
) {
  const arrays = createRecordArrays(records, settings);
  const data = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    settings,
    carouselState,
    streaks: Object.values(selectStreaks(arrays.monthlyActivities, localDate)),
    ...arrays,
  };
  return [
    {path: 'data.json', text: JSON.stringify(data, null, 1)},
    ...arrays.journalEntries.map(({id, body}) => ({
      path: `journal/${id}.md`,
      text: `${body}\n`,
    })),
  ];
}
