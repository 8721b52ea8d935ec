import Notice from '../../components/cards/Notice';
import {describeReferenceError} from '../../logic/bible/describeReferenceError';
import ChapterChoices from './ChapterChoices';
import VerseGrid from './VerseGrid';

/** Explains `error`, above the chapters or verses that do exist. */
export default function InvalidReference({error, onChoose}) {
  const {code, book, chapter, translationId} = error;
  return (
    <>
      <Notice isError message={describeReferenceError(error)} />
      {code === 'chapterOutOfRange' && (
        <ChapterChoices book={book} onChoose={onChoose} />
      )}
      {code === 'verseOutOfRange' && (
        <VerseGrid
          book={book}
          chapter={chapter}
          selection={null}
          translationId={translationId}
          onChoose={onChoose}
        />
      )}
    </>
  );
}
