import {applyEdit} from './applyEdit';
import {getRecordKey} from './recordKeys';

/**
 * Applies `edits` in order over `storedRecords`, a Map by record key. Returns
 * the last version of each edited record, and the conflict copies.
 */
export function planEdits(storedRecords, edits, editContext) {
  const editedRecords = new Map();
  const conflictCopies = [];
  for (const edit of edits) {
    const key = getRecordKey(edit);
    const storedRecord = editedRecords.get(key) ?? storedRecords.get(key);
    const [record, conflictCopy] = applyEdit(storedRecord, edit, editContext);
    if (record) {
      editedRecords.set(key, record);
    }
    if (conflictCopy) {
      conflictCopies.push(conflictCopy);
    }
  }
  return {records: Array.from(editedRecords.values()), conflictCopies};
}
