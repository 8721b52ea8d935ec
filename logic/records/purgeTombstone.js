import {getRecordMetadata} from './recordFields';

// A stale device can give a purged parent a live child, which makes it visible.
function getBlankFields({type, personId}) {
  if (type === 'person') {
    return {name: '', weekdays: null, isPaused: false};
  }
  if (type === 'prayerRequest') {
    return {personId, text: '', notes: null, passage: null};
  }
  return {};
}

/** Keeps `updatedAt`, so that a purge never wins over a concurrent restore. */
export function purgeTombstone(tombstone, now) {
  return {
    ...getRecordMetadata(tombstone),
    purgedAt: new Date(now).toISOString(),
    ...getBlankFields(tombstone),
  };
}
