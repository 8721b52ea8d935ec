import {createFormEdit, createRequestDeletionEdits} from './prayerEdits';

/** Without `fields.personId`, it also creates a person named `personName`. */
export function saveRequest(
  {recordStore},
  {id, fields, baseRecord, personName},
) {
  if (fields.personId) {
    return recordStore.writeRecords([
      createFormEdit('prayerRequest', {id, fields, baseRecord}),
    ]);
  }
  const personEdit = createFormEdit('person', {
    fields: {name: personName, weekdays: null, isPaused: false},
  });
  const requestEdit = createFormEdit('prayerRequest', {
    id,
    fields: {...fields, personId: personEdit.id},
    baseRecord,
  });
  return recordStore.writeRecords([personEdit, requestEdit]);
}

export function deleteRequest({recordStore}, requestId) {
  return recordStore.writeRecords(createRequestDeletionEdits(requestId));
}

export function saveAnswer({recordStore}, {id, fields, baseRecord}) {
  return recordStore.writeRecords([
    createFormEdit('prayerAnswer', {id, fields, baseRecord}),
  ]);
}

/** Also revives a deleted `request` that only its answer kept visible. */
export function reopenRequest({recordStore}, {id, createdAt}) {
  return recordStore.writeRecords([
    {
      type: 'prayerRequest',
      id,
      fields: liveRequest => (liveRequest ? null : {createdAt}),
    },
    {type: 'prayerAnswer', id, isDeleted: true},
  ]);
}
