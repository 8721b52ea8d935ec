import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';

import {useStores} from '../../data/AppContext';
import {createJournalDraft} from '../../data/journal/createJournalDraft';
import {useRecord} from '../../data/stores/recordHooks';
import {appendQuote} from '../../logic/journal/quotes';

/**
 * Returns the draft of the entry of `localDate`, or null while it loads. The
 * draft stays on that date, and is saved whenever the editor leaves the view.
 * An optional `quote` is appended once, and not again if the entry is reloaded.
 */
export function useJournalDraft(localDate, quote) {
  const stores = useStores();
  const navigation = useNavigation();
  const [openedDate] = useState(localDate);
  const pendingQuote = useRef(quote);
  const storedEntry = useRecord('journalEntry', openedDate);
  const [draft, setDraft] = useState(null);
  const canOpenDraft = draft === null && storedEntry !== undefined;

  useEffect(() => {
    if (!canOpenDraft) {
      return;
    }
    const openedDraft = createJournalDraft(stores, openedDate);
    if (pendingQuote.current) {
      const {lines} = openedDraft.getState();
      openedDraft.setLines(appendQuote(lines, pendingQuote.current));
      pendingQuote.current = null;
    }
    setDraft(openedDraft);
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
