import {distributeDailyPeople} from '../../logic/prayer/schedules';
import {createFormEdit, createRequestDeletionEdits} from './prayerEdits';
import {createSettingEdit} from './settings';

/** With `requestText`, it also creates a request for the person. */
export function savePerson(
  {recordStore},
  {id, fields, baseRecord, requestText},
) {
  const personEdit = createFormEdit('person', {id, fields, baseRecord});
  if (!requestText) {
    return recordStore.writeRecords([personEdit]);
  }
  const requestEdit = createFormEdit('prayerRequest', {
    fields: {
      personId: personEdit.id,
      text: requestText,
      notes: null,
      passage: null,
    },
  });
  return recordStore.writeRecords([personEdit, requestEdit]);
}

/** Deletes a person of the prayer list with their requests and answers. */
export function deletePerson({recordStore}, {id, requestIds}) {
  return recordStore.writeRecords([
    {type: 'person', id, isDeleted: true},
    ...requestIds.flatMap(createRequestDeletionEdits),
  ]);
}

export function acceptWeeklySchedule({recordStore}, people) {
  const scheduleEdits = distributeDailyPeople(people).map(
    ({personId, weekdays}) => ({
      type: 'person',
      id: personId,
      fields: livePerson => (livePerson ? {weekdays} : null),
    }),
  );
  return recordStore.writeRecords([
    ...scheduleEdits,
    createSettingEdit('hasOfferedWeeklySchedule', true),
  ]);
}
