import {useNavigation} from '@react-navigation/native';

import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {saveMemoryVerse} from '../../data/stores/verseActions';
import {getVerseId} from '../../logic/verses/memoryVerses';

/** Returns a function that opens Learn, first saving an unsaved `passage` with `source`. */
export function useStartLearning(passage, source) {
  const navigation = useNavigation();
  const stores = useStores();
  const runAction = useAction();

  return async function startLearning() {
    if (await runAction(() => saveMemoryVerse(stores, passage, source))) {
      navigation.navigate('Learn', {verseId: getVerseId(passage)});
    }
  };
}
