export const ICONS_BY_RECORD_TYPE = {
  blessing: 'wb-sunny',
  collection: 'collections-bookmark',
  journalEntry: 'edit-note',
  memoryVerse: 'menu-book',
  person: 'person',
  prayerAnswer: 'task-alt',
  prayerRequest: 'volunteer-activism',
};
