import {getVisibleRequests} from '../../logic/prayer/prayerRequests';
import {
  countRemainingDays,
  getHiddenTombstones,
  selectDeletedItems,
} from '../../logic/records/deletedItems';

// These refer to records or to the day's progress.
const ERASED_DEVICE_VALUE_NAMES = [
  'carouselState',
  'learnPositions',
  'prayerCelebrationDate',
  'quietTime',
];

function createPurgeEdit({type, id}) {
  return {type, id, isPurged: true};
}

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
  return recordStore.writeRecords(
    tombstones.map(({type, id, createdAt}) => ({
      type,
      id,
      fields: liveRecord => (liveRecord ? null : {createdAt}),
    })),
  );
}

export function purgeDeletedItems({recordStore}, deletedItems) {
  const tombstones = deletedItems.flatMap(item => item.tombstones);
  return recordStore.writeRecords(tombstones.map(createPurgeEdit));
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
    const records = await recordStore.readAllRecords();
    await recordStore.writeRecords(
      records.flatMap(({type, id}) => [
        {type, id, isDeleted: true},
        createPurgeEdit({type, id}),
      ]),
    );
    await recordStore.removeUnreadableValues();
    await deviceStore.clearValues(ERASED_DEVICE_VALUE_NAMES);
  });
}
