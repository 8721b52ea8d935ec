export default [
  {
    name: 'Import',
    getComponent: () => require('../ImportPage/ImportPage').default,
    presentation: 'card',
  },
  {
    name: 'PasteList',
    getComponent: () => require('../PasteListPage/PasteListPage').default,
    presentation: 'card',
  },
];
