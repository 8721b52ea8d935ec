export default [
  {
    name: 'Prayer',
    getComponent: () => require('../PrayerPage/PrayerPage').default,
    tab: 'Prayer',
    isTabRoot: true,
  },
  {
    name: 'Person',
    getComponent: () => require('../PersonPage/PersonPage').default,
    presentation: 'card',
  },
  {
    name: 'AnsweredPrayer',
    getComponent: () =>
      require('../AnsweredPrayerPage/AnsweredPrayerPage').default,
    presentation: 'card',
  },
  {
    name: 'ReorderPeople',
    getComponent: () =>
      require('../ReorderPeoplePage/ReorderPeoplePage').default,
    presentation: 'card',
  },
  {
    name: 'Progress',
    getComponent: () => require('../ProgressPage/ProgressPage').default,
    presentation: 'card',
  },
  {
    name: 'PersonEditor',
    getComponent: () => require('../PersonEditorPage/PersonEditorPage').default,
    presentation: 'modal',
  },
  {
    name: 'RequestEditor',
    getComponent: () =>
      require('../RequestEditorPage/RequestEditorPage').default,
    presentation: 'modal',
  },
  {
    name: 'PrayNow',
    getComponent: () => require('../PrayNowPage/PrayNowPage').default,
    presentation: 'modal',
  },
  {
    name: 'PrayerRequest',
    getComponent: () =>
      require('../PrayerRequestPage/PrayerRequestPage').default,
    presentation: 'sheet',
  },
  {
    name: 'MarkAnswered',
    getComponent: () => require('../MarkAnsweredPage/MarkAnsweredPage').default,
    presentation: 'sheet',
  },
  {
    name: 'BlessingEditor',
    getComponent: () =>
      require('../BlessingEditorPage/BlessingEditorPage').default,
    presentation: 'sheet',
  },
];
