import {addDays} from './localDates';
import {getZonedDate, getZonedTimestamp} from './timeZones';

/** Returns the next `count` epoch times after `now` at which the clock reads `localTime`. */
export function getUpcomingTimestamps({localTime, timeZone, now, count}) {
  const localDate = getZonedDate(now, timeZone);
  return Array.from({length: count + 1}, (_, dayOffset) =>
    getZonedTimestamp(addDays(localDate, dayOffset), localTime, timeZone),
  )
    .filter(timestamp => timestamp > now)
    .slice(0, count);
}
