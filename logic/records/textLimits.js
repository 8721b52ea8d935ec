/** Maximum lengths, in code points. */
export const TEXT_LIMITS = {
  answerText: 1000,
  blessingText: 500,
  collectionName: 60,
  journalEntry: 100000,
  personName: 60,
  requestNotes: 10000,
  requestText: 500,
  translationLabel: 30,
  verseText: 20000,
};
