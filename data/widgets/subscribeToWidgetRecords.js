const WIDGET_RECORD_TYPES = [
  'dailyVerse',
  'memorization',
  'memoryVerse',
  'setting',
];

/** Calls `listener` after each write that can change a widget. */
export function subscribeToWidgetRecords(recordStore, listener) {
  return recordStore.subscribe((state, previousState) => {
    const hasChanged = type =>
      state.recordMaps[type] !== previousState.recordMaps[type];
    const isWrite = state.writeCount !== previousState.writeCount;
    if (isWrite && WIDGET_RECORD_TYPES.some(hasChanged)) {
      listener();
    }
  });
}
