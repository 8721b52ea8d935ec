import {useServices} from '../../data/AppContext';
import {useBibleSource} from '../../data/queries/useBibleSource';
import {translate} from '../../logic/localization/translate';
import SettingMenuRow from './SettingMenuRow';

export default function TranslationRow() {
  const {bibleSources} = useServices();
  const selectedSource = useBibleSource();
  const options = bibleSources.map(({translation}) => ({
    value: translation.id,
    label: translation.id,
    description: translation.name,
  }));
  return (
    <SettingMenuRow
      icon="menu-book"
      label={translate('settingsPage.translation')}
      options={options}
      selectedValue={selectedSource.translation.id}
      settingName="translation"
    />
  );
}
