import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {saveSetting} from '../../data/stores/settings';

/** Returns a function that saves a value of the setting and shows a failure. */
export function useSaveSetting(name) {
  const stores = useStores();
  const runAction = useAction();
  return value => runAction(() => saveSetting(stores, name, value));
}
