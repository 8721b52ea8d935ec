import Notice from '../../components/cards/Notice';
import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {useChapter} from '../../data/queries/useChapter';
import {slicePassage} from '../../logic/bible/createPassage';
import {describeOmittedVerses} from '../../logic/bible/describeOmittedVerses';
import PassageError from '../ReaderPage/PassageError';
import LookupFooter from './LookupFooter';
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
  const query = useChapter(lookup.verseRange, translationId);
  const passage = query.data && slicePassage(query.data, lookup.verseRange);
  const omissionNote = passage && describeOmittedVerses(passage);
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
        {omissionNote && <Notice message={omissionNote} />}
        <VerseGrid
          lookup={lookup}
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
