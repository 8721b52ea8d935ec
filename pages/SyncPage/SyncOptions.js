import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import SwitchRow from '../../components/cards/SwitchRow';
import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useServices, useStores} from '../../data/AppContext';
import {useSyncStatus, useSyncValue} from '../../data/sync/syncHooks';
import {useSyncText} from './useSyncText';
import {useTimestampText} from './useTimestampText';

export default function SyncOptions() {
  const {cloudSync} = useServices();
  const {syncStore} = useStores();
  const {confirmAction} = usePopups();
  const runAction = useAction();
  const getSyncText = useSyncText();
  const status = useSyncStatus();
  const isEnabled = useSyncValue('isEnabled');
  const account = useSyncValue('account');
  const lastSyncText = useTimestampText(useSyncValue('lastSyncAt'));

  async function confirmDisconnect() {
    const isConfirmed = await confirmAction({
      title: getSyncText('disconnectTitle'),
      message: getSyncText('disconnectMessage'),
      confirmLabel: getSyncText('disconnectConfirm'),
    });
    if (isConfirmed) {
      await runAction(
        syncStore.disconnectAccount,
        getSyncText('disconnectFailed'),
      );
    }
  }

  return (
    <ListGroup footnote={getSyncText('privacy')}>
      <SwitchRow
        icon="cloud"
        label={getSyncText('enable')}
        description={
          status === 'signedOut' ? getSyncText('startsAfterSignIn') : undefined
        }
        isOn={isEnabled}
        onChange={isOn => runAction(() => syncStore.setSyncEnabled(isOn))}
      />
      {lastSyncText && (
        <ListRow
          icon="history"
          label={getSyncText('lastSync')}
          value={lastSyncText}
        />
      )}
      {account && cloudSync.disconnectAccount && (
        <ListRow
          isDestructive
          icon="link-off"
          label={getSyncText('disconnect')}
          description={account.name}
          trailing={null}
          onPress={confirmDisconnect}
        />
      )}
    </ListGroup>
  );
}
