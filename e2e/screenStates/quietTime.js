const {pressButton} = require('../fixtures');

const STEP_NAMES = ['verse', 'review', 'prayer', 'journal', 'closing'];

async function openStep(page, stepIndex) {
  await pressButton(page, 'Begin quiet time');
  for (let index = 0; index < stepIndex; index += 1) {
    await pressButton(page, index === 0 ? 'Continue' : 'Next step');
  }
}

module.exports = [
  {
    name: 'quietTime.loading',
    query: 'sample=empty&records=loading',
    open: page => openStep(page, 0),
  },
  {
    name: 'quietTime.verseFailed',
    query: 'sample=empty&bible=offline',
    async open(page) {
      await openStep(page, 0);
      await page
        .getByTestId('quietTimePage')
        .getByRole('button', {name: 'Try Again'})
        .waitFor();
    },
  },
  ...STEP_NAMES.map((stepName, stepIndex) => ({
    name: `quietTime.${stepName}`,
    query: 'sample=one-year',
    open: page => openStep(page, stepIndex),
  })),
];
