import {refreshReminder} from '../../../data/reminders/refreshReminder';
import {createDeviceStore} from '../../../data/stores/deviceStore';
import {createFakeReminders} from '../../../dev/fakes/createFakeReminders';
import {createFakeStorage} from '../../fakes/createFakeStorage';

const ENABLED = {reminderEnabled: true, reminderTime: '09:00'};
const DISABLED = {reminderEnabled: false, reminderTime: '09:00'};

async function createStores(reminder) {
  const deviceStore = await createDeviceStore(createFakeStorage());
  await deviceStore.saveValue('reminder', reminder);
  return {deviceStore};
}

it('schedules a restored reminder on a phone that was never asked', async () => {
  const reminders = createFakeReminders({permission: 'granted'});

  await refreshReminder(await createStores(ENABLED), reminders);

  expect(reminders.getScheduledTime()).toBe('09:00');
});

it('schedules nothing without permission', async () => {
  const reminders = createFakeReminders({permission: 'denied'});

  await refreshReminder(await createStores(ENABLED), reminders);

  expect(reminders.getScheduledTime()).toBeNull();
});

it('does not schedule a reminder that is switched off during the refresh', async () => {
  const reminders = createFakeReminders();
  reminders.setPermissionStatus('granted');
  const stores = await createStores(ENABLED);

  await Promise.all([
    refreshReminder(stores, reminders),
    stores.deviceStore.saveValue('reminder', DISABLED),
  ]);

  expect(reminders.getScheduledTime()).toBeNull();
});
