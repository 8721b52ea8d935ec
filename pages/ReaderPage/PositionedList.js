import {FlashList} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

// The verse being read starts this far down, below the end of the one before it.
const READING_LINE_OFFSET = 120;
const DRAW_DISTANCE = 250;

// A number past the last verse opens the end, where the footer explains it.
function findVerseIndex(verses, verseNumber) {
  const index = verses.findIndex(verse => verse.n >= verseNumber);
  return index === -1 ? verses.length - 1 : index;
}

/**
 * A FlashList of `verses` that opens at the number in `readingVerseRef`, and
 * keeps that number current. It is hidden until it has scrolled there.
 */
export default function PositionedList({
  verses,
  readingVerseRef,
  ...listProps
}) {
  const listRef = useRef(null);
  const [initialIndex] = useState(() =>
    findVerseIndex(verses, readingVerseRef.current),
  );
  const needsScroll = initialIndex > 0;
  const [isPositioned, setIsPositioned] = useState(!needsScroll);

  // initialScrollIndex misses by many rows when they are taller than the list's
  // estimate, as they are at large text sizes.
  async function scrollToInitialVerse() {
    await listRef.current?.scrollToIndex({
      index: initialIndex,
      animated: false,
      viewOffset: -READING_LINE_OFFSET,
    });
    setIsPositioned(true);
  }

  function trackReadingVerse({nativeEvent}) {
    const readingLineY = nativeEvent.contentOffset.y + READING_LINE_OFFSET;
    const readingVerse = verses.findLast(
      (verse, index) => listRef.current?.getLayout(index)?.y <= readingLineY,
    );
    readingVerseRef.current = readingVerse?.n ?? readingVerseRef.current;
    // The first scroll event precedes the end of scrollToIndex by 200 ms.
    setIsPositioned(true);
  }

  return (
    <View
      collapsable={false}
      testID="readerPage.verseList"
      style={[styles.list, !isPositioned && styles.hidden]}>
      <FlashList
        {...listProps}
        ref={listRef}
        data={verses}
        // scrollToIndex renders five positions on its way, which need no buffer rows.
        drawDistance={isPositioned ? DRAW_DISTANCE : 0}
        keyExtractor={verse => String(verse.n)}
        onLoad={needsScroll ? scrollToInitialVerse : undefined}
        onScroll={trackReadingVerse}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  hidden: {opacity: 0},
});
