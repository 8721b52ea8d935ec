import {ImportError} from '../ImportError';
import {cleanText, splitListLines} from '../textLines';
import {hasChapterAndVerse, splitReferenceLine} from './splitReferenceLine';
import {isColumnName, isVerseText} from './verseColumns';

// Bible apps append a link to a verse that is copied from them.
const LINK_LINE = /^https?:\/\/\S+$/;

function createReferenceRow({rowNumber, text}) {
  const parts = splitReferenceLine(text);
  if (parts) {
    return {rowNumber, ...parts};
  }
  return hasChapterAndVerse(text) ? {rowNumber, reference: text} : null;
}

/** Returns reference rows, and a `{paragraph}` for each run of other lines. */
function groupLines(lines) {
  const items = [];
  for (const {rowNumber, text: rawText} of lines) {
    const text = cleanText(rawText);
    const row = createReferenceRow({rowNumber, text});
    const lastItem = items[items.length - 1];
    if (row) {
      items.push(row);
    } else if (lastItem?.lastRowNumber === rowNumber - 1) {
      lastItem.paragraph += ` ${text}`;
      lastItem.lastRowNumber = rowNumber;
    } else {
      items.push({rowNumber, lastRowNumber: rowNumber, paragraph: text});
    }
  }
  return items;
}

function isTextItem(item) {
  return Boolean(item?.paragraph) && isVerseText(item.paragraph);
}

/** Bible apps copy a verse as its text with the reference underneath. */
function isTextAboveReferences(items) {
  const hasTextAbove = items.flatMap((item, index) =>
    item.reference ? [isTextItem(items[index - 1])] : [],
  );
  if (!hasTextAbove[0] || isTextItem(items[items.length - 1])) {
    return false;
  }
  const isConsistent = hasTextAbove.every(Boolean);
  // A lone sentence above the first reference is a title.
  if (!isConsistent && items.filter(isTextItem).length > 1) {
    throw new ImportError(
      'ambiguousList',
      'text fits the reference above it and the one below',
    );
  }
  return isConsistent;
}

function moveReferencesAboveText(items) {
  const reorderedItems = [];
  for (const item of items) {
    const index = reorderedItems.length - (item.reference ? 1 : 0);
    reorderedItems.splice(index, 0, item);
  }
  return reorderedItems;
}

/**
 * Returns the verse rows of a list with a reference on each line. A verse's
 * text may share that line, or stand on the lines below or above it.
 */
export function readVerseList(text) {
  const lines = splitListLines(text).filter(line => !LINK_LINE.test(line.text));
  const items = groupLines(lines);
  const orderedItems = isTextAboveReferences(items)
    ? moveReferencesAboveText(items)
    : items;
  const rows = [];
  for (const item of orderedItems) {
    const lastRow = rows[rows.length - 1];
    if (item.reference) {
      rows.push(item);
    } else if (lastRow && isTextItem(item)) {
      lastRow.text = `${lastRow.text ?? ''} ${item.paragraph}`.trim();
    } else if (lastRow && !isColumnName(item.paragraph)) {
      rows.push({rowNumber: item.rowNumber, reference: item.paragraph});
    }
  }
  return rows;
}
