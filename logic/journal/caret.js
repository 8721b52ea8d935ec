import {getLineText} from './lines';

/**
 * Returns the index of the line that holds `caretOffset`, or `lines.length` if
 * it is past the text. `countsPlaceholders` is for offsets from iOS, which count
 * a zero-width space in each empty heading, list item and quote line.
 */
export function findCaretLineIndex(lines, caretOffset, countsPlaceholders) {
  let nextLineOffset = 0;
  for (const [index, line] of lines.entries()) {
    const minLength = countsPlaceholders && line.blockTag !== 'p' ? 1 : 0;
    nextLineOffset += Math.max(getLineText(line).length, minLength) + 1;
    if (caretOffset < nextLineOffset) {
      return index;
    }
  }
  return lines.length;
}

export function getLineStartOffset(lines, lineIndex) {
  return lines
    .slice(0, lineIndex)
    .reduce((offset, line) => offset + getLineText(line).length + 1, 0);
}
