import GroupHeading from '../../components/layout/GroupHeading';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {translate} from '../../logic/localization/translate';
import PassageError from '../ReaderPage/PassageError';
import PassageCard from './PassageCard';
import ResultList from './ResultList';

/** `passageList` is the result of usePassageList. */
export default function PassageList({passageList, ...listProps}) {
  const {passages, failures, isFetching, refetch, selectTranslation} =
    passageList;

  return (
    <ResultList
      data={passages}
      keyExtractor={passage => passage.reference}
      renderCard={passage => <PassageCard passage={passage} source="topic" />}
      ListFooterComponent={
        <>
          {isFetching && <SkeletonCards lineCount={5} />}
          {!isFetching && failures.length > 0 && (
            <>
              {passages.length > 0 && (
                <GroupHeading
                  title={failures.map(({reference}) => reference).join(', ')}
                />
              )}
              <PassageError
                title={translate('topicSearchPage.loadFailed', {
                  count: failures.length,
                })}
                query={{error: failures[0].error, refetch}}
                onSelectTranslation={selectTranslation}
              />
            </>
          )}
        </>
      }
      {...listProps}
    />
  );
}
