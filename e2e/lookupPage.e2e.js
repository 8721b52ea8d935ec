const {expect, openApp, openTab, pressButton, test} = require('./fixtures');

test('a typed verse is being learned three taps from Today', async ({page}) => {
  await openApp(page, 'sample=empty');

  await openTab(page, 'Verses');
  await pressButton(page, 'Add a verse');
  await expect(page.getByRole('textbox', {name: 'Reference'})).toBeFocused();
  await page.keyboard.type('jn 3 16');
  await pressButton(page, 'Learn');

  await expect(page.getByTestId('learnPage')).toContainText('For God so loved');
});
