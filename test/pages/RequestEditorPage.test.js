import {act, screen} from '@testing-library/react-native';

import {createPerson, createRequest} from '../factories/prayerRecords';
import {renderPrayerTab} from '../renderPrayerTab';

const BEN = [createPerson('Ben'), createRequest('A new job', 'Ben')];

it('adds a request to the existing person whose name is typed', async () => {
  const app = await renderPrayerTab(BEN, 'Add to Prayer', 'Add a request');

  await app.fillField('Who is it for?', 'ben ');
  await app.fillField('Request', 'A safe trip');
  await app.pressButton('Save');

  expect(screen.getByLabelText('Ben, 2 requests')).toBeOnTheScreen();
});

it('attaches a verse from the lookup', async () => {
  const app = await renderPrayerTab(BEN, 'A new job', 'Edit', 'Add a verse');

  await app.fillField('Reference', 'James 1:5');
  await app.pressButton('Insert');
  await app.pressButton('Save');

  expect(screen.getByTestId('prayerPage.requestRow')).toHaveTextContent(
    /James 1:5/,
  );
});

it('names the missing field', async () => {
  await renderPrayerTab([createPerson('Ben')], 'Add a request for Ben', 'Save');

  expect(screen.getByText('Write what you’re praying for.')).toBeOnTheScreen();
});

it('does not count a trailing space toward the character limit', async () => {
  const app = await renderPrayerTab(BEN, 'A new job', 'Edit');

  await app.fillField('Request', `${'a'.repeat(500)} `);

  expect(screen.getByText('500 of 500 characters')).toBeOnTheScreen();
});

it('keeps the typed text when the save fails', async () => {
  const app = await renderPrayerTab(BEN, 'A new job', 'Edit');
  await app.fillField('Request', 'A job nearby');
  jest
    .spyOn(app.services.storage.records, 'setMany')
    .mockRejectedValueOnce(new Error('disk full'));

  await app.pressButton('Save');

  expect(screen.getByLabelText('Request')).toHaveDisplayValue('A job nearby');
});

it('keeps the opened text when the record changes under the editor', async () => {
  const app = await renderPrayerTab(BEN, 'A new job', 'Edit');
  const {recordStore} = await app.getStores();

  await act(() =>
    recordStore.writeRecords([
      {type: 'prayerRequest', id: 'A new job', fields: {text: 'Any job'}},
    ]),
  );

  expect(screen.getByLabelText('Request')).toHaveDisplayValue('A new job');
});

it('deletes a request from its editor after confirmation', async () => {
  const app = await renderPrayerTab(BEN, 'A new job', 'Edit', 'Delete request');

  await app.pressButton('Delete');

  expect(screen.getByLabelText('Ben, No open requests')).toBeOnTheScreen();
});
