import {useStore} from 'zustand';

import {useStores} from '../../data/AppContext';
import {useSyncValue} from '../../data/sync/syncHooks';
import {useSyncText} from './useSyncText';

/** Returns a sentence for each kind of data that could not be read. */
export function useDataProblems() {
  const getSyncText = useSyncText();
  const skippedFiles = useSyncValue('skippedFiles');
  const count = useStore(
    useStores().recordStore,
    state => state.unreadableKeys.length,
  );

  const problemNames = new Set(skippedFiles.map(file => file.skipReason));
  if (count > 0) {
    problemNames.add('unreadable');
  }
  return Array.from(problemNames, name =>
    getSyncText(`problems.${name}`, {count}),
  );
}
