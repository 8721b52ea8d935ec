import {screen} from '@testing-library/react-native';

import {readContentByKey} from '../data/backup/backupSteps';
import {createVersion1Storage} from '../factories/createVersion1Storage';
import {readFixture} from '../readFixture';
import {renderApp} from '../renderApp';

async function renderSettingsWithData() {
  const app = await renderApp({services: {storage: createVersion1Storage()}});
  await app.openTab('Settings');
  return app;
}

async function chooseFile(app, file) {
  app.services.files.fileToPick = file;
  await app.pressButton('Import');
  await app.pressButton('Choose a file');
}

it('acceptance check 9: returns all records after Export, Erase and Import', async () => {
  const app = await renderSettingsWithData();
  const stores = await app.getStores();
  const expectedContent = await readContentByKey(stores);
  await app.pressButton('Export');
  await app.pressButton('Erase all data');
  await app.pressButton('Erase everything');
  await app.pressButton('Erase');
  expect(JSON.stringify(await readContentByKey(stores))).not.toContain('Mom');

  await chooseFile(app, app.services.files.savedFiles[0]);
  await app.pressButton('Import');

  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  expect(await readContentByKey(stores)).toEqual(expectedContent);
});

it('acceptance check 10: rejects a corrupted zip and leaves the data unchanged', async () => {
  const app = await renderSettingsWithData();
  const expectedValues = app.services.storage.records.getSnapshot();
  const {fileName, bytes} = readFixture('version1/backup.zip');

  await chooseFile(app, {fileName, bytes: bytes.fill(0, 1000, 1100)});

  expect(screen.getByText('This file is damaged')).toBeOnTheScreen();
  expect(app.services.storage.records.getSnapshot()).toEqual(expectedValues);
});
