import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {useDeviceValue} from '../../data/stores/deviceStore';

export function useSortOrder() {
  const {deviceStore} = useStores();
  const runAction = useAction();

  return {
    sortOrder: useDeviceValue('verseSortOrder') ?? 'dateAdded',
    saveSortOrder: sortOrder =>
      runAction(() => deviceStore.saveValue('verseSortOrder', sortOrder)),
  };
}
