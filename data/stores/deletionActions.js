import {getVisibleRequests} from '../../logic/prayer/prayerRequests';
import {getDuplicateCopies} from '../../logic/records/conflictCopies';
import {
  countRemainingDays,
  getHiddenTombstones,
  selectDeletedItems,
} from '../../logic/records/deletedItems';
import {
  createEraseEdits,
  createPurgeEdit,
  createRestoreEdit,
} from '../../logic/records/deletionEdits';

// These refer to records or to the day's progress.
const ERASED_DEVICE_VALUE_NAMES = [
  'carouselState',
  'learnPositions',
  'prayerCelebrationDate',
  'quietTime',
];

async function readHiddenTombstones(recordStore) {
  const tombstones = await recordStore.readRestorableRecords();
  await recordStore.loadRecordTypes(['prayerRequest', 'prayerAnswer']);
  const visibleRequests = getVisibleRequests({
    requestMap: recordStore.getRecordMap('prayerRequest'),
    answerMap: recordStore.getRecordMap('prayerAnswer'),
  });
  return getHiddenTombstones(tombstones, visibleRequests);
}

export async function readDeletedItems({recordStore}) {
  return selectDeletedItems(await readHiddenTombstones(recordStore));
}

export function restoreDeletedItem({recordStore}, {tombstones}) {
  return recordStore.writeRecords(tombstones.map(createRestoreEdit));
}

/** Also erases the conflict copies that hold the same text. */
export async function purgeDeletedItems({recordStore}, deletedItems) {
  const tombstones = deletedItems.flatMap(item => item.tombstones);
  await recordStore.loadRecordTypes(['conflictCopy']);
  const duplicateCopies = getDuplicateCopies(
    recordStore.getRecords('conflictCopy'),
    tombstones,
  );
  await recordStore.writeRecords([
    ...tombstones.map(createPurgeEdit),
    ...duplicateCopies.flatMap(createEraseEdits),
  ]);
}

export async function purgeExpiredTombstones({recordStore, clockStore}) {
  const {localDate} = clockStore.getState();
  const tombstones = await readHiddenTombstones(recordStore);
  await recordStore.writeRecords(
    tombstones
      .filter(tombstone => countRemainingDays(tombstone, localDate) < 0)
      .map(createPurgeEdit),
  );
}

/** Leaves a purged tombstone for each record, which erases it on synced devices too. */
export function eraseAllData({recordStore, deviceStore, syncStore}) {
  return syncStore.runErase(async () => {
    await recordStore.eraseRecords();
    await deviceStore.clearValues(ERASED_DEVICE_VALUE_NAMES);
  });
}
