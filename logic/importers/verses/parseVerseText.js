import {ImportError} from '../ImportError';
import {createImportResult} from '../importResult';
import {normalizeLineBreaks} from '../textLines';
import {convertVerseRow} from './convertVerseRow';
import {findDelimiter} from './findDelimiter';
import {isAnkiText, readAnkiNotes} from './readAnkiNotes';
import {readVerseList} from './readVerseList';
import {readVerseTable} from './readVerseTable';
import {splitRows} from './splitRows';

function readVerseRows(text) {
  if (isAnkiText(text)) {
    return {verseRows: readAnkiNotes(text)};
  }
  const delimiter = findDelimiter(text);
  return delimiter
    ? readVerseTable(splitRows(text, delimiter))
    : {verseRows: readVerseList(text)};
}

/** An export repeats a verse once for each collection that holds it. */
export function mergeRepeatedVerses(memoryVerses) {
  const versesById = new Map();
  for (const verse of memoryVerses) {
    const firstVerse = versesById.get(verse.id) ?? verse;
    const names = [...firstVerse.collectionNames, ...verse.collectionNames];
    versesById.set(verse.id, {
      ...(firstVerse.status === 'memorized' ? firstVerse : verse),
      collectionNames: [...new Set(names)],
    });
  }
  return Array.from(versesById.values());
}

/**
 * Reads verses from CSV, TSV, Anki text or a plain list. A verse's `text` and
 * `translation` are empty where the source gave none.
 */
export function parseVerseText(text) {
  const {verseRows, omittedColumnNames = []} = readVerseRows(
    normalizeLineBreaks(text),
  );
  const results = verseRows.map(convertVerseRow);
  if (results.length === 0) {
    throw new ImportError('noReferences', 'text holds no Bible reference');
  }
  return createImportResult({
    memoryVerses: mergeRepeatedVerses(
      results.flatMap(result => result.memoryVerses ?? []),
    ),
    skippedRows: results.flatMap(result => result.skippedRow ?? []),
    omittedColumnNames,
  });
}
