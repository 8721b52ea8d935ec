import ErrorState from '../../components/layout/ErrorState';
import SkeletonCards from '../../components/layout/SkeletonCards';
import AppText from '../../components/text/AppText';
import {usePassageList} from '../../data/queries/usePassageList';
import {useSuggestedReferences} from '../../data/queries/useSuggestedReferences';
import {translate} from '../../logic/localization/translate';
import PassageList from './PassageList';

/** The verses that TopicAI suggests for `query`. */
export default function SuggestionList({header, query}) {
  const {
    data: references = [],
    isFetching,
    refetch,
  } = useSuggestedReferences(query);
  const passageList = usePassageList(references);
  const placeholder = isFetching ? (
    <SkeletonCards lineCount={5} />
  ) : (
    <ErrorState
      icon="auto-awesome"
      title={translate('topicSearchPage.suggestions.failed')}
      message={translate('topicSearchPage.suggestions.failedMessage')}
      onRetry={refetch}
    />
  );

  return (
    <PassageList
      passageList={passageList}
      scrollResetKey={query}
      header={
        <>
          {header}
          {(isFetching || references.length > 0) && (
            <AppText variant="caption" color="textMuted">
              {translate('topicSearchPage.suggestions.note')}
            </AppText>
          )}
        </>
      }
      ListEmptyComponent={references.length === 0 ? placeholder : null}
    />
  );
}
