import {compareCodeUnits} from '../text/compareCodeUnits';

/** Returns the localDate of an entry, blessing or answer; else undefined. */
export function getRecordDate(record) {
  return record.date ?? record.answeredAt;
}

function getSortKey(record) {
  return getRecordDate(record) ?? record.createdAt;
}

export function compareNewestFirst(first, second) {
  return compareCodeUnits(getSortKey(second), getSortKey(first));
}

/** Returns the `count` newest records in order, without the cost of sorting all. */
export function selectNewestRecords(records, count) {
  const sortKeys = records.map(getSortKey);
  const newestRecords = [];
  while (newestRecords.length < Math.min(count, records.length)) {
    const maxKey = sortKeys.reduce((max, key) => (key > max ? key : max));
    const index = sortKeys.indexOf(maxKey);
    newestRecords.push(records[index]);
    sortKeys[index] = '';
  }
  return newestRecords;
}
