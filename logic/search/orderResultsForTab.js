const TAB_NAME_BY_RECORD_TYPE = {
  memoryVerse: 'Verses',
  person: 'Prayer',
  prayerRequest: 'Prayer',
  prayerAnswer: 'Prayer',
  blessing: 'Prayer',
  journalEntry: 'Journal',
};

/** Moves the results whose type belongs to the tab `tabName` to the front. */
export function orderResultsForTab(results, tabName) {
  const isInTab = ({type}) => TAB_NAME_BY_RECORD_TYPE[type] === tabName;
  return [
    ...results.filter(isInTab),
    ...results.filter(result => !isInTab(result)),
  ];
}
