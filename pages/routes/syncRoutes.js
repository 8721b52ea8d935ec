export default [
  {
    name: 'Sync',
    getComponent: () => require('../SyncPage/SyncPage').default,
    tab: 'Settings',
  },
  {
    name: 'RecentlyDeleted',
    getComponent: () =>
      require('../RecentlyDeletedPage/RecentlyDeletedPage').default,
    tab: 'Settings',
  },
  {
    name: 'EraseData',
    getComponent: () => require('../EraseDataPage/EraseDataPage').default,
    tab: 'Settings',
  },
  {
    name: 'Conflict',
    getComponent: () => require('../ConflictPage/ConflictPage').default,
    presentation: 'modal',
  },
  {
    name: 'DeletedItem',
    getComponent: () => require('../DeletedItemPage/DeletedItemPage').default,
    presentation: 'sheet',
  },
];
