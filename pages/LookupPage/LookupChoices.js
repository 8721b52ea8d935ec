import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import Notice from '../../components/cards/Notice';
import BookGrid from '../../components/inputs/BookGrid';
import ChapterGrid from '../../components/inputs/ChapterGrid';
import {BOOKS} from '../../logic/bible/books';
import {describeReferenceError} from '../../logic/bible/describeReferenceError';
import {
  formatChapter,
  formatReference,
  getReferenceBookName,
} from '../../logic/bible/formatReference';
import {translate} from '../../logic/localization/translate';

/** The steps before the verses. `onChoose` receives the new text of the field. */
export default function LookupChoices({lookup, onChoose}) {
  const {books = BOOKS, error, verseRanges} = lookup;
  const book =
    lookup.book ??
    (error?.code === 'missingBookNumber' ? undefined : error?.book);

  if (lookup.step === 'range') {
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

  return (
    <>
      {error && <Notice isError message={describeReferenceError(error)} />}
      {book ? (
        <ChapterGrid
          book={book}
          onSelect={chapter => onChoose(formatChapter({book, chapter}))}
          onBack={() => onChoose('')}
        />
      ) : (
        <BookGrid
          books={books}
          onSelect={id => onChoose(`${getReferenceBookName(id)} `)}
        />
      )}
    </>
  );
}
