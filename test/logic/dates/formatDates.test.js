import {formatRelativeDate, formatTime} from '../../../logic/dates/formatDates';

it.each([
  ['2027-01-20', 'Today'],
  ['2027-01-19', 'Yesterday'],
  ['2027-01-14', 'Thursday'],
  ['2027-01-13', 'Jan 13'],
  ['2026-12-25', 'Dec 25, 2026'],
])('formats %s as "%s" on January 20, 2027', (localDate, expected) => {
  expect(formatRelativeDate(localDate, '2027-01-20')).toBe(expected);
});

it.each([
  [false, '7:30 PM'],
  [true, '19:30'],
])('formats a time with uses24HourClock %s', (uses24HourClock, expected) => {
  expect(formatTime('19:30', uses24HourClock)).toBe(expected);
});
