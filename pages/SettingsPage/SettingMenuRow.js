import ListRow from '../../components/cards/ListRow';
import {usePopups} from '../../components/popups/PopupContext';
import {useSaveSetting} from './useSaveSetting';

/** A row whose menu sets `settingName` to one of `options`, `[{value, label, description}]`. */
export default function SettingMenuRow({
  settingName,
  selectedValue,
  options,
  icon,
  label,
}) {
  const {showMenu} = usePopups();
  const saveValue = useSaveSetting(settingName);

  function openMenu() {
    showMenu({
      title: label,
      items: options.map(({value, ...rowProps}) => ({
        ...rowProps,
        isSelected: value === selectedValue,
        onPress: () => saveValue(value),
      })),
    });
  }

  return (
    <ListRow
      icon={icon}
      label={label}
      value={options.find(({value}) => value === selectedValue)?.label}
      onPress={openMenu}
    />
  );
}
