import * as v from 'valibot';

import {formatDate} from '../dates/formatDates';
import {isLocalDate} from '../dates/localDates';
import {getZonedDate} from '../dates/timeZones';
import {compareCodeUnits} from '../text/compareCodeUnits';
import {createImportResult, createSkippedRow} from './importResult';
import {normalizeLineBreaks} from './textLines';

const MEDIA_LINK = /!\[[^\]]*\]\(dayone-moment:[^)]*\)/g;
const MEDIA_FIELD_NAMES = ['photos', 'videos', 'audios', 'pdfAttachments'];
// Day One escapes all punctuation. After a letter these marks are never syntax.
const NEEDLESS_ESCAPE = /(?<=\p{L} ?)\\([-.()]|!(?!\[))/gu;
// iOS names a zone that has only an offset `GMT+0200`, which Intl rejects.
const OFFSET_TIME_ZONE = /^(?:GMT|UTC)([+-])(\d\d):?(\d\d)$/;
const MS_PER_MINUTE = 60_000;

const ENTRY_SCHEMA = v.object({
  creationDate: v.fallback(v.string(), ''),
  timeZone: v.fallback(v.optional(v.string()), undefined),
  text: v.fallback(v.string(), ''),
});

function cleanMarkdown(text) {
  return normalizeLineBreaks(text)
    .normalize('NFC')
    .replace(MEDIA_LINK, '')
    .replace(NEEDLESS_ESCAPE, '$1')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

// An export without media has the links but may lack the arrays.
function countMedia(entry) {
  const attachments = MEDIA_FIELD_NAMES.flatMap(name => entry?.[name] ?? []);
  const links = String(entry?.text).match(MEDIA_LINK) ?? [];
  return Math.max(attachments.length, links.length);
}

function getEntryDate(time, timeZone) {
  const match = OFFSET_TIME_ZONE.exec(timeZone);
  if (!match) {
    return getZonedDate(time, timeZone);
  }
  const [, sign, hours, minutes] = match;
  const offsetMs = (Number(hours) * 60 + Number(minutes)) * MS_PER_MINUTE;
  return getZonedDate(sign === '+' ? time + offsetMs : time - offsetMs, 'UTC');
}

function parseEntry(entry) {
  const {success, output} = v.safeParse(ENTRY_SCHEMA, entry);
  const markdown = success ? cleanMarkdown(output.text) : '';
  const hasIsoDate = success && isLocalDate(output.creationDate.slice(0, 10));
  const time = hasIsoDate ? Date.parse(output.creationDate) : NaN;
  const date = Number.isNaN(time) ? '' : getEntryDate(time, output.timeZone);
  if (!isLocalDate(date)) {
    return {skippedRow: createSkippedRow({label: markdown}, 'noDate')};
  }
  if (markdown === '') {
    const label = formatDate(date, 'longDate');
    return {skippedRow: createSkippedRow({label}, 'noText')};
  }
  return {section: {date, createdAt: new Date(time).toISOString(), markdown}};
}

/**
 * Returns one journal entry per date. A section is one entry of the other app,
 * as `{date, createdAt, markdown}`.
 */
export function joinJournalSections(sections) {
  const sectionsByDate = new Map();
  const sortedSections = [...sections].sort((first, second) =>
    compareCodeUnits(first.createdAt, second.createdAt),
  );
  for (const section of sortedSections) {
    const earlierSections = sectionsByDate.get(section.date) ?? [];
    sectionsByDate.set(section.date, [...earlierSections, section]);
  }
  return Array.from(sectionsByDate, ([date, dateSections]) => ({
    id: date,
    date,
    body: dateSections.map(section => section.markdown).join('\n\n'),
    insertedRefs: [],
    isDraft: false,
    sections: dateSections,
  }));
}

/** Reads the parsed JSON of one Day One journal. */
export function parseDayOneJournal({entries}) {
  const results = entries.map(parseEntry);
  return createImportResult({
    journalEntries: joinJournalSections(
      results.flatMap(result => result.section ?? []),
    ),
    skippedRows: results.flatMap(result => result.skippedRow ?? []),
    omittedMediaCount: entries.reduce(
      (count, entry) => count + countMedia(entry),
      0,
    ),
  });
}
