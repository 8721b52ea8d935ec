const {openTab, pressButton} = require('./fixtures');

async function pressButtons(page, names) {
  for (const name of names) {
    await pressButton(page, name);
  }
}

/** Saves `reference` through Lookup and opens its first step. */
async function startLearning(page, reference) {
  await openTab(page, 'Verses');
  await pressButton(page, 'Add a verse');
  await page.getByLabel('Reference', {exact: true}).fill(reference);
  await page
    .getByTestId('lookupPage')
    .getByRole('button', {name: /^Learn/})
    .click();
  await page.getByTestId('learnPage').getByText('Step 1 of 5').waitFor();
}

/** Skips from the first step to `targetStep`. */
async function skipToStep(page, targetStep) {
  for (let step = 2; step <= targetStep; step += 1) {
    await pressButton(page, 'Skip');
    await page
      .getByTestId('learnPage')
      .getByText(`Step ${step} of 5`)
      .waitFor();
  }
}

/** Types without clicking, so it fails unless the input takes the focus itself. */
async function typeFirstLetters(page, keys) {
  await page
    .getByLabel('First letter of the next word')
    .and(page.locator(':focus'))
    .waitFor();
  await page.keyboard.type(keys);
}

async function answerReview(page, answer) {
  await pressButton(page, 'Reveal');
  await pressButton(page, answer);
}

module.exports = {
  answerReview,
  pressButtons,
  skipToStep,
  startLearning,
  typeFirstLetters,
};
