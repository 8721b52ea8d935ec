import {hasCommaAfterChapter} from '../../bible/commaNotation';
import {findReferenceMatches} from '../../bible/findReferenceMatches';
import {ImportError} from '../ImportError';
import {cleanText, splitListLines} from '../textLines';
import {
  hasChapterAndVerse,
  hasReference,
  splitReferenceLine,
} from './splitReferenceLine';
import {isTranslationName} from './translationNames';
import {isColumnName} from './verseColumns';
import {isSentence, isVerseText} from './verseText';

// Bible apps append a link to a verse that is copied from them.
const LINK_LINE = /^https?:\/\/\S+$/;
const SEPARATOR_BEFORE_BOOK = /[,;] ?(?=\d? ?\p{L})/u;

function isNumberedGospelLine({numberPrefix, text}) {
  return (
    findReferenceMatches(text)[0]?.start.book === 'John' &&
    !numberPrefix.endsWith('-') &&
    !hasCommaAfterChapter(text)
  );
}

/**
 * The number belongs to the list in `1. John 3:16`, but to the book in
 * `1. Peter 5:7`, `1-John 1:9` and the European `1. John 1,9`.
 */
function restoreBookNumber(line) {
  const text = `${parseInt(line.numberPrefix, 10)} ${line.text}`;
  const isBookNumber =
    findReferenceMatches(text)[0]?.startIndex === 0 &&
    !isNumberedGospelLine(line);
  return isBookNumber ? {...line, text} : line;
}

/** Leaves the number of a reference whose neighbor is numbered too. */
function restoreBookNumbers(lines) {
  const isolatedLines = lines
    .filter(line => hasReference(line.text))
    .filter(
      (line, index, referenceLines) =>
        line.numberPrefix &&
        !referenceLines[index - 1]?.numberPrefix &&
        !referenceLines[index + 1]?.numberPrefix,
    );
  return lines.map(line =>
    isolatedLines.includes(line) ? restoreBookNumber(line) : line,
  );
}

/** Splits `John 3:16, Romans 8:99`, so that an invalid reference is skipped alone. */
function splitReferenceSeries({rowNumber, text}) {
  const line = cleanText(text);
  const parts = line.split(SEPARATOR_BEFORE_BOOK);
  const isSeries = parts.length > 1 && parts.every(hasReference);
  return (isSeries ? parts : [line]).map(part => ({rowNumber, text: part}));
}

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
  for (const {rowNumber, text} of lines) {
    const row = createReferenceRow({rowNumber, text});
    const lastItem = items[items.length - 1];
    if (row) {
      items.push({...row, lastRowNumber: rowNumber});
    } else if (lastItem?.reference && isTranslationName(text)) {
      lastItem.translation = text;
      lastItem.lastRowNumber = rowNumber;
    } else if (
      lastItem?.paragraph &&
      lastItem.lastRowNumber === rowNumber - 1
    ) {
      lastItem.paragraph += ` ${text}`;
      lastItem.lastRowNumber = rowNumber;
    } else {
      items.push({rowNumber, lastRowNumber: rowNumber, paragraph: text});
    }
  }
  return items;
}

function isTextItem(item) {
  return Boolean(item?.paragraph) && isSentence(item.paragraph);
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

function isTextOfRow({paragraph, rowNumber}, row) {
  const isAdjacent = rowNumber === row.lastRowNumber + 1;
  return isAdjacent ? isVerseText(paragraph) : isSentence(paragraph);
}

/** Adds each paragraph to the reference above it, or makes it a row to report. */
function attachParagraphs(items) {
  const rows = [];
  for (const item of items) {
    const lastRow = rows[rows.length - 1];
    if (item.reference) {
      rows.push(item);
    } else if (lastRow && isTextOfRow(item, lastRow)) {
      lastRow.text = `${lastRow.text ?? ''} ${item.paragraph}`.trim();
    } else if (lastRow && !isColumnName(item.paragraph)) {
      rows.push({rowNumber: item.rowNumber, reference: item.paragraph});
    }
  }
  return rows;
}

/**
 * A few words beside a reference are a label, as in `Week 1: John 3:16`, unless
 * most of the list has the text of a verse there.
 */
function removeLabels(items) {
  const texts = items.map(item => item.text).filter(Boolean);
  if (texts.filter(isVerseText).length >= texts.length / 2) {
    return items;
  }
  return items.map(item =>
    item.text && !isVerseText(item.text) ? {...item, text: ''} : item,
  );
}

/**
 * Returns the verse rows of a list with a reference on each line. A verse's
 * text may share that line, or stand on the lines below or above it.
 */
export function readVerseList(text) {
  const lines = restoreBookNumbers(splitListLines(text))
    .filter(line => !LINK_LINE.test(line.text))
    .flatMap(splitReferenceSeries);
  const items = removeLabels(groupLines(lines));
  return attachParagraphs(
    isTextAboveReferences(items) ? moveReferencesAboveText(items) : items,
  );
}
