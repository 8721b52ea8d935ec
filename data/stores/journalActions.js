import {createJournalEntryFields} from '../../logic/journal/createJournalEntryFields';
import {serializeMarkdown} from '../../logic/journal/serializeMarkdown';
import {createActivityEdit} from './activityActions';

/** Resolves to the written record. A backdated entry adds no activity. */
export async function saveJournalEntry(
  stores,
  {localDate, lines, isDraft, isBackdated, baseRecord},
) {
  const markdown = serializeMarkdown(lines);
  const fields = {
    ...createJournalEntryFields(localDate, markdown, lines),
    isDraft,
  };
  const [journalEntry] = await stores.recordStore.writeRecords([
    {type: 'journalEntry', id: localDate, fields, baseRecord},
    ...(isBackdated ? [] : [createActivityEdit(stores, 'journal', localDate)]),
  ]);
  return journalEntry;
}

/** Clears `isDraft`, unless a later version has replaced `journalEntry`. */
export async function finishJournalEntry(stores, journalEntry) {
  const fields = storedEntry =>
    storedEntry?.isDraft && storedEntry.updatedAt === journalEntry.updatedAt
      ? {isDraft: false}
      : null;
  await stores.recordStore.writeRecords([
    {type: 'journalEntry', id: journalEntry.id, fields},
  ]);
}

/** `journalEntry` is the version that the user saw. */
export async function deleteJournalEntry(stores, journalEntry) {
  await stores.recordStore.writeRecords([
    {
      type: 'journalEntry',
      id: journalEntry.id,
      isDeleted: true,
      baseRecord: journalEntry,
    },
  ]);
}
