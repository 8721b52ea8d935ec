const DEFAULT_TIMESTAMP = '2026-01-01T12:00:00.000Z';

/** Returns a whole stored record. `fields` may override the metadata. */
export function createRecord(type, id, fields = {}) {
  const {
    createdAt = DEFAULT_TIMESTAMP,
    deletedAt = null,
    updatedAt = deletedAt ?? createdAt,
    updatedBy = 'factory-installation',
  } = fields;
  return {
    type,
    id,
    createdAt,
    updatedAt,
    updatedBy,
    versionVector: {[updatedBy]: updatedAt},
    deletedAt,
    ...fields,
  };
}
