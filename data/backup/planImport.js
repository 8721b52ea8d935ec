import {createSkippedRow} from '../../logic/importers/importResult';
import {createMemorizationEdits} from '../../logic/importers/plans/createMemorizationEdits';
import {joinPlans} from '../../logic/importers/plans/importChanges';
import {planJournalImport} from '../../logic/importers/plans/planJournalImport';
import {planPrayerImport} from '../../logic/importers/plans/planPrayerImport';
import {planVerseImport} from '../../logic/importers/plans/planVerseImport';
import {mergeRepeatedVerses} from '../../logic/importers/verses/parseVerseText';
import {splitIntoBatches} from '../storage/batches';
import {fillVerseText} from './fillVerseText';

const ITEMS_PER_BATCH = 20;

/** Yields between batches, so that the screen can draw the progress or cancel. */
async function mapInBatches(items, convertItem, {onProgress, signal}) {
  const results = [];
  for (const batch of splitIntoBatches(items, ITEMS_PER_BATCH)) {
    if (results.length > 0) {
      onProgress(results.length / items.length);
      await new Promise(resolve => setTimeout(resolve));
    }
    if (signal?.aborted) {
      throw new Error(`signal aborted the plan at index ${results.length}`);
    }
    for (const item of batch) {
      results.push(await convertItem(item));
    }
  }
  return results;
}

async function loadRecordMaps(recordStore, types) {
  await recordStore.loadRecordTypes(types);
  return Object.fromEntries(
    types.map(type => [type, recordStore.getRecordMap(type)]),
  );
}

function readClock({clockStore}) {
  const {localDate} = clockStore.getState();
  return {localDate, timestamp: new Date().toISOString()};
}

async function planVerses(stores, importedVerses, options) {
  const filledVerses = await mapInBatches(
    importedVerses,
    verse => fillVerseText(verse, options.bible),
    options,
  );
  const verses = mergeRepeatedVerses(filledVerses.filter(verse => verse.text));
  const recordMaps = await loadRecordMaps(stores.recordStore, [
    'memoryVerse',
    'memorization',
    'collection',
    'collectionMembership',
  ]);
  return {
    ...planVerseImport(verses, recordMaps, readClock(stores)),
    skippedRows: filledVerses
      .filter(verse => !verse.text)
      .map(({rowNumber, reference}) =>
        createSkippedRow({rowNumber, label: reference}, 'omittedVerse'),
      ),
    substitutedCount: verses.filter(verse => verse.isSubstituted).length,
  };
}

async function planPrayers(stores, importResult) {
  const recordMaps = await loadRecordMaps(stores.recordStore, [
    'person',
    'prayerRequest',
    'prayerAnswer',
  ]);
  return planPrayerImport(importResult, recordMaps, readClock(stores));
}

async function planJournal({recordStore}, journalEntries, options) {
  const dates = journalEntries.map(entry => entry.date);
  await recordStore.loadRecords('journalEntry', dates);
  return mapInBatches(
    journalEntries,
    entry =>
      planJournalImport(
        entry,
        recordStore.getRecord('journalEntry', entry.date),
      ),
    options,
  );
}

async function planThirdPartyImport(stores, importResult, options) {
  const {memoryVerses, journalEntries} = importResult;
  const versePlan = await planVerses(stores, memoryVerses, options);
  return {
    ...joinPlans([
      {skippedRows: importResult.skippedRows},
      versePlan,
      await planPrayers(stores, importResult),
      ...(await planJournal(stores, journalEntries, options)),
    ]),
    learningVerses: versePlan.learningVerses,
    substitutedCount: versePlan.substitutedCount,
    omittedColumnNames: importResult.omittedColumnNames,
    omittedMediaCount: importResult.omittedMediaCount,
  };
}

async function planBackupImport({recordStore}, {records, exportedAt}) {
  const changes = await recordStore.previewImport(records);
  return {
    records,
    exportedAt,
    changes: changes.map(({record, change}) => ({type: record.type, change})),
    skippedRows: [],
    learningVerses: [],
    substitutedCount: 0,
    omittedColumnNames: [],
    omittedMediaCount: 0,
  };
}

/**
 * Resolves to what importing `source` would change, and writes nothing.
 * `source` is `{records, exportedAt}` or `{importResult}`. `options` is
 * `{bible, onProgress}`, with an optional AbortSignal as `signal`.
 */
export async function planImport(stores, source, options) {
  // Another device may have deleted or changed what the file holds.
  await stores.syncStore.syncNow();
  return source.records
    ? planBackupImport(stores, source)
    : planThirdPartyImport(stores, source.importResult, options);
}

/** Writes all of `plan` or none of it. `marksMemorized` covers its `learningVerses`. */
export function applyImport(stores, plan, {marksMemorized, onProgress}) {
  if (plan.records) {
    return stores.recordStore.importRecords(plan.records, {onProgress});
  }
  const memorizationEdits = marksMemorized
    ? createMemorizationEdits(plan.learningVerses, readClock(stores))
    : [];
  const edits = [...plan.edits, ...memorizationEdits];
  return stores.recordStore.writeRecords(edits, {onProgress});
}
