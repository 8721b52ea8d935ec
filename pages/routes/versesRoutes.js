export default [
  {
    name: 'Verses',
    getComponent: () => require('../VersesPage/VersesPage').default,
    tab: 'Verses',
    isTabRoot: true,
  },
  {
    name: 'DailyVerses',
    getComponent: () => require('../DailyVersesPage/DailyVersesPage').default,
    tab: 'Verses',
  },
  {
    name: 'TopicSearch',
    getComponent: () => require('../TopicSearchPage/TopicSearchPage').default,
    presentation: 'card',
  },
  {
    name: 'VerseDetail',
    getComponent: () => require('../VerseDetailPage/VerseDetailPage').default,
    presentation: 'card',
  },
  {
    name: 'OwnText',
    getComponent: () => require('../OwnTextPage/OwnTextPage').default,
    presentation: 'modal',
  },
  {
    name: 'Collections',
    getComponent: () => require('../CollectionsPage/CollectionsPage').default,
    presentation: 'card',
  },
  {
    name: 'Collection',
    getComponent: () => require('../CollectionPage/CollectionPage').default,
    presentation: 'card',
  },
  {
    name: 'CollectionVerses',
    getComponent: () =>
      require('../CollectionVersesPage/CollectionVersesPage').default,
    presentation: 'card',
  },
  {
    name: 'StarterSet',
    getComponent: () => require('../StarterSetPage/StarterSetPage').default,
    presentation: 'card',
  },
  {
    name: 'CollectionEditor',
    getComponent: () =>
      require('../CollectionEditorPage/CollectionEditorPage').default,
    presentation: 'sheet',
  },
  {
    name: 'VerseCollections',
    getComponent: () =>
      require('../VerseCollectionsPage/VerseCollectionsPage').default,
    presentation: 'sheet',
  },
];
