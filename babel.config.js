const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  plugins: [
    // htmlparser2 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    // In Jest, as with Metro's inline requires, a module loads on first use.
    {
      exclude: './test',
      env: {
        test: {presets: [[PRESET, {lazyImportExportTransform: () => true}]]},
      },
    },
  ],
};
