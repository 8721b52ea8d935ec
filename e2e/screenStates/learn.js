const {pressButton} = require('../fixtures');
const {
  skipToStep,
  startLearning,
  typeFirstLetters,
} = require('../learnActions');

const query = 'sample=empty';

async function openStep(page, step, reference = 'Psalm 46:1') {
  await startLearning(page, reference);
  await skipToStep(page, step);
}

async function answerReference(page, reference) {
  await openStep(page, 5);
  await typeFirstLetters(page, 'giorasavphit');
  await pressButton(page, 'Continue');
  await page.getByLabel('Book, chapter and verse').fill(reference);
  await pressButton(page, 'Check');
}

module.exports = [
  {name: 'learn.read', query, open: page => openStep(page, 1, 'John 3:16')},
  {name: 'learn.passage', query, open: page => openStep(page, 1, 'Psalm 119')},
  {
    name: 'learn.hiddenWords',
    query,
    open: page => openStep(page, 2, 'John 3:16'),
  },
  {
    name: 'learn.tiles',
    query,
    async open(page) {
      await openStep(page, 3);
      await pressButton(page, 'God');
      await pressButton(page, 'refuge');
    },
  },
  {
    name: 'learn.firstLetters',
    query,
    async open(page) {
      await openStep(page, 4);
      await typeFirstLetters(page, 'giomasa');
    },
  },
  {name: 'learn.recall', query, open: page => openStep(page, 5)},
  {
    name: 'learn.recallFailed',
    query,
    async open(page) {
      await openStep(page, 5);
      await typeFirstLetters(page, 'giomasavphim');
    },
  },
  {
    name: 'learn.wrongReference',
    query,
    open: page => answerReference(page, 'Psalm 45:1'),
  },
  {
    name: 'learn.memorized',
    query,
    async open(page) {
      await answerReference(page, 'Psalm 46:1');
      await page.getByText('You know it by heart').waitFor();
      await page.getByTestId('celebration').waitFor({state: 'detached'});
    },
  },
];
