export default [
  {
    name: 'Today',
    tab: 'Today',
    isTabRoot: true,
    getComponent: () => require('../TodayPage/TodayPage').default,
  },
  {
    name: 'Settings',
    tab: 'Settings',
    isTabRoot: true,
    getComponent: () => require('../SettingsPage/SettingsPage').default,
  },
  {
    name: 'Theme',
    tab: 'Settings',
    getComponent: () => require('../ThemePage/ThemePage').default,
  },
  {
    name: 'About',
    tab: 'Settings',
    getComponent: () => require('../AboutPage/AboutPage').default,
  },
  {
    name: 'TabTheme',
    presentation: 'sheet',
    getComponent: () => require('../TabThemePage/TabThemePage').default,
  },
];
