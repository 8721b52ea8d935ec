import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';

import {useScrollProps} from '../../components/layout/useScrollProps';
import {slicePassage} from '../../logic/bible/createPassage';
import {includesVerse, toggleVerse} from '../../logic/bible/verseSelection';
import {SPACING} from '../../styles/spacing';
import ChapterFooter from './ChapterFooter';
import {useQuickSave} from './useQuickSave';
import VerseRow from './VerseRow';

const CONTENT_STYLE = {paddingTop: SPACING.lg};
// Leaves the end of the preceding verse in view.
const INITIAL_SCROLL_PARAMS = {viewOffset: -120};

/** Opens at the verse number in `scrollVerseRef`, and keeps that number current. */
export default function VerseList({
  chapterPassage,
  sourceRange,
  selection,
  scrollVerseRef,
  onChangeSelection,
}) {
  const {verses} = chapterPassage;
  const scrollProps = useScrollProps(CONTENT_STYLE);
  const savePassage = useQuickSave();
  const verseNumbers = verses.map(verse => verse.n);
  const [initialIndex] = useState(() =>
    verseNumbers.findIndex(number => number >= scrollVerseRef.current),
  );

  function rememberPosition({viewableItems}) {
    scrollVerseRef.current = viewableItems[0]?.item.n ?? scrollVerseRef.current;
  }

  function renderVerse({item: verse, index}) {
    const verseRange = {verseStart: verse.n, verseEnd: verse.n};
    return (
      <VerseRow
        verse={verse}
        isFirst={index === 0}
        isSelected={includesVerse(selection, verse.n)}
        isHighlighted={includesVerse(selection ?? sourceRange, verse.n)}
        onPress={() =>
          onChangeSelection(toggleVerse(selection, verse.n, verseNumbers))
        }
        onSave={() => savePassage(slicePassage(chapterPassage, verseRange))}
      />
    );
  }

  return (
    <FlashList
      {...scrollProps}
      testID="readerPage.verseList"
      data={verses}
      keyExtractor={verse => String(verse.n)}
      renderItem={renderVerse}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      initialScrollIndexParams={INITIAL_SCROLL_PARAMS}
      onViewableItemsChanged={rememberPosition}
      ListFooterComponent={<ChapterFooter chapterPassage={chapterPassage} />}
    />
  );
}
