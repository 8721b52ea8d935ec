import {useIsFocused} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';

import {useAndroidBack} from '../../components/popups/useAndroidBack';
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
  const hasSelectedText = Boolean(selectedPassage?.text);
  const clearSelection = useCallback(() => setSelection(null), []);
  const isFocused = useIsFocused();
  useAndroidBack(hasSelectedText && isFocused ? clearSelection : null);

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
      {hasSelectedText ? (
        <SelectionBar passage={selectedPassage} onClose={clearSelection} />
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
