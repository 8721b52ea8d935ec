export default [
  {
    name: 'Widgets',
    getComponent: () => require('../WidgetsPage/WidgetsPage').default,
    tab: 'Settings',
  },
  {
    name: 'WidgetVerse',
    getComponent: () => require('../WidgetVersePage/WidgetVersePage').default,
    presentation: 'card',
  },
];
