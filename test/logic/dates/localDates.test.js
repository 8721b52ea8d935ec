import {
  addDays,
  countDaysBetween,
  createDate,
  getDayOfYear,
  getLocalDate,
  getLocalTime,
  getWeekday,
  isLocalDate,
} from '../../../logic/dates/localDates';

it('reads the date in the local time zone, not in UTC', () => {
  expect(getLocalDate('2027-01-09T03:00:00Z')).toBe('2027-01-08');
});

it('reads the time in the local time zone', () => {
  expect(getLocalTime('2027-01-09T03:05:00Z')).toBe('22:05');
});

it('creates a Date at the local time on the day of a clock change', () => {
  expect(createDate('2027-03-14', '09:00').toISOString()).toBe(
    '2027-03-14T13:00:00.000Z',
  );
});

it.each([
  ['2027-11-07', 1, '2027-11-08'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('adds to %s %i day and returns %s', (localDate, dayCount, expected) => {
  expect(addDays(localDate, dayCount)).toBe(expected);
});

it('counts whole days across a clock change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it('numbers Sunday as weekday 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

it('numbers the last day of a leap year 366', () => {
  expect(getDayOfYear('2028-12-31')).toBe(366);
});

it.each([
  ['2027-01-08', true],
  ['2027-02-30', false],
  ['2027-13-01', false],
  ['1/8/2027', false],
])('validates %s as %s', (text, expected) => {
  expect(isLocalDate(text)).toBe(expected);
});
