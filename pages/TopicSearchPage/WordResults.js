import {useState} from 'react';

import EmptyState from '../../components/layout/EmptyState';
import IconTile from '../../components/text/IconTile';
import {translate} from '../../logic/localization/translate';
import {getHighlightQuery} from '../../logic/topics/searchBibleText';
import ChipSelector from './ChipSelector';
import MatchSummary from './MatchSummary';
import PassageCard from './PassageCard';
import ResultList from './ResultList';
import {useSearchedSource} from './useSearchedSource';
import {useWordSearch} from './useWordSearch';

const TESTAMENTS = ['all', 'old', 'new'];

/** The verses of the whole Bible that have the words of `query`. */
export default function WordResults({query, header}) {
  const [testamentIndex, setTestamentIndex] = useState(0);
  const searchedSource = useSearchedSource();
  const {bibleSource} = searchedSource;
  const {hasQuery, matchCount, passages, loadNextPage} = useWordSearch(
    query,
    bibleSource,
    TESTAMENTS[testamentIndex],
  );
  const emptyKey = `topicSearchPage.words.${hasQuery ? 'noMatch' : 'noQuery'}`;

  return (
    <ResultList
      data={passages}
      keyExtractor={passage => passage.reference}
      scrollResetKey={query}
      renderCard={passage => (
        <PassageCard
          passage={passage}
          source="lookup"
          query={getHighlightQuery(query)}
        />
      )}
      onEndReached={loadNextPage}
      header={
        <>
          {header}
          {hasQuery && (
            <ChipSelector
              options={TESTAMENTS.map(testament => ({
                label: translate(
                  `topicSearchPage.words.testaments.${testament}`,
                ),
              }))}
              selectedIndex={testamentIndex}
              onSelect={setTestamentIndex}
            />
          )}
          {hasQuery && (
            <MatchSummary
              matchCount={matchCount}
              searchedSource={searchedSource}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          artwork={
            <IconTile
              name={hasQuery ? 'search-off' : 'manage-search'}
              size={64}
            />
          }
          title={translate(`${emptyKey}.title`)}
          message={translate(`${emptyKey}.message`, {
            translation: bibleSource.translation.id,
          })}
        />
      }
    />
  );
}
