import BookGrid from '../../components/inputs/BookGrid';
import {getReferenceBookName} from '../../logic/bible/formatReference';
import {translate} from '../../logic/localization/translate';
import ChapterChoices from './ChapterChoices';
import InvalidReference from './InvalidReference';
import PassageChoices from './PassageChoices';
import UnknownBook from './UnknownBook';

/** The steps before the verses. `onChoose` receives the new text of the field. */
export default function LookupChoices({lookup, isPicker, onChoose}) {
  switch (lookup.step) {
    case 'book':
      return (
        <BookGrid
          books={lookup.books}
          onSelect={id => onChoose(`${getReferenceBookName(id)} `)}
        />
      );
    case 'bookNumber':
      return (
        <PassageChoices
          title={translate('lookupPage.didYouMean')}
          verseRanges={lookup.verseRanges}
          onChoose={onChoose}
        />
      );
    case 'chapter':
      return <ChapterChoices book={lookup.book} onChoose={onChoose} />;
    case 'range':
      return (
        <PassageChoices
          title={translate('lookupPage.choosePassage')}
          footnote={translate('lookupPage.onePassage')}
          verseRanges={lookup.verseRanges}
          onChoose={onChoose}
        />
      );
    case 'search':
      return <UnknownBook query={lookup.query} isPicker={isPicker} />;
    default:
      return <InvalidReference error={lookup.error} onChoose={onChoose} />;
  }
}
