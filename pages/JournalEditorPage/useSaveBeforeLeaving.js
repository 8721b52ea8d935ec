import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useStore} from 'zustand';

import {usePopups} from '../../components/popups/PopupContext';
import {translate} from '../../logic/localization/translate';

/**
 * Holds the screen until `draft` is saved, and asks before losing changes that
 * cannot be. Returns `finishEditing()`, which resolves to false if the user stays.
 */
export function useSaveBeforeLeaving(draft) {
  const navigation = useNavigation();
  const {confirmAction} = usePopups();
  const hasUnsavedChanges = useStore(draft, state => state.hasUnsavedChanges);

  async function finishEditing() {
    if (await draft.finishDraft()) {
      return true;
    }
    const isConfirmed = await confirmAction({
      title: translate('journalEditorPage.leaveTitle'),
      message: translate('journalEditorPage.leaveMessage'),
      confirmLabel: translate('actions.discard'),
      cancelLabel: translate('actions.keepEditing'),
    });
    if (isConfirmed) {
      draft.discardChanges();
    }
    return isConfirmed;
  }

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (await finishEditing()) {
      navigation.dispatch(data.action);
    }
  });

  return finishEditing;
}
