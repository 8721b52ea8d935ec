import ErrorState from '../../components/layout/ErrorState';
import SkeletonCards from '../../components/layout/SkeletonCards';
import AppText from '../../components/text/AppText';
import {useSuggestedReferences} from '../../data/queries/useSuggestedReferences';
import {translate} from '../../logic/localization/translate';
import ReferenceList from './ReferenceList';

/** The verses that TopicAI suggests for `query`. */
export default function SuggestionList({header, query}) {
  const {
    data: references = [],
    isFetching,
    refetch,
  } = useSuggestedReferences(query);

  return (
    <ReferenceList
      references={references}
      scrollResetKey={query}
      header={
        <>
          {header}
          <AppText variant="caption" color="textMuted">
            {translate('topicSearchPage.suggestions.note')}
          </AppText>
        </>
      }
      ListEmptyComponent={
        isFetching ? (
          <SkeletonCards />
        ) : (
          <ErrorState
            icon="auto-awesome"
            title={translate('topicSearchPage.suggestions.failed')}
            message={translate('topicSearchPage.suggestions.failedMessage')}
            onRetry={refetch}
          />
        )
      }
    />
  );
}
