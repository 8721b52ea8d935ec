import {getMonth} from '../dates/calendar';
import {formatDate} from '../dates/formatDates';

/**
 * Returns a list row per entry, with a heading wherever the month changes. The
 * calendar above the list already names `calendarMonth`.
 */
export function createEntryRows(journalEntries, calendarMonth) {
  const rows = [];
  let previousMonth = calendarMonth;
  for (const journalEntry of journalEntries) {
    const month = getMonth(journalEntry.date);
    if (month !== previousMonth) {
      const title = formatDate(journalEntry.date, 'monthYear');
      rows.push({type: 'heading', key: month, title});
    }
    rows.push({type: 'entry', key: journalEntry.date, journalEntry});
    previousMonth = month;
  }
  return rows;
}
