import {getPlainText} from './lines';
import {parseMarkdown} from './parseMarkdown';
import {findQuotedReferences} from './quotes';

/** Returns the fields of a `journalEntry` record that derive from its text. */
export function createJournalEntryFields(localDate, markdown) {
  const lines = parseMarkdown(markdown);
  return {
    date: localDate,
    body: markdown,
    insertedRefs: findQuotedReferences(lines),
    plainText: getPlainText(lines),
  };
}
