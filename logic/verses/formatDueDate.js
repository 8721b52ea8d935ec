import {countDaysBetween} from '../dates/localDates';
import {translate} from '../localization/translate';

const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30;

/** A `dueDate` that is past or null reads "Due today". */
export function formatDueDate(dueDate, localDate) {
  const dayCount = countDaysBetween(localDate, dueDate ?? localDate);
  if (dayCount <= 0) {
    return translate('dueDates.today');
  }
  if (dayCount < 2 * DAYS_PER_WEEK) {
    return translate('dueDates.inDays', {count: dayCount});
  }
  if (dayCount < 2 * DAYS_PER_MONTH) {
    return translate('dueDates.inWeeks', {
      count: Math.round(dayCount / DAYS_PER_WEEK),
    });
  }
  return translate('dueDates.inMonths', {
    count: Math.round(dayCount / DAYS_PER_MONTH),
  });
}
