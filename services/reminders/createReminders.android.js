import notifee, {AlarmType, TriggerType} from '@notifee/react-native';

import {createTaskQueue} from '../../data/storage/createTaskQueue';
import {translate} from '../../logic/localization/translate';
import {
  createReminderNotification,
  getPermissionStatus,
  getReminderTimestamps,
  requestPermission,
} from './notifications';

const CHANNEL_ID = 'dailyReminder';
// Notifee's daily repeat adds 24 hours, which drifts at a clock change. Each
// date has its own trigger instead, with its timestamp as the id. The limit is 50.
const TRIGGER_COUNT = 30;
const MAX_ALARM_DELAY_MS = 60 * 60 * 1000;
const NOTIFICATION_LIFETIME_MS = 23 * 60 * 60 * 1000;

function createTrigger(timestamp) {
  return notifee.createTriggerNotification(
    {
      ...createReminderNotification(),
      id: String(timestamp),
      android: {
        channelId: CHANNEL_ID,
        pressAction: {id: 'default'},
        smallIcon: 'ic_notification',
        timeoutAfter: NOTIFICATION_LIFETIME_MS,
      },
    },
    // An exact alarm is dropped without a permission that Android 14 denies.
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** An inexact alarm whose time has just passed is still about to fire. */
function isAwaitingDelivery(timestamp) {
  const delayMs = Date.now() - timestamp;
  return delayMs >= 0 && delayMs < MAX_ALARM_DELAY_MS;
}

async function replaceTriggers(localTime) {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: translate('reminder.toggle'),
    sound: 'default',
  });
  const scheduledIds = await notifee.getTriggerNotificationIds();
  const timestamps = getReminderTimestamps(localTime, TRIGGER_COUNT);
  const obsoleteIds = scheduledIds.filter(
    id => !timestamps.includes(Number(id)) && !isAwaitingDelivery(Number(id)),
  );
  await notifee.cancelTriggerNotifications(obsoleteIds);
  await Promise.all(timestamps.map(createTrigger));
}

export function createReminders() {
  const enqueueTask = createTaskQueue();
  return {
    requestPermission,
    getPermissionStatus: async () =>
      (await notifee.isChannelBlocked(CHANNEL_ID))
        ? 'denied'
        : getPermissionStatus(),
    scheduleReminder: localTime =>
      enqueueTask(() => replaceTriggers(localTime)),
    cancelReminder: () =>
      enqueueTask(() => notifee.cancelTriggerNotifications()),
  };
}
