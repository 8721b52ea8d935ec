import {createFormEdit} from './prayerEdits';

export function saveBlessing({recordStore}, {id, fields, baseRecord}) {
  return recordStore.writeRecords([
    createFormEdit('blessing', {id, fields, baseRecord}),
  ]);
}

export function deleteBlessing({recordStore}, blessingId) {
  return recordStore.writeRecords([
    {type: 'blessing', id: blessingId, isDeleted: true},
  ]);
}
