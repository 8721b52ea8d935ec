import {getBookName, getChapterCount} from '../../logic/bible/books';
import {translate} from '../../logic/localization/translate';
import StepHeading from '../layout/StepHeading';
import NumberGrid from './NumberGrid';

export default function ChapterGrid({book, currentChapter, onSelect, onBack}) {
  const chapters = Array.from(
    {length: getChapterCount(book)},
    (_, index) => index + 1,
  );
  return (
    <>
      <StepHeading
        title={getBookName(book)}
        hint={translate('references.chooseChapter')}
        backLabel={translate('references.allBooks')}
        onBack={onBack}
      />
      <NumberGrid
        tileRole="button"
        numbers={chapters}
        getLabel={number => translate('references.chapter', {number})}
        isSelected={number => number === currentChapter}
        onPress={onSelect}
      />
    </>
  );
}
