/** `loaders` maps route names to page modules, which load when they first open. */
function createRoutes(presentation, loaders) {
  return Object.entries(loaders).map(([name, loadModule]) => ({
    name,
    presentation,
    getComponent: () => loadModule().default,
  }));
}

export const ONBOARDING_ROUTES = createRoutes('card', {
  Onboarding: () => require('./pages/OnboardingPage/OnboardingPage'),
});

export const ROUTES_BY_TAB = {
  Today: createRoutes('card', {
    TodayHome: () => require('./pages/TodayPage/TodayPage'),
  }),
  Verses: createRoutes('card', {
    VersesHome: () => require('./pages/VersesPage/VersesPage'),
    DailyVerses: () => require('./pages/DailyVersesPage/DailyVersesPage'),
  }),
  Prayer: createRoutes('card', {
    PrayerHome: () => require('./pages/PrayerPage/PrayerPage'),
  }),
  Journal: createRoutes('card', {
    JournalHome: () => require('./pages/JournalPage/JournalPage'),
    OnThisDay: () => require('./pages/OnThisDayPage/OnThisDayPage'),
  }),
  Settings: createRoutes('card', {
    SettingsHome: () => require('./pages/SettingsPage/SettingsPage'),
    Theme: () => require('./pages/ThemePage/ThemePage'),
    About: () => require('./pages/AboutPage/AboutPage'),
    Sync: () => require('./pages/SyncPage/SyncPage'),
    RecentlyDeleted: () =>
      require('./pages/RecentlyDeletedPage/RecentlyDeletedPage'),
    EraseData: () => require('./pages/EraseDataPage/EraseDataPage'),
    Widgets: () => require('./pages/WidgetsPage/WidgetsPage'),
  }),
};

export const FULL_SCREEN_ROUTES = [
  ...createRoutes('card', {
    AnsweredPrayer: () =>
      require('./pages/AnsweredPrayerPage/AnsweredPrayerPage'),
    Collection: () => require('./pages/CollectionPage/CollectionPage'),
    CollectionVerses: () =>
      require('./pages/CollectionVersesPage/CollectionVersesPage'),
    Collections: () => require('./pages/CollectionsPage/CollectionsPage'),
    Import: () => require('./pages/ImportPage/ImportPage'),
    JournalEditor: () => require('./pages/JournalEditorPage/JournalEditorPage'),
    PasteList: () => require('./pages/PasteListPage/PasteListPage'),
    Person: () => require('./pages/PersonPage/PersonPage'),
    Progress: () => require('./pages/ProgressPage/ProgressPage'),
    Reader: () => require('./pages/ReaderPage/ReaderPage'),
    ReorderPeople: () => require('./pages/ReorderPeoplePage/ReorderPeoplePage'),
    Search: () => require('./pages/SearchPage/SearchPage'),
    StarterSet: () => require('./pages/StarterSetPage/StarterSetPage'),
    TopicSearch: () => require('./pages/TopicSearchPage/TopicSearchPage'),
    VerseDetail: () => require('./pages/VerseDetailPage/VerseDetailPage'),
    VerseEntries: () => require('./pages/VerseEntriesPage/VerseEntriesPage'),
    WidgetVerse: () => require('./pages/WidgetVersePage/WidgetVersePage'),
  }),
  ...createRoutes('modal', {
    ChapterPicker: () => require('./pages/ChapterPickerPage/ChapterPickerPage'),
    Conflict: () => require('./pages/ConflictPage/ConflictPage'),
    Learn: () => require('./pages/LearnPage/LearnPage'),
    Lookup: () => require('./pages/LookupPage/LookupPage'),
    OwnText: () => require('./pages/OwnTextPage/OwnTextPage'),
    PersonEditor: () => require('./pages/PersonEditorPage/PersonEditorPage'),
    Practice: () => require('./pages/PracticePage/PracticePage'),
    PrayNow: () => require('./pages/PrayNowPage/PrayNowPage'),
    QuietTime: () => require('./pages/QuietTimePage/QuietTimePage'),
    RequestEditor: () => require('./pages/RequestEditorPage/RequestEditorPage'),
    ShareCard: () => require('./pages/ShareCardPage/ShareCardPage'),
  }),
  ...createRoutes('sheet', {
    BlessingEditor: () =>
      require('./pages/BlessingEditorPage/BlessingEditorPage'),
    CollectionEditor: () =>
      require('./pages/CollectionEditorPage/CollectionEditorPage'),
    DeletedItem: () => require('./pages/DeletedItemPage/DeletedItemPage'),
    MarkAnswered: () => require('./pages/MarkAnsweredPage/MarkAnsweredPage'),
    PrayerRequest: () => require('./pages/PrayerRequestPage/PrayerRequestPage'),
    TabTheme: () => require('./pages/TabThemePage/TabThemePage'),
    VerseCollections: () =>
      require('./pages/VerseCollectionsPage/VerseCollectionsPage'),
  }),
];
