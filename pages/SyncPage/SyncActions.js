import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import {useAction} from '../../components/popups/useAction';
import {useServices, useStores} from '../../data/AppContext';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import {useSyncText} from './useSyncText';

export default function SyncActions({status}) {
  const {cloudSync} = useServices();
  const {syncStore} = useStores();
  const getSyncText = useSyncText();
  const runAction = useAction();

  switch (status) {
    case 'off':
      return null;
    case 'signedOut':
      return cloudSync.connectAccount ? (
        <Button
          label={getSyncText('connect')}
          onPress={() =>
            runAction(syncStore.connectAccount, getSyncText('connectFailed'))
          }
          style={styles.firstButton}
        />
      ) : null;
    case 'accountChanged':
      return (
        <>
          <Button
            label={getSyncText('acceptAccount')}
            onPress={() => runAction(syncStore.acceptAccount)}
            style={styles.firstButton}
          />
          <Button
            variant="text"
            label={getSyncText('declineAccount')}
            onPress={() => runAction(() => syncStore.setSyncEnabled(false))}
          />
        </>
      );
    case 'cloudFull':
    case 'failed':
    case 'offline':
      return (
        <Button
          label={translate('actions.tryAgain')}
          onPress={syncStore.retrySync}
          style={styles.firstButton}
        />
      );
    default:
      return (
        <Button
          variant="soft"
          icon="sync"
          label={getSyncText('syncNow')}
          disabled={status === 'checking' || status === 'syncing'}
          onPress={syncStore.retrySync}
          style={styles.firstButton}
        />
      );
  }
}

const styles = StyleSheet.create({
  firstButton: {marginTop: SPACING.md, minWidth: 200},
});
