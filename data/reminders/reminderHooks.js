import {useQuery} from '@tanstack/react-query';

import {useServices, useStores} from '../AppContext';
import {useDeviceValue} from '../stores/deviceStore';
import {useAppStateChange} from '../useAppStateChange';
import {
  DEFAULT_REMINDER,
  getReminder,
  refreshReminder,
} from './refreshReminder';

// One query owns the scheduling, so that Settings shows the outcome of the
// latest attempt, whatever started it.
function useReminderQuery() {
  const {reminders} = useServices();
  const stores = useStores();
  return useQuery({
    queryKey: ['reminder'],
    queryFn: async () => {
      await refreshReminder(stores, reminders);
      return reminders.getPermissionStatus();
    },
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
  const {
    data: permissionStatus,
    isError,
    isFetching,
    refetch,
  } = useReminderQuery();

  async function updateReminder(changes) {
    if (changes.reminderEnabled) {
      await reminders.requestPermission();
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
      reminder.reminderEnabled && permissionStatus === 'denied' && !isFetching,
    hasSchedulingFailed: isError,
    retryScheduling: refetch,
    updateReminder,
  };
}
