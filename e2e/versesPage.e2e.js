const {expect, openApp, pressButton, test} = require('./fixtures');
const {openFromVerses, swipeRowLeft} = require('./verseSteps');

test('deletes a verse after a swipe and a confirmation', async ({page}) => {
  await openApp(page, 'sample=empty');
  await pressButton(page, 'Pin');
  await openFromVerses(page);

  await swipeRowLeft(page, page.getByTestId('versesPage.savedVerse'));
  await pressButton(page, 'Delete');

  await expect(
    page.getByRole('heading', {name: 'Save a verse to start memorizing.'}),
  ).toBeVisible();
});

test('loads older daily verses as the list scrolls', async ({page}) => {
  await openApp(page, 'sample=one-year');
  await openFromVerses(page, 'Previous daily verses');
  await page.getByTestId('dailyVersesPage').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText(/^Oct \d+, 2026$/).first()).toBeAttached({
      timeout: 200,
    });
  }).toPass({intervals: [0]});
});
