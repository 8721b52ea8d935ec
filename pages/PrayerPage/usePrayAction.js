import {useAction} from '../../components/popups/useAction';
import {useServices, useStores} from '../../data/AppContext';
import {prayForRequests, undoPrayers} from '../../data/stores/prayerActions';

/** Returns `setPrayed(requestIds, isPrayed)`, which resolves to whether it saved. */
export function usePrayAction() {
  const stores = useStores();
  const {haptics} = useServices();
  const runAction = useAction();

  return function setPrayed(requestIds, isPrayed) {
    haptics.playTap();
    return runAction(() =>
      isPrayed
        ? prayForRequests(stores, requestIds)
        : undoPrayers(stores, requestIds),
    );
  };
}
