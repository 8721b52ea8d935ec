import {compareCodeUnits} from '../text/compareCodeUnits';

/** Returns the localDate of an entry, blessing or answer; else undefined. */
export function getRecordDate(record) {
  return record.date ?? record.answeredAt;
}

export function compareNewestFirst(first, second) {
  return compareCodeUnits(
    getRecordDate(second) ?? second.createdAt,
    getRecordDate(first) ?? first.createdAt,
  );
}
