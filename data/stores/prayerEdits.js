import {createRandomId} from '../../logic/records/recordIds';

/**
 * Returns the edit that saves a form. `baseRecord` is the version that the form
 * opened; its `createdAt` is kept if the save revives a tombstone.
 */
export function createFormEdit(
  type,
  {id = createRandomId(), fields, baseRecord = null},
) {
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
