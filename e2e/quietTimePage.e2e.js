const {expect, openApp, pressButton, test} = require('./fixtures');
const {answerReview} = require('./learnSteps');

async function prayForEveryone(page) {
  const quietTime = page.getByTestId('quietTimePage');
  const position = await quietTime.getByText(/^1 of \d+$/).textContent();
  const personCount = Number(position.split(' ').pop());
  for (let number = 1; number <= personCount; number += 1) {
    await quietTime
      .getByText(`${number} of ${personCount}`, {exact: true})
      .waitFor();
    await quietTime.getByRole('button', {name: /^Prayed for/}).click();
  }
}

async function writeEntry(page, text) {
  await page.locator('[contenteditable]').click();
  await page.keyboard.type(text);
  await pressButton(page, 'Next step');
}

test('a whole quiet time completes the day’s reviews, prayers and entry', async ({
  page,
}) => {
  await openApp(page, 'sample=one-year');

  await pressButton(page, 'Begin quiet time');
  await pressButton(page, 'Continue');
  await answerReview(page, 'Got it');
  await answerReview(page, 'Got it');
  await answerReview(page, 'Missed');
  await prayForEveryone(page);
  await writeEntry(page, 'One step at a time.');
  await pressButton(page, 'Done');

  await expect(page.getByText('Finished for today')).toBeVisible();
  await expect(page.getByTestId('todayPage.reviewCard')).toHaveCount(0);
  await expect(page.getByText(/^(\d+) of \1 prayed today$/)).toBeVisible();
});

test('a first quiet time goes from the verse to the journal and starts its streak', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Begin');

  await pressButton(page, 'Begin quiet time');
  await pressButton(page, 'Continue');
  await writeEntry(page, 'A first line.');

  await expect(
    page.getByTestId('streakSummary').getByLabel(/^Journal.* 1 day/),
  ).toBeVisible();
});
