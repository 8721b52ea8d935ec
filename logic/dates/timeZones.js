import moment from 'moment';

// `timeZone` is an IANA name. Hermes keeps the zone of its launch for Date's
// local fields, so code that must follow travel passes the current zone here.
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

// Creating a formatter costs far more than using one.
const formattersByTimeZone = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  } catch {
    return null;
  }
}

/** Returns a UTC moment with the fields of a clock in `timeZone`, or in Date's zone if that is unknown. */
function getClockTime(instant, timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createFormatter(timeZone));
  }
  const formatter = formattersByTimeZone.get(timeZone);
  const date = new Date(instant);
  return formatter
    ? moment.utc(formatter.format(date), 'MM/DD/YYYY, hh:mm A')
    : moment(date).utc(true);
}

function getUtcOffsetMs(timestamp, timeZone) {
  return getClockTime(timestamp, timeZone).valueOf() - timestamp;
}

/** `instant` is a Date, an ISO timestamp or epoch milliseconds. */
export function getZonedDate(instant, timeZone) {
  return getClockTime(instant, timeZone).format('YYYY-MM-DD');
}

export function getZonedTime(instant, timeZone) {
  return getClockTime(instant, timeZone).format('HH:mm');
}

/**
 * Returns the epoch milliseconds of `localTime` on `localDate`. At a clock
 * change, a skipped time moves forward and a repeated time is the first one.
 */
export function getZonedTimestamp(localDate, localTime, timeZone) {
  const clockMs = Date.parse(`${localDate}T${localTime}:00Z`);
  const [withOldOffset, withNewOffset] = [
    clockMs - getUtcOffsetMs(clockMs - MILLISECONDS_PER_DAY, timeZone),
    clockMs - getUtcOffsetMs(clockMs + MILLISECONDS_PER_DAY, timeZone),
  ];
  const isMatch = timestamp => getZonedTime(timestamp, timeZone) === localTime;
  return [withOldOffset, withNewOffset].find(isMatch) ?? withOldOffset;
}
