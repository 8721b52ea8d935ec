const {openTab, pressButton} = require('../fixtures');
const {answerReview} = require('../learnActions');

const query = 'sample=one-year';

async function practiceVerse(page, inputMode) {
  await openTab(page, 'Verses');
  await pressButton(page, /^Philippians 4:13, memorized/);
  await page
    .getByTestId('verseDetailPage')
    .getByRole('button', {name: 'Practice'})
    .click();
  await page.getByRole('radio', {name: inputMode}).click();
  await page.getByRole('radio', {name: inputMode, checked: true}).waitFor();
}

module.exports = [
  {
    name: 'practice.empty',
    query: 'sample=empty',
    async open(page) {
      await pressButton(page, /^Learn/);
      await pressButton(page, 'Close');
      await openTab(page, 'Verses');
      await pressButton(page, 'Practice');
    },
  },
  {
    name: 'practice.chooser',
    query,
    async open(page) {
      await openTab(page, 'Verses');
      await pressButton(page, 'Practice');
      await page.getByText('All memorized').waitFor();
    },
  },
  {
    name: 'practice.firstLetters',
    query,
    async open(page) {
      await pressButton(page, 'Start review');
      await page.getByTestId('practicePage.reference').waitFor();
    },
  },
  {
    name: 'practice.wholeWords',
    query,
    open: page => practiceVerse(page, 'Whole words'),
  },
  {name: 'practice.aloud', query, open: page => practiceVerse(page, 'Aloud')},
  {
    name: 'practice.graded',
    query,
    async open(page) {
      await practiceVerse(page, 'Whole words');
      await page
        .getByLabel('The verse from memory')
        .fill('I can do things thruogh him who always strengthens me');
      await pressButton(page, 'Check');
    },
  },
  {
    name: 'practice.summary',
    query,
    async open(page) {
      await pressButton(page, 'Start review');
      await answerReview(page, 'Got it');
      await answerReview(page, 'Missed');
      await answerReview(page, 'Got it');
      await page.getByText('3 verses practiced').waitFor();
    },
  },
];
