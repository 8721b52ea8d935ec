const {readWebPassage} = require('../../test/factories/readWebPassage');
const {openTab, pressButton} = require('../fixtures');
const {
  pressButtons,
  skipToStep,
  startLearning,
  typeFirstLetters,
} = require('../learnSteps');
const {swipeRowLeft} = require('../verseSteps');

const query = 'sample=empty';

async function openStep(page, step, reference = 'Psalm 46:1') {
  await startLearning(page, reference);
  await skipToStep(page, step);
}

async function passStep(page, step) {
  await openStep(page, step);
  await typeFirstLetters(page, 'giorasavphit');
}

async function typeWholeWords(page, text) {
  await page.getByRole('radio', {name: 'Whole words'}).click();
  await page.getByLabel('The verse from memory').fill(text);
}

async function answerReference(page, reference) {
  await pressButton(page, 'Continue');
  await page.getByLabel('Book, chapter and verse').fill(reference);
  await pressButton(page, 'Check');
}

async function finishLearning(page, reference) {
  await answerReference(page, reference);
  await page.getByText('You know it by heart').waitFor();
  await page.getByTestId('celebration').waitFor({state: 'detached'});
}

async function openVerseWithoutWords(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Import');
  await pressButton(page, 'Paste verses');
  await page.getByRole('textbox').fill('Reference,Content\nJohn 11:35,…');
  await pressButtons(page, ['Preview', 'Import', 'Done']);
  await openTab(page, 'Verses');
  await pressButtons(page, [/^John 11:35/, /^Learn/]);
  await page.getByText('This verse has no words yet').waitFor();
}

// Learn opens under the confirmation, as if another device deleted its verse.
async function openDeletedVerse(page) {
  await pressButtons(page, [/^Learn/, 'Close']);
  await openTab(page, 'Verses');
  await swipeRowLeft(page, page.getByRole('button', {name: /, Learning$/}));
  await page
    .getByTestId('todayPage')
    .getByLabel(/^Learn/)
    .dispatchEvent('click');
  await page.getByTestId('learnPage').waitFor();
  await pressButton(page, 'Delete');
  await page.getByText('This verse is no longer saved').waitFor();
}

module.exports = [
  {
    name: 'learn.loading',
    query: `${query}&records=loading`,
    open: page => openStep(page, 2),
  },
  {name: 'learn.noWords', query, open: openVerseWithoutWords},
  {name: 'learn.missingVerse', query, open: openDeletedVerse},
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
    name: 'learn.tilesComplete',
    query,
    async open(page) {
      await openStep(page, 3, '1 Thessalonians 5:17');
      await pressButtons(page, ['Pray', 'without', 'ceasing']);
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
  {name: 'learn.firstLettersPassed', query, open: page => passStep(page, 4)},
  {name: 'learn.recall', query, open: page => openStep(page, 5)},
  {
    name: 'learn.recallWholeWords',
    query,
    async open(page) {
      await openStep(page, 5);
      await typeWholeWords(page, 'God is our refuge');
    },
  },
  {
    name: 'learn.discardPrompt',
    query,
    async open(page) {
      await openStep(page, 5);
      await typeWholeWords(page, 'God is our refuge');
      await page.getByTestId('learnPage').getByLabel('Close').click();
      await page.getByRole('alertdialog').waitFor();
    },
  },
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
    async open(page) {
      await passStep(page, 5);
      await answerReference(page, 'Psalm 45:1');
    },
  },
  {
    name: 'learn.revealedReference',
    query,
    async open(page) {
      await passStep(page, 5);
      await pressButtons(page, ['Continue', 'Reveal']);
    },
  },
  {
    name: 'learn.memorized',
    query,
    async open(page) {
      await passStep(page, 5);
      await finishLearning(page, 'Psalm 46:1');
    },
  },
  {
    name: 'learn.memorizedPassage',
    query,
    async open(page) {
      const reference = '1 Thessalonians 5:1-28';
      await startLearning(page, reference);
      await pressButton(page, 'The whole passage');
      await typeWholeWords(page, readWebPassage(reference).text);
      await pressButton(page, 'Check');
      await finishLearning(page, reference);
    },
  },
];
