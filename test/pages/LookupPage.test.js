import {screen} from '@testing-library/react-native';

import {renderApp} from '../renderApp';

async function renderLookup(text) {
  const app = await renderApp();
  await app.openTab('Verses');
  await app.pressButton('Add a verse');
  await app.user.paste(screen.getByLabelText('Reference'), text);
  return app;
}

it('starts learning a typed verse with the third tap from Today', async () => {
  const app = await renderLookup('jn 3 16');

  await app.pressButton('Learn');

  expect(screen.getByTestId('learnPage')).toHaveTextContent(/For God so loved/);
});

it('previews a range chosen from the grids', async () => {
  const app = await renderLookup('');

  await app.pressButton('1 Thessalonians');
  await app.pressButton('Chapter 5');
  await app.pressControl('checkbox', 'Verse 16');
  await app.pressControl('checkbox', 'Verse 17');

  expect(
    screen.getByText('Always rejoice. Pray without ceasing.'),
  ).toBeOnTheScreen();
});

it('lists a saved verse on the Verses tab', async () => {
  const app = await renderLookup('John 11:35');

  await app.pressButton('Save to memory');
  await app.pressButton('Close');

  expect(screen.getByTestId('versesPage')).toHaveTextContent(/John 11:35/);
});

it.each([
  ['John 3:16-99', /John 3 has 36 verses/],
  ['Acts 8:37', /The WEB has no verse 37 here/],
])('explains why %s cannot be saved', async (text, explanation) => {
  await renderLookup(text);

  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Save to memory'})).toBeNull();
});

it('offers the KJV for a verse that the WEB omits', async () => {
  const app = await renderLookup('Acts 8:37');

  await app.pressButton('Read in the KJV');

  expect(screen.getByText(/If thou believest/)).toBeOnTheScreen();
});

it('hands words that name no book to Topic Search', async () => {
  const app = await renderLookup('anxiety');

  await app.pressButton('Search the Bible');

  expect(await screen.findByText(/^Philippians 4:6/)).toBeOnTheScreen();
});

it('stays open with the reference when the verse cannot be stored', async () => {
  const app = await renderLookup('John 3:16');
  jest
    .spyOn(app.services.storage.records, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await app.pressButton('Learn');

  expect(screen.getByLabelText('Reference')).toHaveDisplayValue('John 3:16');
});
