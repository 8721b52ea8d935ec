import moment from 'moment';

import {translate} from '../localization/translate';
import {countDaysBetween} from './localDates';

/** `formatName` is a key of `dates.formats` in the translations. */
export function formatDate(localDate, formatName) {
  return moment
    .utc(Date.parse(localDate))
    .format(translate(`dates.formats.${formatName}`));
}

export function formatTime(localTime, uses24HourClock) {
  const formatName = uses24HourClock ? 'time24Hour' : 'time12Hour';
  return moment
    .utc(localTime, 'HH:mm')
    .format(translate(`dates.formats.${formatName}`));
}

/** Returns "Today", "Yesterday", a weekday of the last week, or a short date. */
export function formatRelativeDate(localDate, today) {
  const elapsedDays = countDaysBetween(localDate, today);
  if (elapsedDays === 0) {
    return translate('dates.today');
  }
  if (elapsedDays === 1) {
    return translate('dates.yesterday');
  }
  if (elapsedDays > 1 && elapsedDays < 7) {
    return formatDate(localDate, 'weekday');
  }
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatDate(localDate, isSameYear ? 'shortMonthDay' : 'shortDate');
}
