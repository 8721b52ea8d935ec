import {getYear} from '../dates/calendar';
import {addDays} from '../dates/localDates';
import {translate} from '../localization/translate';
import {compareNewestFirst, getRecordDate} from '../search/recordDates';

/**
 * Returns a predicate for dates on the month and day of `today` in an earlier
 * year. February 29 falls on February 28 in a common year.
 */
export function createAnniversaryPredicate(today) {
  const monthDay = today.slice(4);
  const includesLeapDay =
    monthDay === '-02-28' && addDays(today, 1).endsWith('-03-01');
  return localDate =>
    localDate < today &&
    (localDate.endsWith(monthDay) ||
      (includesLeapDay && localDate.endsWith('-02-29')));
}

/** `records` are entries, answers and blessings. The result is newest first. */
export function selectOnThisDay(records, today) {
  const isAnniversary = createAnniversaryPredicate(today);
  return records
    .filter(record => isAnniversary(getRecordDate(record)))
    .sort(compareNewestFirst);
}

/** Returns `[{title, records}]` with one group per year, in the order of `records`. */
export function groupByYearsAgo(records, today) {
  const countYears = record => getYear(today) - getYear(getRecordDate(record));
  return [...new Set(records.map(countYears))].map(count => ({
    title: translate('onThisDayPage.yearsAgo', {count}),
    records: records.filter(record => countYears(record) === count),
  }));
}
