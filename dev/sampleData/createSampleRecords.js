import {createSampleActivity} from './createSampleActivity';
import {createSampleContext} from './createSampleContext';
import {createSampleJournal} from './createSampleJournal';
import {createSamplePrayerList} from './createSamplePrayerList';
import {createSampleVerses} from './createSampleVerses';

/**
 * Returns the stored records of someone who has used the app until `localDate`.
 * Each year has 365 journal entries, 100 verses, 30 people, 150 requests and
 * 200 blessings. Equal arguments give equal records.
 */
export function createSampleRecords({yearCount, localDate, seed}) {
  const context = createSampleContext({yearCount, localDate, seed});
  const journalEntries = createSampleJournal(context);
  return [
    ...journalEntries,
    ...createSampleActivity(context, journalEntries),
    ...createSampleVerses(context),
    ...createSamplePrayerList(context),
  ];
}
