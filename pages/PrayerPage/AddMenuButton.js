import {useNavigation} from '@react-navigation/native';

import IconButton from '../../components/buttons/IconButton';
import {usePopups} from '../../components/popups/PopupContext';
import {translate} from '../../logic/localization/translate';

const MENU_ITEMS = [
  {
    labelKey: 'prayer.addPerson',
    icon: 'person-add',
    routeName: 'PersonEditor',
    segment: 'people',
  },
  {
    labelKey: 'prayer.addRequest',
    icon: 'volunteer-activism',
    routeName: 'RequestEditor',
    segment: 'people',
  },
  {
    labelKey: 'prayer.addBlessing',
    icon: 'wb-sunny',
    routeName: 'BlessingEditor',
    segment: 'blessings',
  },
];

/** Calls `onSelectSegment` with the segment in which the new item will appear. */
export default function AddMenuButton({onSelectSegment}) {
  const navigation = useNavigation();
  const {showMenu} = usePopups();

  function showAddMenu() {
    showMenu({
      title: translate('prayerPage.add'),
      items: MENU_ITEMS.map(({labelKey, icon, routeName, segment}) => ({
        label: translate(labelKey),
        icon,
        onPress: () => {
          onSelectSegment(segment);
          navigation.navigate(routeName);
        },
      })),
    });
  }

  return (
    <IconButton
      icon="add"
      variant="filled"
      label={translate('prayerPage.add')}
      onPress={showAddMenu}
    />
  );
}
