import {useMemo} from 'react';

import {createRecordSearch} from '../../logic/search/createRecordSearch';
import {summarizeRecord} from '../../logic/search/summarizeRecord';
import {useRecordMap, useRecords} from './recordHooks';

/** Returns `searchRecords(query)`, or undefined while the records load. */
export function useRecordSearch() {
  const memoryVerses = useRecords('memoryVerse');
  const personMap = useRecordMap('person');
  const requestMap = useRecordMap('prayerRequest');
  const answerMap = useRecordMap('prayerAnswer');
  const blessings = useRecords('blessing');
  const journalEntries = useRecords('journalEntry');

  return useMemo(() => {
    const sources = {
      memoryVerses,
      personMap,
      requestMap,
      answerMap,
      blessings,
      journalEntries,
    };
    const isLoaded = Object.values(sources).every(Boolean);
    return isLoaded ? createRecordSearch(sources) : undefined;
  }, [
    answerMap,
    blessings,
    journalEntries,
    memoryVerses,
    personMap,
    requestMap,
  ]);
}

/** Returns `{title, text}`, or undefined while people and requests load. */
export function useRecordSummary(record) {
  const personMap = useRecordMap('person');
  const requestMap = useRecordMap('prayerRequest');
  return (
    personMap && requestMap && summarizeRecord(record, {personMap, requestMap})
  );
}
