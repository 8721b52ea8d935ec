import {useScrollProps} from '../../components/layout/useScrollProps';
import {slicePassage} from '../../logic/bible/createPassage';
import {includesVerse, toggleVerse} from '../../logic/bible/verseSelection';
import {SPACING} from '../../styles/spacing';
import ChapterFooter from './ChapterFooter';
import PositionedList from './PositionedList';
import {useQuickSave} from './useQuickSave';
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
    <PositionedList
      {...scrollProps}
      verses={verses}
      readingVerseRef={readingVerseRef}
      renderItem={renderVerse}
      ListFooterComponent={<ChapterFooter chapterPassage={chapterPassage} />}
    />
  );
}
