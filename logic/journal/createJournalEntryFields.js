import {getPlainText} from './lines';
import {parseMarkdown} from './parseMarkdown';
import {findQuotedReferences} from './quotes';

/**
 * Returns the fields of a `journalEntry` record that derive from its text. The
 * editor passes the `lines` that it serialized, so they are not parsed again.
 */
export function createJournalEntryFields(
  localDate,
  markdown,
  lines = parseMarkdown(markdown),
) {
  return {
    date: localDate,
    body: markdown,
    insertedRefs: findQuotedReferences(lines),
    plainText: getPlainText(lines),
  };
}
