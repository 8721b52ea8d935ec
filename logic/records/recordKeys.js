export function getRecordKey({type, id}) {
  return `${type}:${id}`;
}

export function getRecordKeys(type, ids) {
  return ids.map(id => getRecordKey({type, id}));
}

export function indexRecordsByKey(records) {
  return new Map(records.map(record => [getRecordKey(record), record]));
}

/** Splits at the first colon, because an id may contain colons. */
export function parseRecordKey(key) {
  const separatorIndex = key.indexOf(':');
  return {
    type: key.slice(0, separatorIndex),
    id: key.slice(separatorIndex + 1),
  };
}
