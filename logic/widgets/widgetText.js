import {balanceQuotationMarks} from '../bible/balanceQuotationMarks';
import {truncateAtWord} from '../text/truncateAtWord';

// About what the largest widget holds at MIN_FONT_SIZE.
const MAX_TEXT_LENGTH = 1000;
const MIN_FONT_SIZE = 11;
// Literata's mean advance in ems, with an allowance for the ragged right edge.
const CHARACTER_WIDTH = 0.54;
const LINE_HEIGHT = 1.35;

export function getWidgetText(passage) {
  return truncateAtWord(balanceQuotationMarks(passage.text), MAX_TEXT_LENGTH);
}

function estimateCapacity({width, height}, fontSize) {
  const lineCount = Math.floor(height / (fontSize * LINE_HEIGHT));
  const lineLength = Math.floor(width / (fontSize * CHARACTER_WIDTH));
  return Math.max(1, lineCount) * lineLength;
}

/**
 * Returns `{text, fontSize, lineHeight}` at the largest size that fits `box`.
 * Text that would need an illegible size is shortened instead.
 */
export function fitWidgetText(text, box, maxFontSize) {
  let fontSize = maxFontSize;
  while (
    fontSize > MIN_FONT_SIZE &&
    estimateCapacity(box, fontSize) < text.length
  ) {
    fontSize -= 1;
  }
  return {
    text: truncateAtWord(text, estimateCapacity(box, fontSize)),
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
  };
}
