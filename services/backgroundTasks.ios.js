/**
 * iOS has no background work: WidgetKit advances the timeline and retries the
 * feed, and the reminder repeats by calendar. A background launch would also
 * mount the whole app, and count Today's verse as read.
 */
export function createBackgroundTasks() {
  return {
    registerTaskHandler: () => {},
    startPeriodicTask: async () => {},
    scheduleTask: async () => {},
  };
}
