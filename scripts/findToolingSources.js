const path = require('node:path');

const TOOLING_DIRECTORIES = ['dev', 'e2e', 'scripts', 'test'];

/** Returns the `sourcePaths` that must not ship, relative to `projectDirectory`. */
function findToolingSources(sourcePaths, projectDirectory) {
  return sourcePaths
    .map(sourcePath => path.resolve(projectDirectory, sourcePath))
    .map(sourcePath => path.relative(projectDirectory, sourcePath))
    .filter(sourcePath =>
      TOOLING_DIRECTORIES.includes(sourcePath.split(path.sep)[0]),
    );
}

module.exports = {findToolingSources};
