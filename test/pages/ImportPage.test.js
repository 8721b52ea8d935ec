import {fireEvent, screen} from '@testing-library/react-native';

import {createPickedFile} from '../../dev/fakes/createFakeFiles';
import {readFixture} from '../readFixture';
import {readLiveRecords} from '../readLiveRecords';
import {renderApp} from '../renderApp';

async function renderSettings() {
  const app = await renderApp();
  await app.openTab('Settings');
  return app;
}

async function renderFilePreview(file) {
  const app = await renderSettings();
  app.services.files.fileToPick = file;
  await app.pressButton('Import');
  await app.pressButton('Choose a file');
  return app;
}

async function renderListPreview({buttonName, fieldLabel, text}) {
  const app = await renderSettings();
  await app.pressButton('Import');
  await app.pressButton(buttonName);
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await app.pressButton('Preview');
  return app;
}

function renderVersePreview(text) {
  return renderListPreview({
    buttonName: 'Paste verses',
    fieldLabel: 'References',
    text,
  });
}

it('returns to the sources when the picker is cancelled', async () => {
  await renderFilePreview(null);

  expect(screen.getByText('Bring it all with you')).toBeOnTheScreen();
});

it('shows no preview for a file that arrives after Back', async () => {
  const app = await renderSettings();
  const pickedFile = createPickedFile(readFixture('imports/references.txt'));
  jest
    .spyOn(app.services.files, 'pickFile')
    .mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 5000, pickedFile)),
    );
  await app.pressButton('Import');
  await app.pressButton('Choose a file');

  await app.pressButton('Back');
  await app.device.advanceTime(5000);

  expect(screen.getByText('Bring it all with you')).toBeOnTheScreen();
});

it('shows what a file leaves out before importing it', async () => {
  await renderFilePreview(readFixture('imports/day-one.json'));

  expect(screen.getByText('This entry has no text.')).toBeOnTheScreen();
  expect(
    screen.getByText(/One photo or recording is left out/),
  ).toBeOnTheScreen();
});

it('keeps the preview after a failed write, so that it can be tried again', async () => {
  const app = await renderFilePreview(readFixture('imports/prayermate.json'));
  jest
    .spyOn(app.services.storage.records, 'setMany')
    .mockRejectedValueOnce(new Error('disk full'));

  await app.pressButton('Import');
  expect(screen.getByText(/The import couldn’t be saved/)).toBeOnTheScreen();

  await app.pressButton('Import');
  expect(screen.getByText('Import complete')).toBeOnTheScreen();
});

it('adds pasted names to the prayer list', async () => {
  const app = await renderListPreview({
    buttonName: 'Paste names',
    fieldLabel: 'Names',
    text: 'Mom: Good sleep',
  });

  await app.pressButton('Import');
  await app.pressButton('Done');
  await app.openTab('Prayer');

  expect(await screen.findByText('Good sleep')).toBeOnTheScreen();
});

it('marks pasted verses as memorized when the user knows them', async () => {
  const app = await renderVersePreview('John 3:16');

  await app.pressControl('switch', 'I know it by heart');
  await app.pressButton('Import');

  expect(
    await readLiveRecords(await app.getStores(), 'memorization'),
  ).toMatchObject([{status: 'memorized'}]);
});

it('keeps a pasted list when going back from its preview', async () => {
  const app = await renderVersePreview('John 3:99');

  await app.pressButton('Back');

  expect(screen.getByLabelText('References')).toHaveDisplayValue('John 3:99');
});

it('asks for a reference when the list is empty', async () => {
  await renderVersePreview(' ');

  expect(screen.getByText(/Add at least one reference/)).toBeOnTheScreen();
});

it('says so when a backup cannot be saved', async () => {
  const app = await renderSettings();
  jest
    .spyOn(app.services.files, 'saveZipFile')
    .mockRejectedValue(new Error('disk full'));

  await app.pressButton('Export');

  expect(screen.getByText(/The backup couldn’t be saved/)).toBeOnTheScreen();
});

it('does not report a backup as saved when the dialog is cancelled', async () => {
  const app = await renderSettings();
  jest.spyOn(app.services.files, 'saveZipFile').mockResolvedValue(false);

  await app.pressButton('Export');

  expect(screen.queryByText('Backup saved')).not.toBeOnTheScreen();
});
