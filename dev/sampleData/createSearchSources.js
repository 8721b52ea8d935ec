import {isLiveRecord} from '../../logic/records/recordFields';

/** Returns the `sources` parameter of createRecordSearch for `records`. */
export function createSearchSources(records) {
  const listRecords = type => records.filter(record => record.type === type);
  const mapRecords = type =>
    new Map(listRecords(type).map(record => [record.id, record]));
  return {
    memoryVerses: listRecords('memoryVerse').filter(isLiveRecord),
    personMap: mapRecords('person'),
    requestMap: mapRecords('prayerRequest'),
    answerMap: mapRecords('prayerAnswer'),
    blessings: listRecords('blessing').filter(isLiveRecord),
    journalEntries: listRecords('journalEntry').filter(isLiveRecord),
  };
}
