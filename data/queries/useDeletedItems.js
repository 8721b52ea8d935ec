import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';

import {useStores} from '../AppContext';
import {readDeletedItems} from '../stores/deletionActions';

/** Returns undefined while loading. A failed read is thrown to the error boundary. */
export function useDeletedItems() {
  const stores = useStores();
  const writeCount = useStore(stores.recordStore, state => state.writeCount);
  const {data} = useQuery({
    queryKey: ['deletedItems', writeCount],
    queryFn: () => readDeletedItems(stores),
    placeholderData: keepPreviousData,
    gcTime: 0,
    throwOnError: true,
  });
  return data;
}
