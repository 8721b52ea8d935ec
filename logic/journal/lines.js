// A journal document is a flat array of lines, which is all that the editor can
// hold. A line is `{blockTag, runs}`, with a blockTag of 'p', 'li',
// 'blockquote' or 'h1' to 'h6'. A run is `{text, styleTags}`, with a subset of
// STYLE_TAGS.
const STYLE_TAGS = ['b', 'i', 'u'];

// NUL, zero-width space, byte order mark and the placeholder of a pasted image.
const INVISIBLE_CHARACTERS = /[\0\u200b\ufeff\ufffc]/g;

export const STYLE_TAG_BY_ELEMENT_NAME = new Map([
  ['b', 'b'],
  ['strong', 'b'],
  ['i', 'i'],
  ['em', 'i'],
  ['u', 'u'],
]);

export function createLine(blockTag, text = '', styleTags = []) {
  return normalizeLine({blockTag, runs: [{text, styleTags}]});
}

export function getLineText(line) {
  return line.runs.map(run => run.text).join('');
}

export function getPlainText(lines) {
  return lines.map(getLineText).join('\n');
}

export function areLinesEqual(firstLines, secondLines) {
  return JSON.stringify(firstLines) === JSON.stringify(secondLines);
}

export function isEmptyParagraph(line) {
  return line.blockTag === 'p' && line.runs.length === 0;
}

/** Removes empty runs and joins adjacent runs that have the same styles. */
function normalizeLine(line) {
  const runs = [];
  for (const run of line.runs) {
    const text = run.text
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(/\u00a0/g, ' ');
    const styleTags = STYLE_TAGS.filter(tag => run.styleTags.includes(tag));
    const previousRun = runs[runs.length - 1];
    if (previousRun?.styleTags.join() === styleTags.join()) {
      previousRun.text += text;
    } else if (text !== '') {
      runs.push({text, styleTags});
    }
  }
  return {blockTag: line.blockTag, runs};
}

/** Collects lines while a parser walks an HTML or Markdown tree. */
export function createLineBuilder() {
  const lines = [];
  let currentLine = null;

  function appendText(text, {blockTag, styleTags}) {
    if (!currentLine) {
      currentLine = {blockTag, runs: []};
      lines.push(currentLine);
    }
    currentLine.runs.push({text, styleTags});
  }

  /** Ends the current line, or appends an empty line if none is open. */
  function appendLineBreak(context) {
    appendText('', context);
    currentLine = null;
  }

  /** Appends at least one line, and starts the first with the text `marker`. */
  function appendBlock(context, appendContent, marker = '') {
    const firstLineIndex = lines.length;
    currentLine = null;
    appendContent();
    if (lines.length === firstLineIndex) {
      appendText('', context);
    }
    lines[firstLineIndex].runs.unshift({text: marker, styleTags: []});
    currentLine = null;
  }

  /** Omits trailing empty paragraphs, which each platform counts differently. */
  function getLines() {
    const normalizedLines = lines.map(normalizeLine);
    const lastIndex = normalizedLines.findLastIndex(
      line => !isEmptyParagraph(line),
    );
    return normalizedLines.slice(0, lastIndex + 1);
  }

  return {appendText, appendLineBreak, appendBlock, getLines};
}
