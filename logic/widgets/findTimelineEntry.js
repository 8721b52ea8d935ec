/** Returns the entry for `localDate`, or the nearest one if the timeline does not cover it. */
export function findTimelineEntry({entries}, localDate) {
  return entries.findLast(entry => entry.localDate <= localDate) ?? entries[0];
}
