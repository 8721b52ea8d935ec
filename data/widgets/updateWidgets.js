import {getLocalDate} from '../../logic/dates/localDates';
import {getNextUpdateTime} from '../../logic/widgets/getNextUpdateTime';
import {loadWidgetTimeline} from './loadWidgetTimeline';

/** Publishes a timeline that starts today, and schedules the next update. */
export async function updateWidgets({services, stores, getTheme}) {
  const now = Date.now();
  const {timeline, hasFetchFailed} = await loadWidgetTimeline(
    {services, stores, getTheme},
    getLocalDate(now),
  );
  await Promise.all([
    services.widgets.publishTimeline(timeline),
    services.backgroundTasks.scheduleTask(
      getNextUpdateTime({now, hasFetchFailed}),
    ),
  ]);
}
