import {formatDate} from '../../../logic/dates/formatDates';
import {addDays, isLocalDate} from '../../../logic/dates/localDates';

export default [
  {
    name: 'adds a day to a date',
    run: () => addDays('2028-02-28', 1),
    expected: '2028-02-29',
  },
  {
    name: 'rejects February 30',
    run: () => isLocalDate('2027-02-30'),
    expected: false,
  },
  {
    name: 'formats a date',
    run: () => formatDate('2027-01-08', 'weekdayMonthDay'),
    expected: 'Friday, January 8',
  },
];
