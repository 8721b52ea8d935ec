import {compareCodeUnits} from '../text/compareCodeUnits';

/** Orders two versions of one record in the same way on every device. */
export function isNewerVersion(record, otherRecord) {
  const order =
    compareCodeUnits(record.updatedAt, otherRecord.updatedAt) ||
    compareCodeUnits(record.updatedBy, otherRecord.updatedBy) ||
    compareCodeUnits(record.purgedAt ?? '', otherRecord.purgedAt ?? '');
  return order > 0;
}

/** Returns true if the author of `record` had seen `otherRecord`. */
export function includesVersion(record, otherRecord) {
  const {updatedBy, updatedAt} = otherRecord;
  return (record.versionVector[updatedBy] ?? '') >= updatedAt;
}

/** Adds the versions of `otherRecord` to the vector. Returns `record` itself if it has them. */
export function extendVersionVector(record, otherRecord) {
  const {versionVector} = record;
  const laterEntries = Object.entries(otherRecord.versionVector).filter(
    ([updatedBy, updatedAt]) =>
      !includesVersion(record, {updatedBy, updatedAt}),
  );
  return laterEntries.length === 0
    ? record
    : {
        ...record,
        versionVector: {...versionVector, ...Object.fromEntries(laterEntries)},
      };
}
