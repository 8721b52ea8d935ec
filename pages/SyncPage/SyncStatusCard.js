import {useIsFocused} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import Card from '../../components/cards/Card';
import AppText from '../../components/text/AppText';
import IconTile from '../../components/text/IconTile';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {useServices} from '../../data/AppContext';
import {useSyncStatus} from '../../data/sync/syncHooks';
import {SPACING} from '../../styles/spacing';
import {STATUS_ICONS} from './statusIcons';
import SyncActions from './SyncActions';
import {useSyncText} from './useSyncText';

const ERROR_STATUSES = ['cloudFull', 'failed'];

export default function SyncStatusCard() {
  const {provider} = useServices().cloudSync;
  const getSyncText = useSyncText();
  const status = useSyncStatus();
  const isFocused = useIsFocused();
  const title = getSyncText(`statuses.${status}.title`);
  useAnnouncement(isFocused ? title : null);

  const messageName = status === 'signedOut' ? provider : 'message';
  return (
    <Card testID="syncPage.statusCard" style={styles.card}>
      <IconTile
        name={STATUS_ICONS[status]}
        size={64}
        isDestructive={ERROR_STATUSES.includes(status)}
      />
      <AppText
        role="heading"
        variant="headline"
        align="center"
        style={styles.title}>
        {title}
      </AppText>
      <AppText
        variant="subtitle"
        color="textMuted"
        align="center"
        style={styles.message}>
        {getSyncText(`statuses.${status}.${messageName}`)}
      </AppText>
      <SyncActions status={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xxl},
  title: {alignSelf: 'stretch', marginTop: SPACING.sm},
  message: {alignSelf: 'stretch'},
});
