export const DEFAULT_REMINDER = {reminderEnabled: false, reminderTime: '07:00'};

export function getReminder({deviceStore}) {
  return deviceStore.getValue('reminder') ?? DEFAULT_REMINDER;
}

// An iPhone restored from a backup has the reminder, but was never asked.
async function resolvePermission(stores, reminders) {
  const permissionStatus = await reminders.getPermissionStatus();
  const {reminderEnabled} = getReminder(stores);
  return reminderEnabled && permissionStatus === 'undetermined'
    ? reminders.requestPermission()
    : permissionStatus;
}

/**
 * Makes the scheduled notifications match the stored reminder. Resolves to the
 * permission status.
 */
export async function refreshReminder(stores, reminders) {
  const permissionStatus = await resolvePermission(stores, reminders);
  // Read after the await, so that an overlapping call cannot apply an older value.
  const {reminderEnabled, reminderTime} = getReminder(stores);
  if (reminderEnabled && permissionStatus === 'granted') {
    await reminders.scheduleReminder(reminderTime);
  } else {
    await reminders.cancelReminder();
  }
  return permissionStatus;
}
