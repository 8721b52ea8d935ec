import Button from '../../components/buttons/Button';
import {usePopups} from '../../components/popups/PopupContext';
import Sheet from '../../components/popups/Sheet';
import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {restoreDeletedItem} from '../../data/stores/deletionActions';
import {translate} from '../../logic/localization/translate';
import {describeRecord} from '../../logic/records/describeRecord';
import {usePurgePrompt} from '../RecentlyDeletedPage/usePurgePrompt';
import DeletedItemCard from './DeletedItemCard';

export default function DeletedItemPage({navigation, route}) {
  const {deletedItem} = route.params;
  const {record} = deletedItem;
  const stores = useStores();
  const {showToast} = usePopups();
  const runAction = useAction();
  const confirmPurge = usePurgePrompt();

  async function restoreItem() {
    const isRestored = await runAction(() =>
      restoreDeletedItem(stores, deletedItem),
    );
    if (!isRestored || !navigation.isFocused()) {
      return;
    }
    // A restored conflict copy is an open conflict again.
    if (record.type === 'conflictCopy') {
      navigation.replace('Conflict', {conflictCopyId: record.id});
    } else {
      showToast({message: translate('recentlyDeletedPage.restored')});
      navigation.goBack();
    }
  }

  async function purgeItem() {
    if (await confirmPurge([deletedItem])) {
      navigation.goBack();
    }
  }

  return (
    <Sheet
      testID="deletedItemPage"
      title={describeRecord(record).title}
      onClose={navigation.goBack}
      footer={
        <Button
          icon="restore"
          label={translate('recentlyDeletedPage.restore')}
          onPress={restoreItem}
        />
      }>
      <DeletedItemCard deletedItem={deletedItem} />
      <Button
        isCompact
        variant="dangerText"
        label={translate('recentlyDeletedPage.purge')}
        onPress={purgeItem}
      />
    </Sheet>
  );
}
