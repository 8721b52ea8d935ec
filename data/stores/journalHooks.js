import {useMemo} from 'react';

import {getJournalPrompt} from '../../logic/journal/getJournalPrompt';
import {
  createAnniversaryPredicate,
  selectOnThisDay,
} from '../../logic/journal/onThisDay';
import {isVerseRangeQuoted} from '../../logic/journal/quotes';
import {translate} from '../../logic/localization/translate';
import {compareNewestFirst} from '../../logic/search/recordDates';
import {
  useRecordIds,
  useRecordMap,
  useRecords,
  useRecordsById,
} from './recordHooks';
import {useSetting} from './settings';

/** Returns the day's prompt, or a fixed invitation if prompts are off. */
export function useJournalPrompt(localDate) {
  return useSetting('journalPromptsEnabled')
    ? getJournalPrompt(localDate)
    : translate('journalPage.invitation');
}

/** Returns the entries that quote any verse of the range, newest first. */
export function useVerseEntries({book, chapter, verseStart, verseEnd}) {
  const journalEntries = useRecords('journalEntry');
  return useMemo(() => {
    const verseRange = {book, chapter, verseStart, verseEnd};
    return journalEntries
      ?.filter(journalEntry => isVerseRangeQuoted(journalEntry, verseRange))
      .sort(compareNewestFirst);
  }, [book, chapter, journalEntries, verseEnd, verseStart]);
}

/** Returns the entries, answers and blessings of this day in earlier years. */
export function useOnThisDay(today) {
  const entryDates = useRecordIds('journalEntry');
  const anniversaryDates = useMemo(
    () => entryDates?.filter(createAnniversaryPredicate(today)) ?? [],
    [entryDates, today],
  );
  const journalEntries = useRecordsById('journalEntry', anniversaryDates);
  const requestMap = useRecordMap('prayerRequest');
  const answers = useRecords('prayerAnswer');
  const blessings = useRecords('blessing');

  return useMemo(() => {
    if (!(entryDates && journalEntries && requestMap && answers && blessings)) {
      return undefined;
    }
    const records = [
      ...journalEntries.filter(Boolean),
      // Sync can deliver an answer before its request.
      ...answers.filter(answer => requestMap.has(answer.id)),
      ...blessings,
    ];
    return selectOnThisDay(records, today);
  }, [answers, blessings, entryDates, journalEntries, requestMap, today]);
}
