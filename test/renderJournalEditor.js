import {createJournalEntry} from './factories/createJournalEntry';
import {openTodayEntry} from './journalDriver';
import {renderApp} from './renderApp';

export const TODAY = '2027-01-08';

/** Opens the entry of TODAY, which is stored with `markdown` if that is given. */
export async function renderJournalEditor({markdown, ...options} = {}) {
  const records = markdown ? [createJournalEntry(TODAY, markdown)] : [];
  const app = await renderApp({records, ...options});
  await openTodayEntry(app);
  return app;
}
