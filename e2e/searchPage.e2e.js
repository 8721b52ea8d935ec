const {expect, openApp, pressButton, test} = require('./fixtures');
const {getEntryInput, searchRecords} = require('./journalSteps');

test('opens an entry from nine years ago', async ({page}) => {
  await openApp(page, 'sample=ten-years');

  await searchRecords(page, 'LIGHTHOUSE');
  await pressButton(page, /^The lighthouse/);

  await expect(
    page.getByRole('heading', {name: 'January 8, 2018'}),
  ).toBeVisible();
  await expect(getEntryInput(page)).toContainText('The lighthouse');
});
