import moment from 'moment';

// A localDate is a `YYYY-MM-DD` string. Arithmetic uses UTC day numbers, so it
// is independent of the time zone and of daylight saving.
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
const LOCAL_TIME_FORMAT = 'HH:mm';

/** `instant` is a Date, an ISO timestamp or epoch milliseconds. */
export function getLocalDate(instant) {
  return moment(new Date(instant)).format(LOCAL_DATE_FORMAT);
}

/** Returns the local time of `instant` as `HH:mm`. */
export function getLocalTime(instant) {
  return moment(new Date(instant)).format(LOCAL_TIME_FORMAT);
}

/** Returns the Date at `localTime` on `localDate` in the device's time zone. */
export function createDate(localDate, localTime) {
  return moment(`${localDate}T${localTime}`).toDate();
}

export function getEpochDay(localDate) {
  return Date.parse(localDate) / MILLISECONDS_PER_DAY;
}

export function addDays(localDate, dayCount) {
  const epochDay = getEpochDay(localDate) + dayCount;
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(localDate) {
  return new Date(localDate).getUTCDay();
}

/** Returns 1 for January 1 through 366 for December 31 of a leap year. */
export function getDayOfYear(localDate) {
  return moment.utc(localDate).dayOfYear();
}

export function isLocalDate(text) {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    !Number.isNaN(getEpochDay(text)) &&
    addDays(text, 0) === text
  );
}
