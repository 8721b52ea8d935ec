const {expect, openApp, openTab, pressButton, test} = require('./fixtures');
const {pressButtons, typeFirstLetters} = require('./learnSteps');

const WORDS =
  'God is our refuge and strength a very present help in trouble'.split(' ');
const FIRST_LETTERS = 'giorasavphit';

test('a verse from a topic is learned in five steps and reviewed the next day', async ({
  page,
}) => {
  await openApp(page, 'sample=empty');
  await openTab(page, 'Verses');
  await pressButton(page, 'Browse topics');
  await page.getByLabel('Search a topic or feeling').fill('protection');
  await pressButton(page, 'Learn Psalm 46:1');

  await pressButtons(page, ['Next phrase', 'Continue']);
  await pressButtons(page, ['Hide more', 'Hide more', 'Continue']);
  await pressButtons(page, [...WORDS, 'Continue']);
  await typeFirstLetters(page, FIRST_LETTERS);
  await pressButton(page, 'Continue');
  await typeFirstLetters(page, FIRST_LETTERS);
  await pressButton(page, 'Continue');
  await page.getByLabel('Book, chapter and verse').fill('ps 46:1');
  await pressButtons(page, ['Check', 'Done']);

  await page.clock.setSystemTime(new Date('2027-01-09T07:05:00-05:00'));
  await openApp(page, 'sample=empty');
  await pressButton(page, 'Start review');
  await typeFirstLetters(page, FIRST_LETTERS);
  await pressButton(page, 'Got it');

  await expect(page.getByText('Next review: In 3 days')).toBeVisible();
});
