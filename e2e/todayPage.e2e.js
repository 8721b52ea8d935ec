const {expect, openApp, openTab, pressButton, test} = require('./fixtures');

async function completeOnboarding(page) {
  await openApp(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Begin');
}

test('a fresh install leads through onboarding to the daily verse', async ({
  page,
}) => {
  await completeOnboarding(page);

  await expect(page.getByTestId('todayPage.verse')).toContainText(
    'Your word is a lamp to my feet',
  );
});

test('a verse memorized on a fresh install survives a reload', async ({
  page,
}) => {
  await completeOnboarding(page);
  await pressButton(page, 'Mark Memorized');
  await page.getByTestId('celebration.confetti').waitFor();

  await page.reload();
  await openTab(page, 'Verses');

  await expect(
    page.getByRole('button', {name: /^Psalm 119:105, memorized/}),
  ).toBeVisible();
});
