// Packages that publish only ES modules or untranspiled React Native source.
const UNTRANSPILED_PACKAGES = [
  '@exodus/bytes',
  '@mhpdev',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'character-entities',
  'decode-named-character-reference',
  'devlop',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'longest-streak',
  'mdast-util',
  'micromark',
  'plist',
  'react-native',
  'unist-util',
  'uuid',
  'zwitch',
];

const NODE_TEST_DIRECTORIES = ['logic', 'native', 'scripts'].map(
  directory => `<rootDir>/test/${directory}/`,
);

const sharedOptions = {
  // Reading a global is slow inside Jest's sandbox.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
    'Symbol',
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};

function createPlatformProject(platform, testOptions) {
  return {
    ...sharedOptions,
    ...testOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/setTimeZone.js',
  maxWorkers: '100%',
  testTimeout: 120000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map(path => `${path}**/*.test.js`),
    },
    createPlatformProject('ios', {
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: [...NODE_TEST_DIRECTORIES, '\\.android\\.test'],
    }),
    createPlatformProject('android', {
      testMatch: [
        '<rootDir>/test/acceptance/*.test.js',
        '<rootDir>/test/**/*.android.test.js',
      ],
    }),
  ],
};
