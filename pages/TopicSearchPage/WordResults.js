import {useState} from 'react';

import EmptyState from '../../components/layout/EmptyState';
import AppText from '../../components/text/AppText';
import IconTile from '../../components/text/IconTile';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {translate} from '../../logic/localization/translate';
import ChipSelector from './ChipSelector';
import PassageCard from './PassageCard';
import ResultList from './ResultList';
import {useWordSearch} from './useWordSearch';

const TESTAMENTS = ['all', 'old', 'new'];

/** The verses of the whole Bible that have the words of `query`. */
export default function WordResults({query, header}) {
  const [testamentIndex, setTestamentIndex] = useState(0);
  const {hasQuery, translationId, matchCount, passages, loadNextPage} =
    useWordSearch(query, TESTAMENTS[testamentIndex]);
  const summary =
    hasQuery &&
    translate('topicSearchPage.words.matchCount', {
      count: matchCount,
      translation: translationId,
    });
  const emptyKey = `topicSearchPage.words.${hasQuery ? 'noMatch' : 'noQuery'}`;
  useAnnouncement(summary);

  return (
    <ResultList
      data={passages}
      keyExtractor={passage => passage.reference}
      scrollResetKey={query}
      renderCard={passage => (
        <PassageCard passage={passage} source="lookup" query={query} />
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
          {matchCount > 0 && (
            <AppText variant="caption" color="textMuted">
              {summary}
            </AppText>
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
            translation: translationId,
          })}
        />
      }
    />
  );
}
