import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useStores} from '../AppContext';
import {useLocalDate} from '../stores/clockStore';
import {purgeExpiredTombstones} from '../stores/deletionActions';

// Keeps the scan for tombstones off the launch path.
const PURGE_DELAY_MS = 10000;

/** Purges after launch and on each new date, which also repeats a purge that failed. */
export function useTombstonePurge() {
  const stores = useStores();
  const localDate = useLocalDate();
  const {mutate: startPurge} = useMutation({
    mutationFn: purgeExpiredTombstones,
  });

  useEffect(() => {
    const timeoutId = setTimeout(() => startPurge(stores), PURGE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [localDate, startPurge, stores]);
}
