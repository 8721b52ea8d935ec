const {expect, openApp, openTab, pressButton, test} = require('./fixtures');
const {waitUntilStable} = require('./screenStateTests');
const {
  fillField,
  openFromPrayerTab,
  openPrayerSegment,
} = require('./prayerSteps');

test('a new request and its prayer survive a reload', async ({page}) => {
  await openApp(page, 'sample=empty');
  await pressButton(page, 'Add a prayer request');
  await fillField(page, 'Who is it for?', 'Ben');
  await fillField(page, 'Request', 'A new job');
  await pressButton(page, 'Save');
  await page.getByRole('checkbox', {name: 'Pray for A new job'}).click();
  await page.getByText('1 of 1 prayed today').waitFor();

  await page.reload();
  await openTab(page, 'Prayer');

  await expect(
    page.getByTestId('prayerPage').getByRole('checkbox'),
  ).toBeChecked();
});

test('an answer is recorded and quoted into the journal', async ({page}) => {
  await openApp(page, 'sample=one-year');
  await openFromPrayerTab(page, 'A new place to meet', 'Mark Answered');
  await fillField(page, 'How was it answered?', 'The church hall is free');
  await pressButton(page, 'Save');
  await openPrayerSegment(page, 'Answered');
  await pressButton(page, /The church hall is free/);

  await pressButton(page, 'Add to journal');

  await expect(page.locator('blockquote').last()).toContainText(
    'The church hall is free',
  );
});

test('the carousel keeps its position over a reload', async ({page}) => {
  await openApp(page, 'sample=one-year');
  const carousel = page.getByTestId('todayPage.prayerCarousel');
  const thirdSlide = carousel.getByRole('button').nth(2);
  await thirdSlide.evaluate(slide => slide.scrollIntoView({inline: 'start'}));
  await waitUntilStable(page);

  await page.reload();
  await carousel.scrollIntoViewIfNeeded();

  await expect(thirdSlide).toBeInViewport({ratio: 1});
});
