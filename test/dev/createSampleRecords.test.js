import {createSampleRecords} from '../../dev/sampleData/createSampleRecords';
import {convertHtmlToMarkdown} from '../../logic/journal/convertHtmlToMarkdown';
import {convertMarkdownToHtml} from '../../logic/journal/convertMarkdownToHtml';
import {createJournalEntryFields} from '../../logic/journal/createJournalEntryFields';
import {getDueVerses} from '../../logic/memorization/reviewSchedule';
import {isLiveRecord} from '../../logic/records/recordFields';
import {getRecordKey} from '../../logic/records/recordKeys';
import {findRecordIssue, RECORD_TYPES} from '../../logic/records/recordSchemas';
import {selectStreaks} from '../../logic/streaks/monthlyActivity';

const OPTIONS = {yearCount: 1, localDate: '2027-01-08', seed: 1};
const records = createSampleRecords(OPTIONS);

function getLiveRecords(type) {
  return records.filter(record => record.type === type && isLiveRecord(record));
}

it('creates only valid records', () => {
  expect(records.map(findRecordIssue).filter(Boolean)).toEqual([]);
});

it('gives each record its own key', () => {
  expect(new Set(records.map(getRecordKey)).size).toBe(records.length);
});

it('covers every record type except conflictCopy', () => {
  const missingTypes = RECORD_TYPES.filter(
    type => getLiveRecords(type).length === 0,
  );

  expect(missingTypes).toEqual(['conflictCopy']);
});

it.each([
  ['journalEntry', 365],
  ['memoryVerse', 100],
  ['person', 30],
  ['prayerRequest', 150],
  ['blessing', 200],
])('creates a year of %s records', (type, expectedCount) => {
  expect(getLiveRecords(type)).toHaveLength(expectedCount);
});

it('returns the same records for the same seed', () => {
  expect(createSampleRecords(OPTIONS)).toEqual(records);
});

it('gives entries the fields that the journal derives from their body', () => {
  const entries = getLiveRecords('journalEntry').slice(0, 120);

  expect(entries).toMatchObject(
    entries.map(({date, body}) => createJournalEntryFields(date, body)),
  );
});

it('writes entries in the Markdown that the editor saves', () => {
  const bodies = getLiveRecords('journalEntry')
    .slice(0, 24)
    .map(entry => entry.body);

  expect(bodies.map(convertMarkdownToHtml).map(convertHtmlToMarkdown)).toEqual(
    bodies,
  );
});

it('has three reviews due today', () => {
  const memorizations = getLiveRecords('memorization');

  expect(getDueVerses(memorizations, OPTIONS.localDate)).toHaveLength(3);
});

it('has current streaks, and leaves today’s entry unwritten', () => {
  const activities = getLiveRecords('monthlyActivity');

  expect(selectStreaks(activities, OPTIONS.localDate)).toMatchObject({
    reading: {current: 11},
    prayer: {current: 8},
    journal: {current: 3, lastDate: '2027-01-07'},
  });
});
