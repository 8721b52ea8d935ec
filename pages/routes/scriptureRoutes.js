export default [
  {
    name: 'Reader',
    getComponent: () => require('../ReaderPage/ReaderPage').default,
    presentation: 'card',
  },
  {
    name: 'ChapterPicker',
    getComponent: () =>
      require('../ChapterPickerPage/ChapterPickerPage').default,
    presentation: 'modal',
  },
  {
    name: 'Lookup',
    getComponent: () => require('../LookupPage/LookupPage').default,
    presentation: 'modal',
  },
  {
    name: 'ShareCard',
    getComponent: () => require('../ShareCardPage/ShareCardPage').default,
    presentation: 'modal',
  },
];
