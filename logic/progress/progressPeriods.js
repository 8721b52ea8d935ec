import {addMonths, getMonth} from '../dates/calendar';
import {formatDate} from '../dates/formatDates';

const MONTHS_PER_PERIOD = 12;

/** Returns twelve months, oldest first, that end `yearsAgo` years before `localDate`. */
export function getPeriodMonths(localDate, yearsAgo) {
  const firstMonth = addMonths(
    getMonth(localDate),
    1 - (yearsAgo + 1) * MONTHS_PER_PERIOD,
  );
  return Array.from({length: MONTHS_PER_PERIOD}, (_, offset) =>
    addMonths(firstMonth, offset),
  );
}

/** Returns, for each of `months`, how many of `localDates` fall in it. */
export function countDatesByMonth(localDates, months) {
  return months.map(
    month => localDates.filter(date => date.startsWith(month)).length,
  );
}

/** Returns, for each of `months`, how many of `localDates` fall in or before it. */
export function countDatesThroughMonth(localDates, months) {
  return months.map(
    month => localDates.filter(date => getMonth(date) <= month).length,
  );
}

export function formatMonth(month, formatName) {
  return formatDate(`${month}-01`, formatName);
}

/** Returns the spoken form of a monthly chart: "May 2026: 3, June 2026: 5". */
export function describeMonthlyValues(months, values) {
  return months
    .map(
      (month, index) => `${formatMonth(month, 'monthYear')}: ${values[index]}`,
    )
    .join(', ');
}
