import {
  addMonths,
  getMonthWeeks,
  getWeekDates,
} from '../../../logic/dates/calendar';

it('starts a week on the Sunday before, across a year boundary', () => {
  expect(getWeekDates('2027-01-01')[0]).toBe('2026-12-27');
});

it('subtracts months across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it.each([
  ['2026-02', 4],
  ['2027-02', 5],
  ['2027-01', 6],
])('lays out %s in %i weeks', (month, expectedWeekCount) => {
  expect(getMonthWeeks(month)).toHaveLength(expectedWeekCount);
});

it('includes a leap day', () => {
  expect(getMonthWeeks('2028-02').flat()).toContain('2028-02-29');
});
