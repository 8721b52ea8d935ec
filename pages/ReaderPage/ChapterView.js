import {useRef, useState} from 'react';

import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonLines from '../../components/layout/SkeletonLines';
import {useChapter} from '../../data/queries/useChapter';
import {slicePassage} from '../../logic/bible/createPassage';
import ChapterBar from './ChapterBar';
import PassageError from './PassageError';
import SelectionBar from './SelectionBar';
import VerseList from './VerseList';

const SKELETON_LINE_COUNTS = [3, 5, 2, 4, 3];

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
  const scrollVerseRef = useRef(sourceRange?.verseStart ?? 1);
  const selectedPassage =
    selection && query.data && slicePassage(query.data, selection);

  return (
    <>
      {query.isPending && (
        <PageScrollView>
          {SKELETON_LINE_COUNTS.map((lineCount, index) => (
            <SkeletonLines
              key={index}
              variant="reading"
              lineCount={lineCount}
            />
          ))}
        </PageScrollView>
      )}
      {query.isError && (
        <PageScrollView>
          <PassageError
            query={query}
            onSelectTranslation={onSelectTranslation}
          />
        </PageScrollView>
      )}
      {query.isSuccess && (
        <VerseList
          key={translationId}
          chapterPassage={query.data}
          sourceRange={sourceRange}
          selection={selection}
          scrollVerseRef={scrollVerseRef}
          onChangeSelection={setSelection}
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
