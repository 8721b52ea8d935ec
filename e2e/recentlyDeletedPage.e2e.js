const {expect, openApp, openTab, pressButton, test} = require('./fixtures');
const {openRecentlyDeleted} = require('./syncSteps');

test('restores a person with their requests, also after a reload', async ({
  page,
}) => {
  await openApp(page, 'sample=empty&cloud=deleted');
  await openRecentlyDeleted(page);

  await pressButton(page, /^Person, Tomás/);
  await pressButton(page, 'Restore');
  await page.getByRole('alert').getByText('Restored.').waitFor();
  await openApp(page, 'sample=empty&cloud=deleted');
  await openTab(page, 'Prayer');

  await expect(
    page.getByTestId('prayerPage').getByText('A church to call home'),
  ).toBeVisible();
});
