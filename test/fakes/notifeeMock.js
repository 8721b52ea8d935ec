import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';

export * from '@notifee/react-native/dist/types/Notification';
export * from '@notifee/react-native/dist/types/Trigger';

/** What the system holds, after the library's own validation: `{notification, trigger}` by id. */
export const scheduledTriggers = new Map();

export default {
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    scheduledTriggers.set(notification.id, {
      notification: validateNotification(notification),
      trigger: validateTrigger(trigger),
    });
  }),
  async cancelTriggerNotifications(ids = [...scheduledTriggers.keys()]) {
    ids.forEach(id => scheduledTriggers.delete(id));
  },
  getTriggerNotificationIds: async () => [...scheduledTriggers.keys()],
  createChannel: jest.fn(),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
};
