import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';

import {useAnnouncement} from '../../components/text/useAnnouncement';
import {useSearchSources} from '../../data/stores/searchHooks';
import {translate} from '../../logic/localization/translate';
import {createRecordSearch} from '../../logic/search/createRecordSearch';
import {orderResultsForTab} from '../../logic/search/orderResultsForTab';

const NO_TYPES = [];

function describeResults(results) {
  const count = results.reduce((sum, {matchCount}) => sum + matchCount, 0);
  return translate('searchPage.resultCount', {count});
}

/** Ignores changes until the screen has focus, so an autosave above it starts no search. */
function useFocusedRecordSearch() {
  const isFocused = useIsFocused();
  const sources = useSearchSources();
  const [focusedSources, setFocusedSources] = useState(sources);
  if (isFocused && focusedSources !== sources) {
    setFocusedSources(sources);
  }
  return useMemo(
    () => focusedSources && createRecordSearch(focusedSources),
    [focusedSources],
  );
}

/** Returns the groups of a RecordGroupList. A new `query` collapses them. */
export function useSearchGroups(query, tabName) {
  const searchRecords = useFocusedRecordSearch();
  const [expansion, setExpansion] = useState({query, types: NO_TYPES});
  const expandedTypes = expansion.query === query ? expansion.types : NO_TYPES;
  const results = useMemo(
    () => (query === '' ? [] : searchRecords?.(query, expandedTypes)),
    [expandedTypes, query, searchRecords],
  );
  useAnnouncement(query && results && describeResults(results));

  function createGroup({type, matchCount: count, records}) {
    const title = translate(`searchPage.groups.${type}`);
    if (records.length === count) {
      return {title, records};
    }
    const action = {
      label: translate('searchPage.showAll', {count}),
      'aria-label': translate('searchPage.showAllLabel', {count, group: title}),
      onPress: () => setExpansion({query, types: [...expandedTypes, type]}),
    };
    return {title, records, action};
  }

  return results && orderResultsForTab(results, tabName).map(createGroup);
}
