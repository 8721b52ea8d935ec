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

export default function VerseGrid({lookup, translationId, onChoose}) {
  const {verseRange, isChapterOnly} = lookup;
  const selection = isChapterOnly ? null : verseRange;
  const verseNumbers = listVerseNumbers(
    getChapterRange(verseRange, translationId),
  );

  function chooseVerse(verseNumber) {
    const nextSelection = toggleVerse(selection, verseNumber, verseNumbers);
    onChoose(
      nextSelection
        ? formatReference({...verseRange, ...nextSelection})
        : formatChapter(verseRange),
    );
  }

  return (
    <>
      <StepHeading
        title={translate('lookupPage.chooseVerses')}
        hint={translate('lookupPage.rangeHint')}
        backLabel={translate('lookupPage.chapters')}
        onBack={() => onChoose(`${getReferenceBookName(verseRange.book)} `)}
      />

      <NumberGrid
        numbers={verseNumbers}
        getLabel={number => translate('references.verse', {number})}
        isSelected={number => includesVerse(selection, number)}
        onPress={chooseVerse}
      />
    </>
  );
}
