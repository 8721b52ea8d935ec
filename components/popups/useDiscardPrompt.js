import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {translate} from '../../logic/localization/translate';
import {usePopups} from './PopupContext';

/**
 * Asks before a swipe, Close, Back or a link removes a screen that has unsaved
 * input. Returns `leaveScreen(navigate)`, which skips the prompt after a save;
 * `navigate` defaults to going back.
 */
export function useDiscardPrompt(
  hasUnsavedInput,
  title = translate('discardPrompt.title'),
) {
  const navigation = useNavigation();
  const {confirmAction} = usePopups();
  const isPromptSkipped = useRef(false);

  function confirmDiscard() {
    return confirmAction({
      title,
      message: translate('discardPrompt.message'),
      confirmLabel: translate('actions.discard'),
      cancelLabel: translate('actions.keepEditing'),
    });
  }

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    if (isPromptSkipped.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function leaveScreen(navigate = navigation.goBack) {
    isPromptSkipped.current = true;
    navigate();
  };
}
