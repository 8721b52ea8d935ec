/** `permission` is the user's answer to the request. `calls` records each change. */
export function createFakeReminders({
  permission = 'granted',
  canSchedule = true,
} = {}) {
  const calls = [];
  let permissionStatus = 'undetermined';
  let scheduledTime = null;

  return {
    async requestPermission() {
      calls.push('requestPermission');
      if (permissionStatus === 'undetermined') {
        permissionStatus = permission;
      }
      return permissionStatus;
    },
    getPermissionStatus: async () => permissionStatus,
    async scheduleReminder(localTime) {
      calls.push('scheduleReminder');
      if (!canSchedule) {
        throw new Error(`Cannot schedule localTime ${localTime}`);
      }
      scheduledTime = localTime;
    },
    async cancelReminder() {
      calls.push('cancelReminder');
      scheduledTime = null;
    },

    calls,
    getScheduledTime: () => scheduledTime,
    setPermissionStatus(status) {
      permissionStatus = status;
    },
  };
}
