import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';

import {useScrollProps} from '../../components/layout/useScrollProps';
import {slicePassage} from '../../logic/bible/createPassage';
import {includesVerse, toggleVerse} from '../../logic/bible/verseSelection';
import {SPACING} from '../../styles/spacing';
import ChapterFooter from './ChapterFooter';
import {useQuickSave} from './useQuickSave';
import {useReadingPosition} from './useReadingPosition';
import VerseRow from './VerseRow';

const CONTENT_STYLE = {paddingTop: SPACING.lg};

export default function VerseList({
  chapterPassage,
  sourceRange,
  selection,
  readingVerseRef,
  onChangeSelection,
}) {
  const {verses} = chapterPassage;
  const scrollProps = useScrollProps(CONTENT_STYLE);
  const savePassage = useQuickSave();
  const verseNumbers = verses.map(verse => verse.n);
  const {isPositioned, listProps} = useReadingPosition(
    verseNumbers,
    readingVerseRef,
  );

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
    <View
      collapsable={false}
      testID="readerPage.verseList"
      style={[styles.list, !isPositioned && styles.hidden]}>
      <FlashList
        {...listProps}
        {...scrollProps}
        data={verses}
        keyExtractor={verse => String(verse.n)}
        renderItem={renderVerse}
        ListFooterComponent={<ChapterFooter chapterPassage={chapterPassage} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  hidden: {opacity: 0},
});
