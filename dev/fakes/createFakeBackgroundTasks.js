/** Records `scheduledTimes` and runs no task. */
export function createFakeBackgroundTasks() {
  const scheduledTimes = [];
  return {
    scheduledTimes,
    startPeriodicTask: async () => {},
    scheduleTask: async timestamp => {
      scheduledTimes.push(new Date(timestamp));
    },
  };
}
