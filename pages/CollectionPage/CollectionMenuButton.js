import {useNavigation} from '@react-navigation/native';

import IconButton from '../../components/buttons/IconButton';
import {usePopups} from '../../components/popups/PopupContext';
import {useConfirmedDeletion} from '../../components/popups/useConfirmedDeletion';
import {useStores} from '../../data/AppContext';
import {deleteCollection} from '../../data/stores/collectionActions';
import {useRecord} from '../../data/stores/recordHooks';
import {translate} from '../../logic/localization/translate';

export default function CollectionMenuButton({collection: {id, name}}) {
  const navigation = useNavigation();
  const stores = useStores();
  const {showMenu} = usePopups();
  const confirmDeletion = useConfirmedDeletion();
  const collectionRecord = useRecord('collection', id);

  async function handleDelete() {
    const isDeleted = await confirmDeletion({
      title: translate('collectionPage.deleteTitle', {name}),
      message: translate('collectionPage.deleteMessage'),
      deleteItem: () => deleteCollection(stores, id),
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  const items = [
    {
      icon: 'edit',
      label: translate('collectionPage.rename'),
      onPress: () =>
        navigation.navigate('CollectionEditor', {collectionRecord}),
    },
    {
      icon: 'delete-outline',
      label: translate('collectionPage.delete'),
      isDestructive: true,
      onPress: handleDelete,
    },
  ];
  const title = translate('collectionPage.options');

  return (
    <IconButton
      icon="more-horiz"
      label={title}
      onPress={() => showMenu({title, items})}
    />
  );
}
