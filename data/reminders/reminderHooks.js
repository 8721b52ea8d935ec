import {useQuery, useQueryClient} from '@tanstack/react-query';

import {useServices, useStores} from '../AppContext';
import {useDeviceValue} from '../stores/deviceStore';
import {useAppStateChange} from '../useAppStateChange';
import {
  DEFAULT_REMINDER,
  getReminder,
  refreshReminder,
} from './refreshReminder';

const QUERY_KEY = ['reminder'];

// One query owns the scheduling, so that Settings shows the outcome of the
// latest attempt, whatever started it.
function useReminderQuery() {
  const {reminders} = useServices();
  const stores = useStores();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => refreshReminder(stores, reminders),
  });
}

/** Schedules at launch and on foreground, when permission or time zone may differ. */
export function useReminderRefresh() {
  useAppStateChange('active', useReminderQuery().refetch);
}

export function useReminder() {
  const {reminders} = useServices();
  const stores = useStores();
  const reminder = useDeviceValue('reminder') ?? DEFAULT_REMINDER;
  const queryClient = useQueryClient();
  const {data: permissionStatus, isError, refetch} = useReminderQuery();

  async function updateReminder(changes) {
    if (changes.reminderEnabled) {
      // Android reports `denied` until it has asked.
      queryClient.setQueryData(QUERY_KEY, await reminders.requestPermission());
    }
    await stores.deviceStore.saveValue('reminder', {
      ...getReminder(stores),
      ...changes,
    });
    await refetch();
  }

  return {
    ...reminder,
    isPermissionDenied:
      reminder.reminderEnabled && permissionStatus === 'denied',
    hasSchedulingFailed: isError,
    retryScheduling: refetch,
    updateReminder,
  };
}
