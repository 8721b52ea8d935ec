const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const MOMENT_RESTRICTION = {
  group: ['moment', 'moment/*'],
  message: 'Only logic/dates/ imports moment.',
};
const FRAMEWORK_RESTRICTION = {
  group: ['react', 'react-native', '@react-native*/*', 'zustand', 'zustand/*'],
  message: 'logic/ holds pure functions.',
};

const REGEX_FLAG_RESTRICTION = {
  selector: 'Literal[regex.flags=/v/]',
  message: HERMES_MESSAGE,
};
const ANIMATION_RESTRICTION = {
  selector: [
    'ImportSpecifier[imported.name=/^(with(Decay|Spring|Timing)|ActivityIndicator|Animated|LayoutAnimation)$/]',
    'JSXAttribute[name.name=/^(entering|exiting)$/]',
    'Property[key.name="animated"][value.value=true]',
  ].join(', '),
  message: 'Animate through styles/motion.js, which follows reduce motion.',
};

function restrictImports(prefixes, directories, packageRestrictions) {
  const directoryRestriction = {
    group: [...directories, ...TOOLING_DIRECTORIES].flatMap(directory =>
      prefixes.map(prefix => `${prefix}/${directory}/*`),
    ),
    message: 'Imports go one way. See docs/architecture.md.',
  };
  return {
    'no-restricted-imports': [
      'error',
      {patterns: [directoryRestriction, ...packageRestrictions]},
    ],
  };
}

function defineLayer(files, directories, packages = [MOMENT_RESTRICTION]) {
  const prefixes = files[0].startsWith('./')
    ? ['.']
    : ['..', '../..', '../../..'];
  return {files, rules: restrictImports(prefixes, directories, packages)};
}

const ABOVE_PAGES = ['services', 'widgets'];
const ABOVE_COMPONENTS = [...ABOVE_PAGES, 'pages', 'data'];
const ABOVE_DATA = [...ABOVE_PAGES, 'pages', 'components', 'styles'];
const ABOVE_LOGIC = [...ABOVE_DATA, 'data'];

const PHONE_RUNTIME_RULES = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
    ...['window', 'document', 'localStorage'].map(name => ({
      name,
      message: 'App code does not use browser APIs.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {property: 'toSorted'},
      {object: 'Object', property: 'groupBy'},
      {object: 'Map', property: 'groupBy'},
      {object: 'AbortSignal', property: 'timeout'},
      {object: 'Intl', property: 'PluralRules'},
      {object: 'Intl', property: 'RelativeTimeFormat'},
      {object: 'Intl', property: 'ListFormat'},
      {object: 'Intl', property: 'Segmenter'},
    ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
  ],
  'no-restricted-syntax': [
    'error',
    REGEX_FLAG_RESTRICTION,
    ANIMATION_RESTRICTION,
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2021: true},
  ignorePatterns: ['build/', 'coverage/', 'vendor/', 'Pods/', '!.*.js'],
  rules: {
    'no-empty': 'error',
    'no-nested-ternary': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'prefer-const': 'error',
  },
  overrides: [
    {
      files: ['*.js'],
      excludedFiles: TOOLING_DIRECTORIES.map(directory => `${directory}/**`),
      rules: PHONE_RUNTIME_RULES,
    },
    defineLayer(['./index.js'], []),
    defineLayer(['./App*.js'], ABOVE_PAGES),
    defineLayer(['pages/**'], ABOVE_PAGES),
    defineLayer(['services/**', 'widgets/**'], ['pages', 'components']),
    defineLayer(['components/**'], ABOVE_COMPONENTS),
    defineLayer(['styles/**'], [...ABOVE_COMPONENTS, 'components']),
    defineLayer(['data/**'], ABOVE_DATA),
    defineLayer(['logic/**'], ABOVE_LOGIC, [
      MOMENT_RESTRICTION,
      FRAMEWORK_RESTRICTION,
    ]),
    defineLayer(['logic/dates/**'], ABOVE_LOGIC, [FRAMEWORK_RESTRICTION]),
    {
      files: TOOLING_DIRECTORIES.map(directory => `${directory}/**`),
      env: {browser: true, node: true},
    },
    {
      files: ['styles/motion.js'],
      rules: {'no-restricted-syntax': ['error', REGEX_FLAG_RESTRICTION]},
    },
    // Its hash and generator are defined on 32-bit integers.
    {files: ['logic/random/**'], rules: {'no-bitwise': 'off'}},
    {files: ['test/**'], env: {jest: true}},
  ],
};
