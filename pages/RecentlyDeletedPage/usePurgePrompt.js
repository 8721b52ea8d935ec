import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {purgeDeletedItems} from '../../data/stores/deletionActions';
import {translate} from '../../logic/localization/translate';

/** Returns a function that asks first, and resolves to true once the items are purged. */
export function usePurgePrompt() {
  const stores = useStores();
  const {confirmAction} = usePopups();
  const runAction = useAction();

  return async function confirmPurge(deletedItems) {
    const isConfirmed = await confirmAction({
      title: translate('recentlyDeletedPage.purgeTitle', {
        count: deletedItems.length,
      }),
      message: translate('recentlyDeletedPage.purgeMessage'),
      confirmLabel: translate('recentlyDeletedPage.purge'),
    });
    return (
      isConfirmed && runAction(() => purgeDeletedItems(stores, deletedItems))
    );
  };
}
