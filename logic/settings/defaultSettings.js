// Defaults are never stored, so a new device cannot overwrite a synced choice.
export const DEFAULT_SETTINGS = {
  appTheme: 1,
  tabThemes: {},
  appearance: 'system',
  // null selects the first Bible source.
  translation: null,
  pinnedVerseId: null,
  personOrder: [],
  practiceWidgetEnabled: true,
  widgetPinnedVerseId: null,
  journalPromptsEnabled: true,
  practiceInputMode: 'firstLetters',
  hasOfferedWeeklySchedule: false,
};
