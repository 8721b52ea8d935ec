import {createImportResult} from './importResult';
import {joinJournalSections} from './parseDayOneJournal';

/** Combines the results of the JSON files in one zip. */
export function mergeImportResults(results) {
  const concatenate = name => results.flatMap(result => result[name]);
  return createImportResult({
    people: concatenate('people'),
    prayerRequests: concatenate('prayerRequests'),
    journalEntries: joinJournalSections(
      concatenate('journalEntries').flatMap(entry => entry.sections),
    ),
    skippedRows: concatenate('skippedRows'),
    omittedMediaCount: results.reduce(
      (count, result) => count + result.omittedMediaCount,
      0,
    ),
  });
}
