// Builds both release bundles and their Hermes bytecode, with no native toolchain.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {findToolingSources} = require('./findToolingSources');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable, commandArguments) {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

function writeBundle(platform, bundlePath) {
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, which leave optimization to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function assertNoToolingSources(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const toolingSources = findToolingSources(sources, PROJECT_DIRECTORY);
  if (toolingSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development modules: ${toolingSources.join(', ')}`,
    );
  }
}

function compileBundle(bundlePath, bytecodePath) {
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  const options = ['-O', '-w', '-emit-binary', `-out=${bytecodePath}`];
  runCommand(hermescPath, [...options, bundlePath]);
}

function buildReleaseBundle(platform) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.mkdirSync(outputDirectory, {recursive: true});

  writeBundle(platform, bundlePath);
  assertNoToolingSources(bundlePath);
  compileBundle(bundlePath, bytecodePath);

  const megabytes = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}

PLATFORMS.forEach(buildReleaseBundle);
