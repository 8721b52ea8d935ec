import {useReminderRefresh} from './reminders/reminderHooks';
import {useClockUpdates} from './stores/clockStore';

/** Runs the work that continues on every screen. It renders nothing. */
export default function AppTasks() {
  useClockUpdates();
  useReminderRefresh();
  return null;
}
