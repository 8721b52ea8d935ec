/** Stores `passage` as the verse of `localDate`, once per translation change. */
export function saveDailyVerse({recordStore}, localDate, passage) {
  const {verses, ...passageFields} = passage;
  return recordStore.writeRecords([
    {
      type: 'dailyVerse',
      id: localDate,
      fields: storedVerse =>
        storedVerse?.translation === passage.translation
          ? null
          : {
              ...passageFields,
              date: localDate,
              fetchedAt: new Date().toISOString(),
            },
    },
  ]);
}
