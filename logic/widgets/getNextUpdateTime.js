import {addDays} from '../dates/localDates';
import {getZonedDate, getZonedTimestamp} from '../dates/timeZones';

const RETRY_DELAY_MS = 15 * 60 * 1000;

/** Returns the next local midnight or an earlier retry. Times are epoch milliseconds. */
export function getNextUpdateTime({now, timeZone, hasFetchFailed}) {
  const tomorrow = addDays(getZonedDate(now, timeZone), 1);
  const midnight = getZonedTimestamp(tomorrow, '00:00', timeZone);
  return hasFetchFailed ? Math.min(midnight, now + RETRY_DELAY_MS) : midnight;
}
