import {useCallback} from 'react';

import {translate} from '../../logic/localization/translate';
import {usePopups} from './PopupContext';
import {useAction} from './useAction';

/**
 * Returns `confirmDeletion({title, message, deleteItem})`, which resolves to
 * true once the user has agreed and `deleteItem` has succeeded.
 */
export function useConfirmedDeletion() {
  const {confirmAction} = usePopups();
  const runAction = useAction();

  return useCallback(
    async ({title, message = translate('forms.restoreNote'), deleteItem}) => {
      const confirmLabel = translate('actions.delete');
      const isConfirmed = await confirmAction({title, message, confirmLabel});
      return isConfirmed && runAction(deleteItem);
    },
    [confirmAction, runAction],
  );
}
