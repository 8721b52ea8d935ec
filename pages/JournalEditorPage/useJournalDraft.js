import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useStores} from '../../data/AppContext';
import {createJournalDraft} from '../../data/journal/createJournalDraft';
import {useRecord} from '../../data/stores/recordHooks';

/**
 * Returns the draft of the entry of `localDate`, or null while it loads. The
 * draft stays on that date, and is saved whenever the editor leaves the view.
 */
export function useJournalDraft(localDate) {
  const stores = useStores();
  const navigation = useNavigation();
  const [openedDate] = useState(localDate);
  const storedEntry = useRecord('journalEntry', openedDate);
  const [draft, setDraft] = useState(null);
  const canOpenDraft = draft === null && storedEntry !== undefined;

  useEffect(() => {
    if (canOpenDraft) {
      setDraft(createJournalDraft(stores, openedDate));
    }
  }, [canOpenDraft, openedDate, stores]);

  useEffect(() => {
    if (!draft) {
      return undefined;
    }
    const appStateSubscription = AppState.addEventListener('change', () =>
      draft.saveDraft(),
    );
    const removeListeners = [
      navigation.addListener('blur', draft.saveDraft),
      navigation.addListener('gestureStart', draft.saveDraft),
      navigation.addListener('focus', () => {
        if (draft.isSuperseded()) {
          setDraft(null);
        }
      }),
    ];
    return () => {
      appStateSubscription.remove();
      removeListeners.forEach(removeListener => removeListener());
      draft.finishDraft();
    };
  }, [draft, navigation]);

  return draft;
}
