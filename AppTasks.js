import {usePassageCacheCleanup} from './data/queries/usePassageCacheCleanup';
import {useReminderRefresh} from './data/reminders/reminderHooks';
import {useClockUpdates} from './data/stores/clockStore';
import {useWidgetUpdates} from './data/widgets/useWidgetUpdates';
import {getTheme} from './styles/themes';

/** Runs the work that continues on every screen. It renders nothing. */
export default function AppTasks() {
  useClockUpdates();
  useReminderRefresh();
  useWidgetUpdates(getTheme);
  usePassageCacheCleanup();
  return null;
}
