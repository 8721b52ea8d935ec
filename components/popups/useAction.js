import {useCallback} from 'react';

import {translate} from '../../logic/localization/translate';
import {usePopups} from './PopupContext';

/**
 * Returns `runAction(action, errorMessage)`, which awaits `action()` and
 * resolves to true, or shows `errorMessage` and resolves to false.
 */
export function useAction() {
  const {showToast} = usePopups();
  return useCallback(
    async (action, errorMessage) => {
      try {
        await action();
        return true;
      } catch {
        showToast({
          message: errorMessage ?? translate('errors.saveFailed'),
          isError: true,
        });
        return false;
      }
    },
    [showToast],
  );
}
