import {describeDueDate} from '../../../logic/memorization/describeDueDate';

it.each([
  ['2026-12-01', 'Due today'],
  ['2027-01-08', 'Due today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-21', 'In 13 days'],
  ['2027-01-29', 'In 3 weeks'],
  ['2027-07-08', 'In 6 months'],
])('describes %s on 8 January 2027 as “%s”', (dueDate, expectedText) => {
  expect(describeDueDate(dueDate, '2027-01-08')).toBe(expectedText);
});
