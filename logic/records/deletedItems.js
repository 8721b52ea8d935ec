import {countDaysBetween, getLocalDate} from '../dates/localDates';
import {compareCodeUnits} from '../text/compareCodeUnits';
import {hasTypedText} from './recordFields';
import {getRecordKey, indexRecordsByKey} from './recordKeys';

const RETENTION_DAYS = 30;

const PARENT_KEY_GETTERS = {
  collectionMembership: ({collectionId}) =>
    getRecordKey({type: 'collection', id: collectionId}),
  prayerAnswer: ({id}) => getRecordKey({type: 'prayerRequest', id}),
  prayerRequest: ({personId}) => getRecordKey({type: 'person', id: personId}),
};

function getParentKey(record) {
  return PARENT_KEY_GETTERS[record.type]?.(record);
}

/** Returns 0 on the last day on which `tombstone` can be restored. */
export function countRemainingDays(tombstone, localDate) {
  return (
    RETENTION_DAYS -
    countDaysBetween(getLocalDate(tombstone.deletedAt), localDate)
  );
}

/** Leaves out the deleted people and requests that a live child keeps visible. */
export function getHiddenTombstones(tombstones, visibleRequests) {
  const visibleKeys = new Set(
    visibleRequests.flatMap(request => [
      getRecordKey(request),
      getParentKey(request),
    ]),
  );
  return tombstones.filter(
    tombstone => !visibleKeys.has(getRecordKey(tombstone)),
  );
}

/** Returns the topmost record that was deleted in the same action as `tombstone`. */
function findDeletionRoot(tombstone, tombstonesByKey) {
  const parent = tombstonesByKey.get(getParentKey(tombstone));
  return parent?.deletedAt === tombstone.deletedAt
    ? findDeletionRoot(parent, tombstonesByKey)
    : tombstone;
}

function hasListedContent(record) {
  return (
    ['conflictCopy', 'memoryVerse'].includes(record.type) ||
    hasTypedText(record)
  );
}

/**
 * Returns `{key, record, tombstones}` for each deletion, latest first. `tombstones`
 * is `record` and the children that were deleted with it.
 */
export function selectDeletedItems(hiddenTombstones) {
  const tombstonesByKey = indexRecordsByKey(hiddenTombstones);
  const itemsByKey = new Map();
  for (const tombstone of hiddenTombstones) {
    const record = findDeletionRoot(tombstone, tombstonesByKey);
    const key = getRecordKey(record);
    if (!itemsByKey.has(key)) {
      itemsByKey.set(key, {key, record, tombstones: []});
    }
    itemsByKey.get(key).tombstones.push(tombstone);
  }
  return Array.from(itemsByKey.values())
    .filter(item => item.tombstones.some(hasListedContent))
    .sort((first, second) =>
      compareCodeUnits(second.record.deletedAt, first.record.deletedAt),
    );
}
