import SwitchRow from '../../components/cards/SwitchRow';
import {useSetting} from '../../data/stores/settings';
import {translate} from '../../logic/localization/translate';
import {useSaveSetting} from './useSaveSetting';

export default function JournalPromptRow() {
  const isEnabled = useSetting('journalPromptsEnabled');
  const saveIsEnabled = useSaveSetting('journalPromptsEnabled');
  return (
    <SwitchRow
      icon="edit-note"
      label={translate('settingsPage.journalPrompt')}
      isOn={isEnabled}
      onChange={saveIsEnabled}
    />
  );
}
