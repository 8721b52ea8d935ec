import {useRef, useState} from 'react';

import {useChapter} from '../../data/queries/useChapter';
import {slicePassage} from '../../logic/bible/createPassage';
import ChapterBar from './ChapterBar';
import ChapterPlaceholder from './ChapterPlaceholder';
import SelectionBar from './SelectionBar';
import VerseList from './VerseList';

/** One chapter. The selection and the scroll position outlast a change of translation. */
export default function ChapterView({
  book,
  chapter,
  sourceRange,
  translationId,
  onSelectTranslation,
}) {
  const query = useChapter({book, chapter}, translationId);
  const [selection, setSelection] = useState(null);
  const readingVerseRef = useRef(sourceRange?.verseStart ?? 1);
  const selectedPassage =
    selection && query.data && slicePassage(query.data, selection);

  return (
    <>
      {query.isSuccess ? (
        <VerseList
          key={translationId}
          chapterPassage={query.data}
          sourceRange={sourceRange}
          selection={selection}
          readingVerseRef={readingVerseRef}
          onChangeSelection={setSelection}
        />
      ) : (
        <ChapterPlaceholder
          query={query}
          onSelectTranslation={onSelectTranslation}
        />
      )}
      {selectedPassage?.text ? (
        <SelectionBar
          passage={selectedPassage}
          onClose={() => setSelection(null)}
        />
      ) : (
        <ChapterBar
          book={book}
          chapter={chapter}
          translationId={translationId}
        />
      )}
    </>
  );
}
