import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {useChapter} from '../../data/queries/useChapter';
import {slicePassage} from '../../logic/bible/createPassage';
import PassageError from '../ReaderPage/PassageError';
import LookupFooter from './LookupFooter';
import OmissionNotice from './OmissionNotice';
import PassagePreview from './PassagePreview';
import VerseGrid from './VerseGrid';

/** The whole chapter is requested once, so changing the range needs no request. */
export default function VerseStep({
  lookup,
  translationId,
  callerRouteKey,
  onChoose,
  onSelectTranslation,
}) {
  const {verseRange, isChapterOnly} = lookup;
  const query = useChapter(verseRange, translationId);
  const passage = query.data && slicePassage(query.data, verseRange);
  const hasText = Boolean(passage?.text);

  return (
    <>
      <PageScrollView>
        {query.isPending && <SkeletonCards cardCount={1} lineCount={6} />}
        {query.isError && (
          <PassageError
            query={query}
            onSelectTranslation={onSelectTranslation}
          />
        )}
        {hasText && (
          <PassagePreview
            passage={passage}
            isPicker={Boolean(callerRouteKey)}
          />
        )}
        {passage && (
          <OmissionNotice
            passage={passage}
            onSelectTranslation={onSelectTranslation}
          />
        )}
        <VerseGrid
          book={verseRange.book}
          chapter={verseRange.chapter}
          selection={isChapterOnly ? null : verseRange}
          translationId={translationId}
          onChoose={onChoose}
        />
      </PageScrollView>
      {hasText && (
        <LookupFooter passage={passage} callerRouteKey={callerRouteKey} />
      )}
    </>
  );
}
