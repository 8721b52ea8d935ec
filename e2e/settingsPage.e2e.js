const {expect, openApp, openTab, test} = require('./fixtures');

test('scrolls to the top when its tab is pressed again', async ({page}) => {
  const firstRow = page.getByRole('switch', {name: 'Daily reminder'});
  await openApp(page, 'sample=empty');
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: 'About'}).scrollIntoViewIfNeeded();
  await expect(firstRow).not.toBeInViewport();

  await openTab(page, 'Settings');

  await expect(firstRow).toBeInViewport();
});
