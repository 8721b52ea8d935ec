export const SCHEMA_VERSION = 1;

/** The name of each record type's array in `data.json`. */
export const ARRAY_NAMES_BY_TYPE = {
  memoryVerse: 'memoryVerses',
  memorization: 'memorizations',
  practiceStats: 'practiceStats',
  collection: 'collections',
  collectionMembership: 'collectionMemberships',
  person: 'people',
  prayerRequest: 'prayerRequests',
  prayerAnswer: 'prayerAnswers',
  prayerActivity: 'prayerActivities',
  blessing: 'blessings',
  journalEntry: 'journalEntries',
  dailyVerse: 'dailyVerses',
  monthlyActivity: 'monthlyActivities',
  setting: 'settingRecords',
  conflictCopy: 'conflictCopies',
};

/** Fields that export computes from other records, and that import drops. */
export const COMPUTED_FIELD_NAMES = {
  memoryVerse: [
    'status',
    'memorizedAt',
    'dueDate',
    'reviewState',
    'pinned',
    'practiceCorrect',
    'practiceMissed',
  ],
  person: ['sortOrder'],
  prayerRequest: ['status', 'answerText', 'answeredAt', 'lastPrayedDate'],
};
