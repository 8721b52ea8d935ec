import {fitWidgetText} from './widgetText';

// Sizes in dp, shared by the Android widgets and their previews in Settings.
export const WIDGET_PADDING = 16;
export const WIDGET_RADIUS = 22;
export const VERSE_HEADER_HEIGHT = 20;
export const VERSE_FOOTER_HEIGHT = 20;
export const PRACTICE_HEADER_HEIGHT = 28;
export const PRACTICE_FOOTER_HEIGHT = 56;

const MIN_REGULAR_WIDTH = 200;
const MIN_LARGE_HEIGHT = 260;

export function layOutVerseText(text, {width, height}) {
  const isCompact = width < MIN_REGULAR_WIDTH;
  const isLarge = !isCompact && height >= MIN_LARGE_HEIGHT;
  const headerHeight = isCompact ? 0 : VERSE_HEADER_HEIGHT;
  const box = {
    width: width - 2 * WIDGET_PADDING,
    height: height - 2 * WIDGET_PADDING - headerHeight - VERSE_FOOTER_HEIGHT,
  };
  return {isCompact, fittedText: fitWidgetText(text, box, isLarge ? 28 : 22)};
}

export function layOutPracticeText(text, {width, height}) {
  const rowsHeight = PRACTICE_HEADER_HEIGHT + PRACTICE_FOOTER_HEIGHT;
  const box = {
    width: width - 2 * WIDGET_PADDING,
    height: height - WIDGET_PADDING - rowsHeight,
  };
  return fitWidgetText(text, box, 17);
}
