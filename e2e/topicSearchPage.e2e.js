const {expect, openApp, pressButton, test} = require('./fixtures');
const {openFromVerses, searchBibleWords, searchTopic} = require('./verseSteps');

test('keeps a verse that is saved from a topic over a reload', async ({
  page,
}) => {
  await openApp(page, 'sample=empty');

  await searchTopic(page, "can't sleep");
  await pressButton(page, 'Save Psalm 4:8');
  await page.getByRole('button', {name: 'Psalm 4:8 saved'}).waitFor();
  await openApp(page, 'sample=empty');
  await openFromVerses(page);

  await expect(
    page.getByRole('button', {name: 'Psalm 4:8, Learning'}),
  ).toBeVisible();
});

test('finds a verse by its words', async ({page}) => {
  await openApp(page, 'sample=empty');

  await searchBibleWords(page, 'still waters');

  await expect(
    page.getByRole('button', {name: 'Save Psalm 23:2'}),
  ).toBeInViewport();
});
