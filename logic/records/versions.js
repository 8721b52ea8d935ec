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
