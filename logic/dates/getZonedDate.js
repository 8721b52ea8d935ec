import {getLocalDate} from './localDates';

// Creating a formatter costs far more than using one.
const formattersByTimeZone = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  } catch {
    return null;
  }
}

/**
 * Returns the localDate of `instant` in the IANA `timeZone`, or in the device's
 * zone if `timeZone` is undefined or unknown to the system.
 */
export function getZonedDate(instant, timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createFormatter(timeZone));
  }
  const formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    return getLocalDate(instant);
  }
  const [month, day, year] = formatter.format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}
