const {pressButton} = require('../fixtures');
const {answerReview, pressButtons} = require('../learnSteps');
const {openFromVerses, searchTopic} = require('../verseSteps');

const query = 'sample=one-year';

async function startReview(page, inputMode) {
  await pressButton(page, 'Start review');
  await selectInputMode(page, inputMode);
}

async function selectInputMode(page, inputMode) {
  await page.getByRole('radio', {name: inputMode}).click();
  await page.getByRole('radio', {name: inputMode, checked: true}).waitFor();
}

async function finishReviews(page) {
  await pressButton(page, 'Start review');
  await answerReview(page, 'Got it');
  await answerReview(page, 'Missed');
  await answerReview(page, 'Got it');
  await page.getByText('3 verses practiced').waitFor();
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
      await openFromVerses(page, 'Practice');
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
      await openFromVerses(page, /^Philippians 4:13, memorized/);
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
    name: 'practice.secondVerse',
    query,
    async open(page) {
      await pressButton(page, 'Start review');
      await answerReview(page, 'Got it');
      await page.getByRole('button', {name: 'Finish'}).waitFor();
    },
  },
  {
    name: 'practice.longPassage',
    query: 'sample=empty',
    async open(page) {
      await searchTopic(page, 'Psalm 119');
      await pressButton(page, /^Psalm 119:1–176/);
      const detailPage = page.getByTestId('verseDetailPage');
      await pressButtons(detailPage, ['Mark Memorized', 'Practice']);
      await pressButton(page, 'Reveal');
      await page.getByTestId('celebration').waitFor({state: 'detached'});
    },
  },
  {name: 'practice.summary', query, open: finishReviews},
  {
    name: 'practice.caughtUp',
    query,
    async open(page) {
      await finishReviews(page);
      await pressButton(page, 'Done');
      await openFromVerses(page, 'Practice');
      await page.getByText('You’re all caught up').waitFor();
    },
  },
];
