export default [
  {
    name: 'Journal',
    getComponent: () => require('../JournalPage/JournalPage').default,
    tab: 'Journal',
    isTabRoot: true,
  },
  {
    name: 'OnThisDay',
    getComponent: () => require('../OnThisDayPage/OnThisDayPage').default,
    tab: 'Journal',
  },
  {
    name: 'JournalEditor',
    getComponent: () =>
      require('../JournalEditorPage/JournalEditorPage').default,
    presentation: 'card',
  },
  {
    name: 'VerseEntries',
    getComponent: () => require('../VerseEntriesPage/VerseEntriesPage').default,
    presentation: 'card',
  },
  {
    name: 'Search',
    getComponent: () => require('../SearchPage/SearchPage').default,
    presentation: 'card',
  },
];
