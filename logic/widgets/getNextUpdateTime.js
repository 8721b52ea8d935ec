import {addDays, createDate, getLocalDate} from '../dates/localDates';

const RETRY_DELAY_MS = 15 * 60 * 1000;

/** Returns the next local midnight or an earlier retry. Times are epoch milliseconds. */
export function getNextUpdateTime({now, hasFetchFailed}) {
  const midnight = createDate(addDays(getLocalDate(now), 1), '00:00').getTime();
  return hasFetchFailed ? Math.min(midnight, now + RETRY_DELAY_MS) : midnight;
}
