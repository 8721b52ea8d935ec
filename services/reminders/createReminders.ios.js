import notifee, {RepeatFrequency, TriggerType} from '@notifee/react-native';
import {getTimeZone} from 'react-native-localize';

import {getZonedTime} from '../../logic/dates/timeZones';
import {
  createReminderNotification,
  getPermissionStatus,
  getReminderTimestamps,
  requestPermission,
} from './notifications';

// iOS repeats on the timestamp's hour and minute, in whichever time zone it is in.
async function scheduleReminder(localTime) {
  // A clock change can skip localTime on one of the two days.
  const timestamp = getReminderTimestamps(localTime, 2).find(
    candidate => getZonedTime(candidate, getTimeZone()) === localTime,
  );
  await notifee.createTriggerNotification(
    {
      ...createReminderNotification(),
      id: 'dailyReminder',
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      repeatFrequency: RepeatFrequency.DAILY,
    },
  );
}

export function createReminders() {
  return {
    requestPermission,
    getPermissionStatus,
    scheduleReminder,
    cancelReminder: () => notifee.cancelTriggerNotifications(),
  };
}
