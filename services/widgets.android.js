import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import {getTimeZone} from 'react-native-localize';

import {getZonedDate} from '../logic/dates/timeZones';
import {
  WIDGET_NAMES,
  createWidgetElements,
} from '../widgets/createWidgetElements';

const TIMELINE_KEY = 'widgetTimeline';

/** Widgets draw from the timeline in `cache`, with no network request or record read. */
export function createWidgets({cache}) {
  async function loadWidgetElements(widgetInfo, stepIndex) {
    const timeline = JSON.parse(await cache.getItem(TIMELINE_KEY));
    const localDate = getZonedDate(Date.now(), getTimeZone());
    return createWidgetElements({timeline, localDate, widgetInfo, stepIndex});
  }

  async function publishTimeline(timeline) {
    await cache.setItem(TIMELINE_KEY, JSON.stringify(timeline));
    for (const widgetName of WIDGET_NAMES) {
      await requestWidgetUpdate({widgetName, renderWidget: loadWidgetElements});
    }
  }

  async function handleWidgetTask({widgetInfo, clickActionData, renderWidget}) {
    const {stepIndex} = clickActionData;
    renderWidget(await loadWidgetElements(widgetInfo, stepIndex));
  }

  return {
    publishTimeline,
    registerTaskHandler: () => registerWidgetTaskHandler(handleWidgetTask),
  };
}
