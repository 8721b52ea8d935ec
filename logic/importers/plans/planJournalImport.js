import {formatDate} from '../../dates/formatDates';
import {createJournalEntryFields} from '../../journal/createJournalEntryFields';
import {TEXT_LIMITS} from '../../records/textLimits';
import {countCodePoints} from '../../text/countCodePoints';
import {createSkippedRow} from '../importResult';
import {markEmptyLines} from '../markEmptyLines';
import {getImportChange} from './importChanges';

/** Surrounds each line with single line breaks, so that only whole lines match. */
function delimitLines(text) {
  return `\n${text}\n`.replace(/\s*\n\s*/g, '\n');
}

function includesLines(text, searchText) {
  return delimitLines(text).includes(delimitLines(searchText));
}

// Parsing Markdown is most of an import's time, so no text is parsed twice.
function joinEntryFields(first, second) {
  return {
    date: second.date,
    body: `${first.body}\n\n<br>\n\n${second.body}`,
    insertedRefs: [...new Set([...first.insertedRefs, ...second.insertedRefs])],
    plainText: `${first.plainText}\n\n${second.plainText}`,
  };
}

/** Returns `entryFields` itself if it holds the section, and null if it is full. */
function appendSection(entryFields, section) {
  const markdown = markEmptyLines(section.markdown);
  if (entryFields && includesLines(entryFields.body, markdown)) {
    return entryFields;
  }
  const sectionFields = createJournalEntryFields(section.date, markdown);
  // The editor rewrites the Markdown on a save, but keeps the plain text.
  if (
    entryFields &&
    includesLines(entryFields.plainText, sectionFields.plainText)
  ) {
    return entryFields;
  }
  const fields = entryFields?.body
    ? joinEntryFields(entryFields, sectionFields)
    : sectionFields;
  return countCodePoints(fields.body) > TEXT_LIMITS.journalEntry
    ? null
    : fields;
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
