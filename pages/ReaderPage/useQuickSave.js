import {useNavigation} from '@react-navigation/native';

import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useServices, useStores} from '../../data/AppContext';
import {saveMemoryVerse} from '../../data/stores/verseActions';
import {translate} from '../../logic/localization/translate';

/** Returns the long-press action, which saves a passage and offers to learn it. */
export function useQuickSave() {
  const stores = useStores();
  const navigation = useNavigation();
  const runAction = useAction();
  const {haptics} = useServices();
  const {showToast} = usePopups();

  return passage =>
    runAction(async () => {
      const verseId = await saveMemoryVerse(stores, passage, 'reader');
      haptics.playTap();
      showToast({
        message: translate('verseActions.savedVerse', {
          reference: passage.reference,
        }),
        action: {
          label: translate('verseActions.learn'),
          onPress: () => navigation.navigate('Learn', {verseId}),
        },
      });
    });
}
