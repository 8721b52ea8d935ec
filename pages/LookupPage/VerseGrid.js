import NumberGrid from '../../components/inputs/NumberGrid';
import StepHeading from '../../components/layout/StepHeading';
import {getChapterRange} from '../../logic/bible/books';
import {
  formatChapter,
  formatReference,
  getReferenceBookName,
} from '../../logic/bible/formatReference';
import {
  includesVerse,
  listVerseNumbers,
  toggleVerse,
} from '../../logic/bible/verseSelection';
import {translate} from '../../logic/localization/translate';

export default function VerseGrid({
  book,
  chapter,
  selection,
  translationId,
  onChoose,
}) {
  const verseNumbers = listVerseNumbers(
    getChapterRange({book, chapter}, translationId),
  );

  function chooseVerse(verseNumber) {
    const nextSelection = toggleVerse(selection, verseNumber, verseNumbers);
    onChoose(
      nextSelection
        ? formatReference({book, chapter, ...nextSelection})
        : formatChapter({book, chapter}),
    );
  }

  return (
    <>
      <StepHeading
        title={translate('lookupPage.chooseVerses')}
        hint={translate('lookupPage.rangeHint')}
        backLabel={translate('lookupPage.chapters')}
        onBack={() => onChoose(`${getReferenceBookName(book)} `)}
      />
      <NumberGrid
        tileRole="checkbox"
        numbers={verseNumbers}
        getLabel={number => translate('references.verse', {number})}
        isSelected={number => includesVerse(selection, number)}
        onPress={chooseVerse}
      />
    </>
  );
}
