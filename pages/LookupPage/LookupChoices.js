import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import Notice from '../../components/cards/Notice';
import BookGrid from '../../components/inputs/BookGrid';
import ChapterGrid from '../../components/inputs/ChapterGrid';
import {describeReferenceError} from '../../logic/bible/describeReferenceError';
import {
  formatChapter,
  formatReference,
  getReferenceBookName,
} from '../../logic/bible/formatReference';
import {translate} from '../../logic/localization/translate';

function PassageChoices({verseRanges, onChoose}) {
  const references = [...new Set(verseRanges.map(formatReference))];
  return (
    <ListGroup
      title={translate('lookupPage.choosePassage')}
      footnote={translate('lookupPage.onePassage')}>
      {references.map(reference => (
        <ListRow
          key={reference}
          label={reference}
          onPress={() => onChoose(reference)}
        />
      ))}
    </ListGroup>
  );
}

/** The steps before the verses. `onChoose` receives the new text of the field. */
export default function LookupChoices({lookup, onChoose}) {
  const {step, books, book, verseRanges, error} = lookup;
  switch (step) {
    case 'book':
      return (
        <BookGrid
          books={books}
          onSelect={id => onChoose(`${getReferenceBookName(id)} `)}
        />
      );
    case 'chapter':
      return (
        <ChapterGrid
          book={book}
          onSelect={chapter => onChoose(formatChapter({book, chapter}))}
          onBack={() => onChoose('')}
        />
      );
    case 'range':
      return <PassageChoices verseRanges={verseRanges} onChoose={onChoose} />;
    default:
      return <Notice isError message={describeReferenceError(error)} />;
  }
}
