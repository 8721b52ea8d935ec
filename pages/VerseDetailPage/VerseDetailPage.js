import MissingItemState from '../../components/layout/MissingItemState';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {useMemoryVerse} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {getVerseId} from '../../logic/verses/memoryVerses';
import VerseDetails from './VerseDetails';

/** Route params: `{verseId}`, or `{passage, source}` for one that may be unsaved. */
export default function VerseDetailPage({route}) {
  const {passage: initialPassage, source} = route.params;
  const memoryVerse = useMemoryVerse(
    route.params.verseId ?? getVerseId(initialPassage),
  );
  const passage = memoryVerse ?? initialPassage;
  const isLoading = memoryVerse === undefined;

  return (
    <Page testID="verseDetailPage">
      <PageHeader
        title={passage?.reference ?? translate('verseDetailPage.title')}
      />
      {isLoading && (
        <PageScrollView>
          <SkeletonCards cardCount={1} lineCount={9} />
          <SkeletonCards cardCount={2} lineCount={2} />
        </PageScrollView>
      )}
      {!isLoading && passage && (
        <VerseDetails
          passage={passage}
          memoryVerse={memoryVerse}
          source={source}
        />
      )}
      {!isLoading && !passage && (
        <PageScrollView>
          <MissingItemState
            title={translate('verseDetailPage.missing')}
            message={translate('verseDetailPage.missingMessage')}
          />
        </PageScrollView>
      )}
    </Page>
  );
}
