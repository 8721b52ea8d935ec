import {getRecordKey} from './recordKeys';

/**
 * Applies `items` (edits or records) in order over `storedRecords`, a Map by
 * record key. `applyItem(storedRecord, item)` returns `{record, conflictCopy}`,
 * either of which may be absent.
 */
export function planWrites(storedRecords, items, applyItem) {
  const records = new Map();
  const conflictCopies = [];
  for (const item of items) {
    const key = getRecordKey(item);
    const storedRecord = records.get(key) ?? storedRecords.get(key) ?? null;
    const {record, conflictCopy} = applyItem(storedRecord, item);
    if (record) {
      records.set(key, record);
    }
    if (conflictCopy) {
      conflictCopies.push(conflictCopy);
    }
  }
  return {
    records: Array.from(records.values()),
    conflictCopies: conflictCopies.filter(
      conflictCopy => !records.has(getRecordKey(conflictCopy)),
    ),
  };
}
