export const DEFAULT_REMINDER = {reminderEnabled: false, reminderTime: '07:00'};

export function getReminder({deviceStore}) {
  return deviceStore.getValue('reminder') ?? DEFAULT_REMINDER;
}

/** Makes the scheduled notifications match the stored reminder. */
export async function refreshReminder(stores, reminders) {
  const {reminderEnabled, reminderTime} = getReminder(stores);
  if (
    reminderEnabled &&
    (await reminders.getPermissionStatus()) === 'granted'
  ) {
    await reminders.scheduleReminder(reminderTime);
  } else {
    await reminders.cancelReminder();
  }
}
