import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {parseFormattedReference} from '../../logic/bible/parseFormattedReference';
import {useServices} from '../AppContext';
import {fetchPassage} from './fetchPassage';
import {useBibleSource} from './useBibleSource';

const EMPTY_LIST = {passages: [], failures: []};

async function fetchPassageList(services, references) {
  const results = await Promise.all(
    references.map(reference =>
      fetchPassage(services, parseFormattedReference(reference)).then(
        passage => ({passage}),
        error => ({reference, error}),
      ),
    ),
  );
  return {
    passages: results.map(result => result.passage).filter(Boolean),
    failures: results.filter(result => result.error),
  };
}

/**
 * Loads the text of formatted `references`. One that fails is listed in
 * `failures`, as `{reference, error}`, and does not fail the others.
 */
export function usePassageList(references) {
  const {storage} = useServices();
  const [translationId, selectTranslation] = useState(null);
  const bibleSource = useBibleSource(translationId);
  const {
    data = EMPTY_LIST,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['passageList', bibleSource.translation.id, references],
    queryFn: () =>
      fetchPassageList({bibleSource, cache: storage.cache}, references),
  });

  return {...data, isFetching, refetch, selectTranslation};
}
