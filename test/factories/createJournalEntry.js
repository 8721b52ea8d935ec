import {createJournalEntryFields} from '../../logic/journal/createJournalEntryFields';
import {createRecord} from './createRecord';

export function createJournalEntry(localDate, markdown, fields) {
  return createRecord('journalEntry', localDate, {
    ...createJournalEntryFields(localDate, markdown),
    isDraft: false,
    ...fields,
  });
}
