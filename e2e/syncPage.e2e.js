const {expect, openApp, openTab, pressButton, test} = require('./fixtures');

test('keeps both versions of an entry that two devices wrote', async ({
  page,
}) => {
  await openApp(page, 'sample=empty&cloud=conflicts');
  await openTab(page, 'Journal');
  await page.getByText('They called at four.').click();

  await pressButton(page, 'Review another version');
  await pressButton(page, 'Keep both');

  await expect(page.locator('[contenteditable]')).toContainText(
    /They called at four.*Waiting well/s,
  );
});

test('restores a person with their requests, also after a reload', async ({
  page,
}) => {
  await openApp(page, 'sample=empty&cloud=deleted');
  await openTab(page, 'Settings');
  await pressButton(page, /^Recently Deleted/i);

  await pressButton(page, /^Person, Tomás/);
  await pressButton(page, 'Restore');
  await page.getByRole('alert').getByText('Restored.').waitFor();
  await openApp(page, 'sample=empty&cloud=deleted');
  await openTab(page, 'Prayer');

  await expect(
    page.getByTestId('prayerPage').getByText('A church to call home'),
  ).toBeVisible();
});
