import {parseDayOneJournal} from '../../../logic/importers/parseDayOneJournal';
import {parseImportFile} from '../../../logic/importers/parseImportFile';
import {readFixture} from '../../readFixture';

const result = parseImportFile(readFixture('imports/day-one.json'));

it('dates each entry in its own time zone', () => {
  expect(result.journalEntries.map(entry => entry.date)).toEqual([
    '2024-07-02',
    '2024-07-05',
  ]);
});

it('joins the entries of one date in time order, without media or escapes', () => {
  expect(result.journalEntries[0].body).toBe(
    '# Past midnight\n\nStill **awake**\n\nEvening at the café. Well-earned rest!',
  );
});

it('reports an entry that has no text', () => {
  expect(result.skippedRows).toMatchObject([
    {label: 'July 4, 2024', reason: 'This entry has no text.'},
  ]);
});

it('counts a photo that is both linked and listed once', () => {
  expect(result.omittedMediaCount).toBe(1);
});

it('keeps the escapes that stop text from becoming a list', () => {
  const text = '1\\. First\n\\- second';
  const entries = [{creationDate: '2024-07-01T12:00:00Z', text}];

  expect(parseDayOneJournal({entries}).journalEntries[0].body).toBe(text);
});

it.each([
  ['GMT+0530', '2024-07-01T18:45:00Z', '2024-07-02'],
  ['GMT-0800', '2024-07-02T07:00:00Z', '2024-07-01'],
])(
  'dates an entry at the offset %s',
  (timeZone, creationDate, expectedDate) => {
    const entries = [{creationDate, timeZone, text: 'Landed'}];

    expect(parseDayOneJournal({entries}).journalEntries[0].date).toBe(
      expectedDate,
    );
  },
);

it('uses the device’s time zone for an unknown one', () => {
  const entries = [
    {creationDate: '2024-07-02T01:00:00Z', timeZone: 'Mars/Gale', text: 'Hi'},
  ];

  expect(parseDayOneJournal({entries}).journalEntries[0].date).toBe(
    '2024-07-01',
  );
});

it('reports an entry whose date is ambiguous', () => {
  const entries = [{creationDate: '01/02/2024', text: 'Snow'}];

  expect(parseDayOneJournal({entries}).skippedRows).toMatchObject([
    {label: 'Snow', reason: 'This entry has no date that can be read.'},
  ]);
});
