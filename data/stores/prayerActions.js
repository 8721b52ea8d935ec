import {removeActiveDate} from '../../logic/streaks/monthlyActivity';
import {createActivityEdit, createMonthlyEdit} from './activityActions';

function createPrayEdit(requestId, localDate) {
  function getFields(activity) {
    const previousPrayedDate = activity?.lastPrayedDate ?? null;
    return previousPrayedDate === localDate
      ? null
      : {lastPrayedDate: localDate, previousPrayedDate};
  }
  return {type: 'prayerActivity', id: requestId, fields: getFields};
}

function createUndoEdit(requestId, localDate) {
  function getFields(activity) {
    return activity?.lastPrayedDate === localDate
      ? {
          lastPrayedDate: activity.previousPrayedDate ?? null,
          previousPrayedDate: null,
        }
      : null;
  }
  return {type: 'prayerActivity', id: requestId, fields: getFields};
}

export function prayForRequests(stores, requestIds) {
  const {localDate} = stores.clockStore.getState();
  return stores.recordStore.writeRecords([
    ...requestIds.map(requestId => createPrayEdit(requestId, localDate)),
    createActivityEdit(stores, 'prayer'),
  ]);
}

function hasPrayerAfterUndo(activities, undoneRequestIds, localDate) {
  const remainingDates = activities.map(
    ({id, lastPrayedDate, previousPrayedDate}) =>
      undoneRequestIds.includes(id) ? previousPrayedDate : lastPrayedDate,
  );
  // After a move to an earlier time zone, a later date may have replaced `localDate`.
  return remainingDates.some(date => date && date >= localDate);
}

/** Undoing the only prayers of the day also takes the day off the streak. */
export async function undoPrayers(stores, requestIds) {
  const {recordStore, clockStore} = stores;
  const {localDate} = clockStore.getState();
  await recordStore.loadRecordTypes(['prayerActivity']);

  // This runs inside the write queue, so it sees every earlier pray tap.
  function getMonthlyFields(monthlyActivity) {
    const activities = recordStore.getRecords('prayerActivity');
    return hasPrayerAfterUndo(activities, requestIds, localDate)
      ? null
      : removeActiveDate(monthlyActivity, 'prayer', localDate);
  }

  return recordStore.writeRecords([
    ...requestIds.map(requestId => createUndoEdit(requestId, localDate)),
    createMonthlyEdit(stores, localDate, getMonthlyFields),
  ]);
}

export async function saveCarouselState({deviceStore}, carouselState) {
  const savedState = deviceStore.getValue('carouselState');
  if (JSON.stringify(carouselState) !== JSON.stringify(savedState)) {
    await deviceStore.saveValue('carouselState', carouselState);
  }
}

/** Resolves to true for the first call on each date. */
export async function claimDailyCelebration({clockStore, deviceStore}) {
  const {localDate} = clockStore.getState();
  if (deviceStore.getValue('prayerCelebrationDate') === localDate) {
    return false;
  }
  await deviceStore.saveValue('prayerCelebrationDate', localDate);
  return true;
}
