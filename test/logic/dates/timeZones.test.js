import {
  getZonedDate,
  getZonedTime,
  getZonedTimestamp,
} from '../../../logic/dates/timeZones';

it.each([
  ['Europe/London', '2024-07-02'],
  ['America/Los_Angeles', '2024-07-01'],
])('dates 23:30 UTC on July 1 in %s as %s', (timeZone, expected) => {
  expect(getZonedDate('2024-07-01T23:30Z', timeZone)).toBe(expected);
});

it.each([
  ['Europe/London', '00:30'],
  ['Asia/Kathmandu', '05:15'],
  ['Pacific/Apia', '12:30'],
])('reads 23:30 UTC in %s as %s', (timeZone, expected) => {
  expect(getZonedTime('2024-07-01T23:30Z', timeZone)).toBe(expected);
});

it("uses Date's zone in place of an unknown zone", () => {
  expect(getZonedTime('2024-07-01T23:30Z', 'Mars/Olympus')).toBe('19:30');
});

it.each([
  ['an ordinary time', '2027-01-08', '09:00', '2027-01-08T09:00-03:00'],
  ['a time after a change', '2027-09-05', '09:00', '2027-09-05T09:00-03:00'],
  ['a skipped midnight', '2027-09-05', '00:00', '2027-09-05T01:00-03:00'],
  ['a repeated time', '2027-04-03', '23:30', '2027-04-03T23:30-03:00'],
])('finds %s in Santiago', (_description, localDate, localTime, expected) => {
  expect(getZonedTimestamp(localDate, localTime, 'America/Santiago')).toBe(
    Date.parse(expected),
  );
});
