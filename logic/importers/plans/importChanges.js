import {isLiveRecord} from '../../records/recordFields';

// The record types that the preview lists by name, in its order.
const NAMED_TYPES = [
  'memoryVerse',
  'collection',
  'person',
  'prayerRequest',
  'prayerAnswer',
  'blessing',
  'journalEntry',
  'conflictCopy',
  'setting',
];
const OTHER_CATEGORY = 'progress';

/** Returns what writing over `storedRecord`, which may be absent, amounts to. */
export function getImportChange(storedRecord) {
  if (!storedRecord) {
    return 'added';
  }
  return isLiveRecord(storedRecord) ? 'updated' : 'restored';
}

/** Returns an edit that leaves a live record as it is. */
export function createMissingRecordEdit(type, id, fields) {
  return {type, id, fields: liveRecord => (liveRecord ? null : fields)};
}

/** Counts `[{type, change}]` into `[{category, added, updated, restored}]`. */
export function summarizeChanges(changes) {
  const rows = new Map(
    [...NAMED_TYPES, OTHER_CATEGORY].map(category => [
      category,
      {category, added: 0, updated: 0, restored: 0},
    ]),
  );
  for (const {type, change} of changes) {
    const row = rows.get(type) ?? rows.get(OTHER_CATEGORY);
    row[change] += 1;
  }
  return Array.from(rows.values()).filter(
    row => row.added + row.updated + row.restored > 0,
  );
}

/**
 * Concatenates partial plans. `edits` go to the record store. A change is
 * `{type, change}`, with a `title`, `text` and `caption` if the preview lists it.
 */
export function joinPlans(plans) {
  return {
    edits: plans.flatMap(plan => plan.edits ?? []),
    changes: plans.flatMap(plan => plan.changes ?? []),
    skippedRows: plans.flatMap(plan => plan.skippedRows ?? []),
  };
}
