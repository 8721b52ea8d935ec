import {useAction} from '../../components/popups/useAction';
import {useServices, useStores} from '../../data/AppContext';
import {
  pinVerse,
  saveMemoryVerse,
  unpinVerse,
} from '../../data/stores/verseActions';
import {useMemoryVerse} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {createMemoryVerseId} from '../../logic/verses/memoryVerses';

function describeStatus(memoryVerse) {
  if (!memoryVerse) {
    return null;
  }
  const status = memoryVerse.pinned ? 'pinned' : memoryVerse.status;
  return translate(`verseActions.status.${status}`);
}

/** Save and Pin for `passage`. Each action resolves to false after showing its failure. */
export function usePassageActions(passage, source) {
  const stores = useStores();
  const {haptics} = useServices();
  const runAction = useAction();
  const verseId = createMemoryVerseId(passage);
  const memoryVerse = useMemoryVerse(verseId);
  const isPinned = Boolean(memoryVerse?.pinned);

  function savePassage() {
    haptics.playTap();
    return runAction(() => saveMemoryVerse(stores, passage, source));
  }

  function togglePin() {
    haptics.playTap();
    return runAction(() =>
      isPinned ? unpinVerse(stores) : pinVerse(stores, passage, source),
    );
  }

  return {
    verseId,
    isSaved: Boolean(memoryVerse),
    isPinned,
    statusText: describeStatus(memoryVerse),
    savePassage,
    togglePin,
  };
}
