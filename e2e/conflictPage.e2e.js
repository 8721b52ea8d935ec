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
