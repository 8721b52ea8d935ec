const {expect, openApp, openTab, pressButton, test} = require('./fixtures');
const {
  pressButtons,
  skipToStep,
  startLearning,
  typeFirstLetters,
} = require('./learnSteps');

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

test('a recitation scrolls to the cursor at the largest text size', async ({
  page,
}) => {
  await openApp(page, 'sample=empty&fontScale=3.1');
  await startLearning(page, 'Psalm 46:1');
  await skipToStep(page, 5);

  await typeFirstLetters(page, FIRST_LETTERS.slice(0, -1));

  await expect(
    page.getByTestId('learnPage').getByText('in', {exact: true}),
  ).toBeInViewport();
});
