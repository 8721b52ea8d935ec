import {useNavigation} from '@react-navigation/native';

import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {saveMemoryVerse} from '../../data/stores/verseActions';
import {getVerseId} from '../../logic/verses/memoryVerses';

/** Both actions save `passage` with `source` if it is not saved yet. */
export function usePassageActions(passage, source) {
  const navigation = useNavigation();
  const stores = useStores();
  const runAction = useAction();

  function saveVerse() {
    return runAction(() => saveMemoryVerse(stores, passage, source));
  }

  async function learnVerse() {
    if (await saveVerse()) {
      navigation.navigate('Learn', {verseId: getVerseId(passage)});
    }
  }

  return {saveVerse, learnVerse};
}
