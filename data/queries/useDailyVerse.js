import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';

import {getDailyVerseRange} from '../../logic/bible/getDailyVerseRange';
import {useStores} from '../AppContext';
import dailyReferences from '../content/dailyReferences.json';
import {useLocalDate} from '../stores/clockStore';
import {saveDailyVerse} from '../stores/dailyVerseActions';
import {usePassage} from './usePassage';

/** Returns the query for today's passage, and adds it to the previous daily verses. */
export function useDailyVerse(translationId) {
  const stores = useStores();
  const localDate = useLocalDate();
  const query = usePassage(
    getDailyVerseRange(dailyReferences, localDate),
    translationId,
  );

  // A failed write loses no user input, and the next launch repeats it.
  const {mutate: storePassage} = useMutation({
    mutationFn: passage => saveDailyVerse(stores, localDate, passage),
  });
  useEffect(() => {
    if (query.data) {
      storePassage(query.data);
    }
  }, [query.data, storePassage]);

  return query;
}
