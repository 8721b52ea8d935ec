import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {unmarkMemorized} from '../../data/stores/verseActions';
import {useSavedPassage} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {useMarkMemorized} from './useMarkMemorized';

/** Returns a function that marks `passage` as memorized, or unmarks it. */
export function useMemorizedToggle(passage, source) {
  const stores = useStores();
  const {confirmAction, showToast} = usePopups();
  const runAction = useAction();
  const memoryVerse = useSavedPassage(passage);
  const markVerse = useMarkMemorized(passage, source);

  function confirmScheduleReset() {
    return confirmAction({
      title: translate('verseActions.unmarkTitle', {
        reference: passage.reference,
      }),
      message: translate('verseActions.unmarkMessage'),
      confirmLabel: translate('verseActions.unmark'),
    });
  }

  async function unmarkVerse() {
    if (memoryVerse.reviewState && !(await confirmScheduleReset())) {
      return;
    }
    if (await runAction(() => unmarkMemorized(stores, memoryVerse.id))) {
      showToast({message: translate('verseActions.unmarked')});
    }
  }

  return memoryVerse?.status === 'memorized' ? unmarkVerse : markVerse;
}
