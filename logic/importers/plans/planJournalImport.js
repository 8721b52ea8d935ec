import {formatDate} from '../../dates/formatDates';
import {createJournalEntryFields} from '../../journal/createJournalEntryFields';
import {markEmptyLines} from '../../journal/markEmptyLines';
import {TEXT_LIMITS} from '../../records/textLimits';
import {countCodePoints} from '../../text/countCodePoints';
import {createSkippedRow} from '../importResult';
import {getImportChange} from './importChanges';

const EMPTY_LINE = '\n\n<br>\n\n';

/** Surrounds each line with single line breaks, so that only whole lines match. */
function delimitLines(plainText) {
  return `\n${plainText}\n`.replace(/\s*\n\s*/g, '\n');
}

// Plain text is compared, because the editor rewrites the Markdown on a save.
function holdsText(entryFields, sectionFields) {
  return (
    delimitLines(entryFields.body).includes(delimitLines(sectionFields.body)) ||
    delimitLines(entryFields.plainText).includes(
      delimitLines(sectionFields.plainText),
    )
  );
}

/** Returns `entryFields` itself if it holds the section, and null if it is full. */
function appendSection(entryFields, {date, markdown: sourceMarkdown}) {
  const markdown = markEmptyLines(sourceMarkdown);
  const sectionFields = createJournalEntryFields(date, markdown);
  if (entryFields && holdsText(entryFields, sectionFields)) {
    return entryFields;
  }
  const body = [entryFields?.body, markdown].filter(Boolean).join(EMPTY_LINE);
  if (countCodePoints(body) > TEXT_LIMITS.journalEntry) {
    return null;
  }
  return body === markdown
    ? sectionFields
    : createJournalEntryFields(date, body);
}

/** Plans the import of one date. `storedEntry` is its live entry, or null. */
export function planJournalImport({date, sections}, storedEntry) {
  const title = formatDate(date, 'longDate');
  const skippedRows = [];
  let fields = storedEntry;
  for (const section of sections) {
    const appendedFields = appendSection(fields, section);
    if (appendedFields) {
      fields = appendedFields;
    } else {
      skippedRows.push(createSkippedRow({label: title}, 'entryTooLong'));
    }
  }
  if (fields === storedEntry) {
    return {skippedRows};
  }
  const type = 'journalEntry';
  const change = getImportChange(storedEntry);
  return {
    edits: [
      {
        type,
        id: date,
        fields: {...fields, isDraft: false, createdAt: sections[0].createdAt},
        baseRecord: storedEntry,
      },
    ],
    changes: [{type, change, title, text: fields.plainText}],
    skippedRows,
  };
}
