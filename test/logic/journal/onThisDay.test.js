import {
  createAnniversaryPredicate,
  groupByYearsAgo,
  selectOnThisDay,
} from '../../../logic/journal/onThisDay';

it.each([
  ['2027-01-08', '2018-01-08', true],
  ['2027-01-08', '2027-01-08', false],
  ['2027-01-08', '2026-11-08', false],
  ['2027-02-28', '2024-02-29', true],
  ['2028-02-28', '2024-02-29', false],
])('on %s, %s is an anniversary: %s', (today, localDate, expected) => {
  expect(createAnniversaryPredicate(today)(localDate)).toBe(expected);
});

it('groups entries, answers and blessings by year, latest first', () => {
  const entry = {type: 'journalEntry', date: '2024-01-08'};
  const answer = {type: 'prayerAnswer', answeredAt: '2026-01-08'};
  const blessing = {type: 'blessing', date: '2024-01-08'};

  const records = selectOnThisDay([entry, answer, blessing], '2027-01-08');

  expect(groupByYearsAgo(records, '2027-01-08')).toEqual([
    {title: '1 year ago', records: [answer]},
    {title: '3 years ago', records: [entry, blessing]},
  ]);
});
