import {useEffect} from 'react';

import {useServices} from '../AppContext';
import {removeExpiredPassages} from './passageCache';

/** Deletes, at launch, remote text that is past its license's cache lifetime. */
export function usePassageCacheCleanup() {
  const {bibleSources, storage} = useServices();
  useEffect(() => {
    for (const {translation} of bibleSources) {
      if (!translation.isBuiltIn) {
        removeExpiredPassages(storage.cache, translation);
      }
    }
  }, [bibleSources, storage]);
}
