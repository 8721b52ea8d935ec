import {useNavigation} from '@react-navigation/native';

import ActionBar from '../../components/buttons/ActionBar';
import {useConfirmedDeletion} from '../../components/popups/useConfirmedDeletion';
import {useStores} from '../../data/AppContext';
import {deleteRequest} from '../../data/stores/prayerRequestActions';
import {translate} from '../../logic/localization/translate';

export default function RequestActions({requestId}) {
  const navigation = useNavigation();
  const stores = useStores();
  const confirmDeletion = useConfirmedDeletion();

  function createRouteAction(icon, labelKey, routeName) {
    return {
      icon,
      label: translate(labelKey),
      onPress: () => navigation.replace(routeName, {requestId}),
    };
  }

  function handleDelete() {
    confirmDeletion({
      title: translate('prayer.deleteRequestTitle'),
      deleteItem: () => deleteRequest(stores, requestId),
    });
  }

  return (
    <ActionBar
      actions={[
        createRouteAction('task-alt', 'prayer.markAnswered', 'MarkAnswered'),
        createRouteAction('edit', 'actions.edit', 'RequestEditor'),
        createRouteAction('ios-share', 'actions.share', 'ShareCard'),
        {
          icon: 'delete-outline',
          label: translate('actions.delete'),
          onPress: handleDelete,
        },
      ]}
    />
  );
}
