const CODE_FENCE = /^\s*(```[^`]*$|~~~)/;
const HEADING = /^#{1,6} /;

/**
 * Adds `<br>` where an empty line separates the blocks of another app's
 * `markdown`. The editor has no paragraph spacing, so they would run together.
 * It scans lines, because a Markdown parse would double the time of an import.
 */
export function markEmptyLines(markdown) {
  const markedLines = [];
  let lastTextLine = '';
  let isInCodeBlock = false;
  for (const line of markdown.split('\n')) {
    const followsEmptyLine = markedLines[markedLines.length - 1]?.trim() === '';
    // An indented line continues a list item.
    const startsBlock = followsEmptyLine && !isInCodeBlock && /^\S/.test(line);
    if (startsBlock && !HEADING.test(lastTextLine)) {
      markedLines.push('<br>', '');
    }
    markedLines.push(line);
    lastTextLine = line.trim() || lastTextLine;
    if (CODE_FENCE.test(line)) {
      isInCodeBlock = !isInCodeBlock;
    }
  }
  return markedLines.join('\n');
}
