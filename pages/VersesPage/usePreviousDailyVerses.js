import {useState} from 'react';

import {useLocalDate} from '../../data/stores/clockStore';
import {useRecordIds, useRecordsById} from '../../data/stores/recordHooks';

const PAGE_SIZE = 30;

/** Returns the daily verses before today, newest first, read a page at a time. */
export function usePreviousDailyVerses() {
  const localDate = useLocalDate();
  const sortedDates = useRecordIds('dailyVerse') ?? [];
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [loadedRecords, setLoadedRecords] = useState([]);

  const endIndex = sortedDates.findLastIndex(date => date < localDate) + 1;
  const startIndex = Math.max(0, endIndex - limit);
  const records = useRecordsById(
    'dailyVerse',
    sortedDates.slice(startIndex, endIndex).reverse(),
  );
  const hasNextPage = records !== undefined && startIndex > 0;

  // The loaded rows stay on screen while the next page is read.
  if (records && records !== loadedRecords) {
    setLoadedRecords(records);
  }
  // A page of tombstones adds no row, so the list would not ask for another.
  if (hasNextPage && !records.slice(-PAGE_SIZE).some(Boolean)) {
    setLimit(limit * 2);
  }

  function loadNextPage() {
    if (hasNextPage) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return {
    dailyVerses: loadedRecords.filter(Boolean),
    isLoading: !records,
    loadNextPage,
  };
}
