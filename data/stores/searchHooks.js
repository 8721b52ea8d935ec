import {useMemo} from 'react';

import {summarizeRecord} from '../../logic/search/summarizeRecord';
import {useRecordMap, useRecords} from './recordHooks';

/** Returns the `sources` of createRecordSearch, or undefined while they load. */
export function useSearchSources() {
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
    return Object.values(sources).every(Boolean) ? sources : undefined;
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
