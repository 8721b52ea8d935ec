const path = require('node:path');

const {pressButton} = require('./fixtures');

function getFixturePath(relativePath) {
  return path.join(__dirname, '..', 'test', 'fixtures', relativePath);
}

function createTextFile(name, text) {
  return {name, mimeType: 'text/plain', buffer: Buffer.from(text)};
}

/** Starts on Settings, and resolves to the path of the downloaded backup. */
async function exportBackup(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export');
  return (await downloadPromise).path();
}

/** Starts on Import. `file` is a path or `{name, mimeType, buffer}`. */
async function chooseFile(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await chooserPromise).setFiles(file);
}

module.exports = {chooseFile, createTextFile, exportBackup, getFixturePath};
