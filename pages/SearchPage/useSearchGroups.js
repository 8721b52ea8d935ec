import {useMemo, useState} from 'react';

import {useAnnouncement} from '../../components/text/useAnnouncement';
import {useRecordSearch} from '../../data/stores/searchHooks';
import {translate} from '../../logic/localization/translate';

const COLLAPSED_RECORD_COUNT = 3;

function describeResults(results) {
  const count = results.reduce((sum, {records}) => sum + records.length, 0);
  return translate('searchPage.resultCount', {count});
}

/** Returns the groups of a RecordGroupList. A new `query` collapses them. */
export function useSearchGroups(query) {
  const searchRecords = useRecordSearch();
  const [expansion, setExpansion] = useState({query, types: []});
  const expandedTypes = expansion.query === query ? expansion.types : [];
  const results = useMemo(
    () => (query === '' ? [] : searchRecords?.(query)),
    [query, searchRecords],
  );
  useAnnouncement(query && results && describeResults(results));

  return results?.map(({type, records}) => {
    const title = translate(`searchPage.groups.${type}`);
    const count = records.length;
    if (count <= COLLAPSED_RECORD_COUNT || expandedTypes.includes(type)) {
      return {title, records};
    }
    return {
      title,
      records: records.slice(0, COLLAPSED_RECORD_COUNT),
      action: {
        label: translate('searchPage.showAll', {count}),
        'aria-label': translate('searchPage.showAllLabel', {
          count,
          group: title,
        }),
        onPress: () => setExpansion({query, types: [...expandedTypes, type]}),
      },
    };
  });
}
