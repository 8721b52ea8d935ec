import {isLiveRecord} from '../../logic/records/recordFields';
import {createRandomId} from '../../logic/records/recordIds';

function hasFieldValues(record, fields) {
  return Object.entries(fields).every(
    ([name, value]) => JSON.stringify(record[name]) === JSON.stringify(value),
  );
}

/**
 * Returns the edit that saves a form. `baseRecord` is the version that the form
 * opened; its `createdAt` is kept if the save revives a tombstone.
 */
export function createFormEdit(
  type,
  {id = createRandomId(), fields, baseRecord = null},
) {
  // An unchanged form must not replace a version that was pulled meanwhile.
  if (isLiveRecord(baseRecord) && hasFieldValues(baseRecord, fields)) {
    return {type, id, fields: () => null};
  }
  return {
    type,
    id,
    fields: {...fields, createdAt: baseRecord?.createdAt},
    baseRecord,
  };
}

export function createRequestDeletionEdits(requestId) {
  return [
    {type: 'prayerRequest', id: requestId, isDeleted: true},
    {type: 'prayerAnswer', id: requestId, isDeleted: true},
  ];
}
