import {
  addActiveDate,
  createMonthlyActivityId,
} from '../../logic/streaks/monthlyActivity';

export function createMonthlyEdit({recordStore}, localDate, fields) {
  const id = createMonthlyActivityId(localDate, recordStore.installationId);
  return {type: 'monthlyActivity', id, fields};
}

/** The edit writes nothing if `localDate` already has activity of `kind`. */
export function createActivityEdit(
  stores,
  kind,
  localDate = stores.clockStore.getState().localDate,
) {
  return createMonthlyEdit(stores, localDate, monthlyActivity =>
    addActiveDate(monthlyActivity, kind, localDate),
  );
}

export function recordActivity(stores, kind) {
  return stores.recordStore.writeRecords([createActivityEdit(stores, kind)]);
}
