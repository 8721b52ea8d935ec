import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useServices, useStores} from '../../data/AppContext';
import {markMemorized} from '../../data/stores/verseActions';
import {translate} from '../../logic/localization/translate';

/** Returns a function that marks `passage` as memorized, celebrates, and resolves to whether it saved. */
export function useMarkMemorized(passage, source) {
  const stores = useStores();
  const {haptics} = useServices();
  const {showCelebration} = usePopups();
  const runAction = useAction();

  return async function markVerse() {
    const isSaved = await runAction(() =>
      markMemorized(stores, passage, source),
    );
    if (isSaved) {
      haptics.playSuccess();
      showCelebration({
        message: translate('verseActions.memorizedMessage', {
          reference: passage.reference,
        }),
      });
    }
    return isSaved;
  };
}
