import {useQuery} from '@tanstack/react-query';

import {formatReference} from '../../logic/bible/formatReference';
import {useServices} from '../AppContext';
import {fetchPassage} from './fetchPassage';
import {useBibleSource} from './useBibleSource';

/** Returns a react-query result whose data is the passage. */
export function usePassage(verseRange, translationId) {
  const {storage} = useServices();
  const bibleSource = useBibleSource(translationId);
  return useQuery({
    queryKey: [
      'passage',
      bibleSource.translation.id,
      formatReference(verseRange),
    ],
    queryFn: () =>
      fetchPassage({bibleSource, cache: storage.cache}, verseRange),
  });
}
