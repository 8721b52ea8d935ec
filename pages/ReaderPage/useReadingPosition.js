import {useRef, useState} from 'react';

// The verse being read starts this far down, below the end of the one before it.
const READING_LINE_OFFSET = 120;

/**
 * Scrolls a FlashList of verses to the number in `readingVerseRef` once it has
 * loaded, and keeps that number current. The list's own initialScrollIndex
 * misses by many rows when they are taller than its estimate, as at large text.
 */
export function useReadingPosition(verseNumbers, readingVerseRef) {
  const listRef = useRef(null);
  const [initialIndex] = useState(() =>
    verseNumbers.findIndex(number => number >= readingVerseRef.current),
  );
  const [isPositioned, setIsPositioned] = useState(initialIndex <= 0);

  async function scrollToInitialVerse() {
    if (initialIndex > 0) {
      await listRef.current?.scrollToIndex({
        index: initialIndex,
        animated: false,
        viewOffset: -READING_LINE_OFFSET,
      });
      setIsPositioned(true);
    }
  }

  function trackReadingVerse({nativeEvent}) {
    const readingLineY = nativeEvent.contentOffset.y + READING_LINE_OFFSET;
    readingVerseRef.current =
      verseNumbers.findLast(
        (number, index) => listRef.current?.getLayout(index)?.y <= readingLineY,
      ) ?? readingVerseRef.current;
    // The first scroll event precedes the end of scrollToIndex by 200 ms.
    setIsPositioned(true);
  }

  return {
    isPositioned,
    listProps: {
      ref: listRef,
      onLoad: scrollToInitialVerse,
      onScroll: trackReadingVerse,
    },
  };
}
