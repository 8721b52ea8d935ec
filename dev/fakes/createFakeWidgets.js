/** Keeps the last published timeline, after the JSON round trip of both platforms. */
export function createFakeWidgets() {
  let timelineJson = 'null';
  return {
    getTimeline: () => JSON.parse(timelineJson),
    publishTimeline: async timeline => {
      timelineJson = JSON.stringify(timeline);
    },
  };
}
