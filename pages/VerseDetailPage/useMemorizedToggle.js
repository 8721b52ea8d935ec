import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useServices, useStores} from '../../data/AppContext';
import {markMemorized, unmarkMemorized} from '../../data/stores/verseActions';
import {useSavedPassage} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';

/** Returns a function that marks `passage` as memorized, or unmarks it. */
export function useMemorizedToggle(passage, source) {
  const stores = useStores();
  const {haptics} = useServices();
  const {confirmAction, showCelebration, showToast} = usePopups();
  const runAction = useAction();
  const memoryVerse = useSavedPassage(passage);

  async function markVerse() {
    if (await runAction(() => markMemorized(stores, passage, source))) {
      haptics.playSuccess();
      showCelebration({
        message: translate('verseActions.memorizedMessage', {
          reference: passage.reference,
        }),
      });
    }
  }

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
