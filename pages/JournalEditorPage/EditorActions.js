import {useNavigation} from '@react-navigation/native';
import {
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import {useStore} from 'zustand';

import IconButton from '../../components/buttons/IconButton';
import {usePopups} from '../../components/popups/PopupContext';
import {useConfirmedDeletion} from '../../components/popups/useConfirmedDeletion';
import {translate} from '../../logic/localization/translate';
import SaveStatus from './SaveStatus';

/** The end of the header: the save status, then Hide keyboard or Delete. */
export default function EditorActions({draft}) {
  const navigation = useNavigation();
  const {showToast} = usePopups();
  const confirmDeletion = useConfirmedDeletion();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const hasEntry = useStore(draft, state => state.savedEntry !== null);
  const hasUnsavedChanges = useStore(draft, state => state.hasUnsavedChanges);

  async function handleDelete() {
    const isDeleted = await confirmDeletion({
      title: translate('journalEditorPage.deleteTitle'),
      deleteItem: draft.deleteEntry,
    });
    if (isDeleted) {
      showToast({message: translate('journalEditorPage.deleted')});
      navigation.goBack();
    }
  }

  return (
    <>
      <SaveStatus isSaved={hasEntry && !hasUnsavedChanges} />
      {isKeyboardVisible ? (
        <IconButton
          icon="keyboard-hide"
          variant="muted"
          label={translate('journalEditorPage.hideKeyboard')}
          onPress={() => KeyboardController.dismiss()}
        />
      ) : (
        <IconButton
          icon="delete-outline"
          variant="muted"
          label={translate('journalEditorPage.deleteEntry')}
          disabled={!hasEntry && !hasUnsavedChanges}
          onPress={handleDelete}
        />
      )}
    </>
  );
}
