// All sizes are in pixels of the final image.
export const CARD_SIZE = {width: 1080, height: 1350};
export const CARD_MARGIN = 90;
export const LINE_HEIGHT_RATIO = 1.4;

const TEXT_WIDTH = CARD_SIZE.width - 2 * CARD_MARGIN;
const SKY_TEXT_HEIGHT = 790;
const MAX_FONT_SIZE = 112;
const MIN_LABEL_SIZE = 26;
const MAX_LABEL_SIZE = 38;
// A label's line and the space around it, in ems of the label.
const LABEL_HEIGHT = 2.8;
// Literata's mean advance in ems, with an allowance for uneven line ends.
const CHARACTER_WIDTH = 0.52;

// Longer text lowers the landscape, which leaves it more sky.
const SHORT_TEXT_LENGTH = 240;
const MAX_LANDSCAPE_OFFSET = 200;

export function getLabelSize(fontSize) {
  return Math.max(MIN_LABEL_SIZE, Math.min(MAX_LABEL_SIZE, fontSize * 0.6));
}

function estimateHeight({sections, caption}, fontSize) {
  const lineLength = TEXT_WIDTH / (fontSize * CHARACTER_WIDTH);
  const lineCount = sections
    .flatMap(section => section.text.split('\n'))
    .reduce((count, line) => count + Math.ceil(line.length / lineLength), 0);
  const labelCount = caption ? 1 : sections.length;
  return (
    lineCount * fontSize * LINE_HEIGHT_RATIO +
    labelCount * getLabelSize(fontSize) * LABEL_HEIGHT
  );
}

/** Returns the card's layout. `fontSize` is an estimate, which shrinkFontSize corrects. */
export function calculateCardLayout(content) {
  const textLength = content.sections.reduce(
    (length, section) => length + section.text.length,
    0,
  );
  const landscapeOffset = Math.min(
    MAX_LANDSCAPE_OFFSET,
    Math.max(0, textLength - SHORT_TEXT_LENGTH) / 3,
  );
  const maxTextHeight = SKY_TEXT_HEIGHT + landscapeOffset;

  // Large type needs open sky around it: one line's height above and below.
  let fontSize = MAX_FONT_SIZE;
  while (estimateHeight(content, fontSize) + 2 * fontSize > maxTextHeight) {
    fontSize -= 1;
  }
  return {fontSize, landscapeOffset, maxTextHeight};
}

/** Returns a smaller size for text that measured `overflowRatio` times `maxTextHeight`. */
export function shrinkFontSize(fontSize, overflowRatio) {
  // The height of wrapped text grows with the square of its font size.
  return Math.min(
    fontSize - 1,
    Math.floor(fontSize / Math.sqrt(overflowRatio)),
  );
}
