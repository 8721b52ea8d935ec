import {useState} from 'react';

import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useServices, useStores} from '../../data/AppContext';
import {eraseAllData} from '../../data/stores/deletionActions';
import {translate} from '../../logic/localization/translate';
import {isCloudOutOfSync} from '../../logic/sync/syncStatus';
import {useCloudName} from '../SyncPage/useSyncText';

/** `confirmErase` asks first, and resolves to true once the data is erased. */
export function useErasePrompt() {
  const {files, sharing} = useServices();
  const stores = useStores();
  const {confirmAction, showToast} = usePopups();
  const runAction = useAction();
  const cloudName = useCloudName();
  const [isErasing, setIsErasing] = useState(false);

  async function eraseData() {
    await eraseAllData(stores);
    await files.removeTemporaryFiles();
    await sharing.removeSharedFiles();
    const messageKey = isCloudOutOfSync(stores.syncStore.getState())
      ? 'eraseDataPage.erasedLocally'
      : 'eraseDataPage.erased';
    showToast({message: translate(messageKey, {cloudName})});
  }

  async function confirmErase() {
    const isConfirmed = await confirmAction({
      title: translate('eraseDataPage.confirmTitle'),
      message: translate('eraseDataPage.confirmMessage'),
      confirmLabel: translate('eraseDataPage.confirm'),
    });
    if (!isConfirmed) {
      return false;
    }
    setIsErasing(true);
    const isErased = await runAction(
      eraseData,
      translate('eraseDataPage.failed'),
    );
    setIsErasing(false);
    return isErased;
  }

  return {isErasing, confirmErase};
}
