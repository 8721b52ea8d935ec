const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const Metro = require('metro');

const projectConfig = require('../metro.config');

const OUTPUT_DIRECTORY = path.join(
  projectConfig.projectRoot,
  'build',
  'hermes',
);
const EXECUTABLE_PATHS = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

const logicConfig = mergeConfig(projectConfig, {
  reporter: {update: () => {}},
  // No React Native runtime is present, so a missing global is not hidden.
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
  transformer: {unstable_allowRequireContext: true},
});

/** Bundles `entryFile`, runs it on the Hermes VM and parses each printed line as JSON. */
async function runOnHermes(entryFile, globals = {}) {
  const {code} = await Metro.runBuild(logicConfig, {
    entry: entryFile,
    dev: false,
    minify: false,
    platform: 'android',
  });
  const bundlePath = path.join(OUTPUT_DIRECTORY, path.basename(entryFile));
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  fs.writeFileSync(
    bundlePath,
    `Object.assign(globalThis, ${JSON.stringify(globals)});\n${code}`,
  );

  const executablePath = require.resolve(
    `hermes-engine-cli/${EXECUTABLE_PATHS[process.platform]}`,
  );
  const output = execFileSync(executablePath, ['-O', '-w', bundlePath], {
    encoding: 'utf8',
  });
  return output
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));
}

module.exports = {runOnHermes};
