import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/cards/ListRow';
import {useConflicts} from '../../data/stores/conflictHooks';
import {useSyncStatus} from '../../data/sync/syncHooks';
import {STATUS_ICONS} from './statusIcons';
import {useDataProblems} from './useDataProblems';
import {useSyncText} from './useSyncText';

// In these states nothing else would lead the user to a conflict or a problem.
const IDLE_STATUSES = ['off', 'signedOut', 'upToDate'];

export default function SyncSettingsRow() {
  const navigation = useNavigation();
  const getSyncText = useSyncText();
  const status = useSyncStatus();
  const conflicts = useConflicts() ?? [];
  const count = conflicts.length + useDataProblems().length;

  const needsReview = count > 0 && IDLE_STATUSES.includes(status);
  return (
    <ListRow
      icon={STATUS_ICONS[status]}
      label={getSyncText('title')}
      value={
        needsReview
          ? getSyncText('reviewCount', {count})
          : getSyncText(`statuses.${status}.label`)
      }
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
