import {useSetting} from '../../data/stores/settings';
import {translate} from '../../logic/localization/translate';
import SettingMenuRow from './SettingMenuRow';

const APPEARANCES = ['system', 'light', 'dark'];

export default function AppearanceRow() {
  const appearance = useSetting('appearance');
  const options = APPEARANCES.map(value => ({
    value,
    label: translate(`settingsPage.appearances.${value}`),
  }));
  return (
    <SettingMenuRow
      icon="contrast"
      label={translate('settingsPage.appearance')}
      options={options}
      selectedValue={appearance}
      settingName="appearance"
    />
  );
}
