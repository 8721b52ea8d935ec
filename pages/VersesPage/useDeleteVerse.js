import {useCallback} from 'react';

import {useConfirmedDeletion} from '../../components/popups/useConfirmedDeletion';
import {useStores} from '../../data/AppContext';
import {deleteMemoryVerse} from '../../data/stores/verseActions';
import {translate} from '../../logic/localization/translate';

/** Returns `deleteVerse(memoryVerse)`, which asks first and resolves to whether it deleted. */
export function useDeleteVerse() {
  const stores = useStores();
  const confirmDeletion = useConfirmedDeletion();

  return useCallback(
    ({id, reference}) =>
      confirmDeletion({
        title: translate('verseActions.deleteTitle', {reference}),
        deleteItem: () => deleteMemoryVerse(stores, id),
      }),
    [confirmDeletion, stores],
  );
}
