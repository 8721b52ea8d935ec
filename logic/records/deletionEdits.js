export function createDeletionEdit({type, id}) {
  return {type, id, isDeleted: true};
}

export function createPurgeEdit({type, id}) {
  return {type, id, isPurged: true};
}

/** Deletes and purges `record`, so that Recently Deleted does not list it. */
export function createEraseEdits(record) {
  return [createDeletionEdit(record), createPurgeEdit(record)];
}

/** Writes the content of `tombstone`, which another device may have purged since. */
export function createRestoreEdit(tombstone) {
  const {type, id} = tombstone;
  return {type, id, fields: liveRecord => (liveRecord ? null : tombstone)};
}
