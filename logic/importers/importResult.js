import {translate} from '../localization/translate';
import {truncateAtWord} from '../text/truncateAtWord';
import {cleanText} from './textLines';

const MAX_LABEL_LENGTH = 80;

/** Completes `parts` to the shape that every importer returns. */
export function createImportResult(parts) {
  return {
    memoryVerses: [],
    people: [],
    prayerRequests: [],
    journalEntries: [],
    skippedRows: [],
    omittedColumnNames: [],
    omittedMediaCount: 0,
    ...parts,
  };
}

/**
 * `label` lets the user recognize the item. `rowNumber` counts from 1, and is
 * absent for a JSON file. `code` is a key of `skipReasons` in the translations.
 */
export function createSkippedRow({rowNumber = null, label}, code, details) {
  return {
    rowNumber,
    label: truncateAtWord(cleanText(label), MAX_LABEL_LENGTH),
    reason: translate(`skipReasons.${code}`, details),
  };
}
