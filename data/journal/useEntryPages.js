import {useEffect, useMemo, useState} from 'react';

import {getMonth} from '../../logic/dates/calendar';
import {useRecordIds, useRecordsById} from '../stores/recordHooks';

const PAGE_SIZE = 20;
const FIRST_PAGE = {targetEntryCount: PAGE_SIZE, dateCount: PAGE_SIZE};

function countDatesThroughMonth(sortedDates, month) {
  return month === null
    ? sortedDates.length
    : sortedDates.findLastIndex(date => getMonth(date) <= month) + 1;
}

/**
 * Reads entries a page at a time, backwards from the end of `selectedMonth`, or
 * from the newest if it is null. `journalEntries` is undefined until the first
 * page loads, and keeps its value while another loads.
 */
export function useEntryPages() {
  const [range, setRange] = useState({selectedMonth: null, ...FIRST_PAGE});
  const [loadedRecords, setLoadedRecords] = useState();
  const allDates = useRecordIds('journalEntry');
  const endIndex = countDatesThroughMonth(allDates ?? [], range.selectedMonth);
  const startIndex = Math.max(0, endIndex - range.dateCount);
  const dates = allDates?.slice(startIndex, endIndex).reverse() ?? [];
  const records = useRecordsById('journalEntry', dates);

  if (allDates && records && records !== loadedRecords) {
    setLoadedRecords(records);
  }
  const journalEntries = useMemo(
    () => loadedRecords?.filter(Boolean),
    [loadedRecords],
  );

  // The dates include those of deleted entries, so a page may need more of them.
  const hasEarlierDates = startIndex > 0;
  useEffect(() => {
    const entryCount = records?.filter(Boolean).length;
    if (records && hasEarlierDates && entryCount < range.targetEntryCount) {
      const deletedCount = records.length - entryCount;
      setRange({
        ...range,
        dateCount: records.length + PAGE_SIZE + deletedCount,
      });
    }
  }, [hasEarlierDates, range, records]);

  const isSkippingDeleted =
    journalEntries?.length === 0 && (hasEarlierDates || !records);
  return {
    journalEntries: isSkippingDeleted ? undefined : journalEntries,
    selectedMonth: range.selectedMonth,
    selectMonth: selectedMonth => setRange({selectedMonth, ...FIRST_PAGE}),
    loadNextPage: () => {
      if (journalEntries && hasEarlierDates) {
        setRange({
          ...range,
          targetEntryCount: journalEntries.length + PAGE_SIZE,
        });
      }
    },
  };
}
