const SINGLE_PROSE_LINE = [{offset: 0, isPoetry: false}];
const SENTENCE_END_PATTERN = /[.!?][”’)]*$/;

// The source has no indent levels. A couplet starts at the margin, and a new
// one starts once an indented line has ended a sentence.
function continuesCouplet(previousLine, isLastLine) {
  const endsCouplet =
    previousLine.isIndented && SENTENCE_END_PATTERN.test(previousLine.text);
  return isLastLine || !endsCouplet;
}

/** Returns a `{text, isIndented, startsParagraph}` for each poetry line or paragraph of `verse`. */
export function getVerseLines({text, lines = SINGLE_PROSE_LINE}) {
  const verseLines = [];
  lines.forEach(({offset, isPoetry}, index) => {
    const isLastLine = index === lines.length - 1;
    const continuesPoetry = isPoetry && lines[index - 1]?.isPoetry;
    verseLines.push({
      text: text.slice(offset, lines[index + 1]?.offset).trim(),
      isIndented:
        isPoetry &&
        index > 0 &&
        continuesCouplet(verseLines[index - 1], isLastLine),
      startsParagraph: index > 0 && !continuesPoetry,
    });
  });
  return verseLines;
}
