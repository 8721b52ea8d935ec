import {getRecordKey} from '../../logic/records/recordKeys';
import {findRecordIssue} from '../../logic/records/recordSchemas';
import {recoverStagedWrite, writeAtomically} from './atomicWrites';
import {
  listKeysWithPrefix,
  readEntries,
  removeKeys,
  splitIntoBatches,
} from './batches';
import {createTaskQueue} from './createTaskQueue';
import {migrateStorage} from './migrateStorage';
import {
  parseStoredRecord,
  serializeOutboxMarkers,
  serializeRecords,
} from './serializeRecords';

const UNREADABLE_PREFIX = 'unreadable:';

// Bounds the parsing that happens between two turns of the event loop.
export const RECORDS_PER_READ = 250;

function assertValidRecord(record) {
  const issue = findRecordIssue(record);
  if (issue) {
    throw new TypeError(
      `Invalid ${issue.field} in record ${getRecordKey(record)}. ${issue.message}`,
    );
  }
}

/** Reads and writes records in `storage`, one AsyncStorage key each. */
export async function openRecordDatabase({storage, onWrite, onUnreadable}) {
  await migrateStorage(storage);
  await recoverStagedWrite(storage);

  const enqueueTask = createTaskQueue();
  const unreadableValues = new Map();
  // The records of a failed write, until it has been completed or discarded.
  let interruptedRecords = null;

  /** Resolves to the readable records among `keys`, tombstones included. */
  async function readRecords(keys) {
    const records = [];
    for (const batch of splitIntoBatches(keys, RECORDS_PER_READ)) {
      for (const [key, value] of await readEntries(storage, batch)) {
        const record = parseStoredRecord(key, value);
        if (record) {
          records.push(record);
          unreadableValues.delete(key);
        } else {
          unreadableValues.set(key, value);
          onUnreadable(key);
        }
      }
    }
    return records;
  }

  /** A record that takes the key of an unreadable value does not destroy it. */
  function serializeDisplacedValues(records) {
    return Object.fromEntries(
      records
        .map(getRecordKey)
        .filter(key => unreadableValues.has(key))
        .map(key => [UNREADABLE_PREFIX + key, unreadableValues.get(key)]),
    );
  }

  async function recoverInterruptedWrite() {
    const wasCommitted = await recoverStagedWrite(storage);
    if (wasCommitted) {
      onWrite(interruptedRecords);
    }
    interruptedRecords = null;
    return wasCommitted;
  }

  async function commitRecords(records, onProgress) {
    records.forEach(assertValidRecord);
    const valuesByKey = {
      ...serializeDisplacedValues(records),
      ...serializeRecords(records),
      ...serializeOutboxMarkers(records),
    };
    try {
      await writeAtomically(storage, valuesByKey, onProgress);
    } catch (error) {
      interruptedRecords = records;
      if (await recoverInterruptedWrite()) {
        return;
      }
      throw error;
    }
    onWrite(records);
  }

  /** Runs `task` after every earlier write and before every later one. */
  function runExclusively(task) {
    return enqueueTask(async () => {
      if (interruptedRecords) {
        await recoverInterruptedWrite();
      }
      return task();
    });
  }

  /** Writes all or none of the records that `planRecords` resolves to. */
  function runTransaction(planRecords, onProgress) {
    return runExclusively(async () => {
      const records = await planRecords();
      if (records.length > 0) {
        await commitRecords(records, onProgress);
      }
      return records;
    });
  }

  function removeDisplacedValues() {
    return runExclusively(async () => {
      const keys = await listKeysWithPrefix(storage, UNREADABLE_PREFIX);
      await removeKeys(storage, keys);
      unreadableValues.clear();
    });
  }

  return {readRecords, runExclusively, runTransaction, removeDisplacedValues};
}
