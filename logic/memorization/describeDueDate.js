import {countDaysBetween} from '../dates/localDates';
import {translate} from '../localization/translate';

/** Returns "Due today", "Tomorrow", or the time left in days, weeks or months. */
export function describeDueDate(dueDate, localDate) {
  const dayCount = countDaysBetween(localDate, dueDate ?? localDate);
  if (dayCount <= 0) {
    return translate('dueDates.today');
  }
  if (dayCount < 14) {
    return translate('dueDates.days', {count: dayCount});
  }
  if (dayCount < 60) {
    return translate('dueDates.weeks', {count: Math.round(dayCount / 7)});
  }
  return translate('dueDates.months', {count: Math.round(dayCount / 30)});
}
