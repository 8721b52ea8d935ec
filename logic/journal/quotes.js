import {doVerseRangesOverlap} from '../bible/doVerseRangesOverlap';
import {parseFormattedReference} from '../bible/parseFormattedReference';
import {createLine, getLineText, getPlainText, isEmptyParagraph} from './lines';

const PASSAGE_CAPTION = /^(.{1,40}?) \(.+\)\s*$/;

export function createPassageQuote({reference, translation, text}) {
  return {text, caption: `${reference} (${translation})`};
}

/** Returns the distinct references in the captions of the quote blocks. */
export function findQuotedReferences(lines) {
  const references = lines
    .filter(isQuoteLine)
    .map(line => PASSAGE_CAPTION.exec(getLineText(line))?.[1])
    .filter(reference => reference && parseFormattedReference(reference));
  return [...new Set(references)];
}

export function isVerseRangeQuoted(journalEntry, verseRange) {
  // The substring test spares most references from being parsed.
  const chapterText = ` ${verseRange.chapter}:`;
  return journalEntry.insertedRefs.some(reference => {
    const quotedRange =
      reference.includes(chapterText) && parseFormattedReference(reference);
    return quotedRange && doVerseRangesOverlap(quotedRange, verseRange);
  });
}

/**
 * Inserts a quote block between empty paragraphs, after the line at `lineIndex`
 * or the quote block that contains it. An empty line at `lineIndex` is reused.
 * `caretLineIndex` is the index of the paragraph after the quote.
 */
export function insertQuote(lines, {text, caption}, lineIndex) {
  const endIndex = findBlockEndIndex(lines, lineIndex);
  const isReplaced = lineIndex in lines && isEmptyParagraph(lines[lineIndex]);
  const precedingLines = lines.slice(0, isReplaced ? lineIndex : endIndex);
  const linesThroughQuote = [
    ...endWithEmptyParagraph(precedingLines),
    ...text.split('\n').map(lineText => createLine('blockquote', lineText)),
    createLine('blockquote', caption.replace(/\s+/g, ' '), ['b']),
  ];
  return {
    lines: [...linesThroughQuote, createLine('p'), ...lines.slice(endIndex)],
    caretLineIndex: linesThroughQuote.length,
  };
}

/** Appends `quote` unless `lines` already holds it. */
export function appendQuote(lines, quote) {
  return getPlainText(lines).includes(`${quote.text}\n${quote.caption}`)
    ? lines
    : insertQuote(lines, quote, lines.length).lines.slice(0, -1);
}

/** Appends an empty paragraph to write in if `lines` ends with a quote block. */
export function closeFinalQuote(lines) {
  return isQuoteLine(lines[lines.length - 1])
    ? endWithEmptyParagraph(lines)
    : lines;
}

function isQuoteLine(line) {
  return line?.blockTag === 'blockquote';
}

function findBlockEndIndex(lines, lineIndex) {
  let endIndex = lineIndex + 1;
  while (isQuoteLine(lines[lineIndex]) && isQuoteLine(lines[endIndex])) {
    endIndex += 1;
  }
  return endIndex;
}

// The editor has no paragraph spacing, and merges adjacent quote blocks.
function endWithEmptyParagraph(lines) {
  return lines.length === 0 || isEmptyParagraph(lines[lines.length - 1])
    ? lines
    : [...lines, createLine('p')];
}
