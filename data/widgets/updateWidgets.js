import {getZonedDate} from '../../logic/dates/timeZones';
import {getNextUpdateTime} from '../../logic/widgets/getNextUpdateTime';
import {loadWidgetTimeline} from './loadWidgetTimeline';

/** Publishes a timeline that starts today, and schedules the next update. */
export async function updateWidgets({services, stores, getTheme}) {
  const now = Date.now();
  const timeZone = services.systemSettings.getTimeZone();
  const {timeline, hasFetchFailed} = await loadWidgetTimeline(
    {services, stores, getTheme},
    getZonedDate(now, timeZone),
  );
  await Promise.all([
    services.widgets.publishTimeline(timeline),
    services.backgroundTasks.scheduleTask(
      getNextUpdateTime({now, timeZone, hasFetchFailed}),
    ),
  ]);
}
