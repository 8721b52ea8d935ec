import {addDays, createDate, getLocalDate} from './localDates';

/** Returns the next `count` epoch times after `now` at which the clock reads `localTime`. */
export function getUpcomingTimestamps(localTime, now, count) {
  const localDate = getLocalDate(now);
  return Array.from({length: count + 1}, (_, dayOffset) =>
    createDate(addDays(localDate, dayOffset), localTime).getTime(),
  )
    .filter(timestamp => timestamp > now)
    .slice(0, count);
}
