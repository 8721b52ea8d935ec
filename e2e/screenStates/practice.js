const {openTab, pressButton} = require('../fixtures');
const {answerReview, pressButtons} = require('../learnSteps');

const query = 'sample=one-year';

async function startReview(page, inputMode) {
  await pressButton(page, 'Start review');
  await selectInputMode(page, inputMode);
}

async function selectInputMode(page, inputMode) {
  await page.getByRole('radio', {name: inputMode}).click();
  await page.getByRole('radio', {name: inputMode, checked: true}).waitFor();
}

module.exports = [
  {
    name: 'practice.loading',
    query: 'sample=empty&records=loading&link=lamplit://practice',
    open: page => page.getByTestId('practicePage').waitFor(),
  },
  {
    name: 'practice.empty',
    query: 'sample=empty&link=lamplit://practice',
    open: page => page.getByText('Nothing to practice yet').waitFor(),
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
    open: page => startReview(page, 'Whole words'),
  },
  {name: 'practice.aloud', query, open: page => startReview(page, 'Aloud')},
  {
    name: 'practice.revealed',
    query,
    open: page => pressButtons(page, ['Start review', 'Reveal']),
  },
  {
    name: 'practice.graded',
    query,
    async open(page) {
      await openTab(page, 'Verses');
      await pressButton(page, /^Philippians 4:13, memorized/);
      await page
        .getByTestId('verseDetailPage')
        .getByRole('button', {name: 'Practice'})
        .click();
      await selectInputMode(page, 'Whole words');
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
