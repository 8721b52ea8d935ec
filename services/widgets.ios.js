import {TurboModuleRegistry} from 'react-native';

export function createWidgets() {
  function publishTimeline(timeline) {
    const publisher = TurboModuleRegistry.getEnforcing('WidgetPublisher');
    return publisher.publishTimeline(JSON.stringify(timeline));
  }

  return {
    publishTimeline,
    // The WidgetKit extension handles its own updates and taps.
    registerTaskHandler: () => {},
  };
}
