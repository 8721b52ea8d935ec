export default [
  {
    name: 'Learn',
    getComponent: () => require('../LearnPage/LearnPage').default,
    presentation: 'modal',
  },
  {
    name: 'Practice',
    getComponent: () => require('../PracticePage/PracticePage').default,
    presentation: 'modal',
  },
  {
    name: 'QuietTime',
    getComponent: () => require('../QuietTimePage/QuietTimePage').default,
    presentation: 'modal',
  },
];
