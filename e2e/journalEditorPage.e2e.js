const {expect, openApp, pressButton, test} = require('./fixtures');
const {
  getEntryInput,
  openTodayEntry,
  SAVED_STATUS_SELECTOR,
  sendAppToBackground,
  startTodayEntry,
} = require('./journalSteps');

async function typeInFormat(page, formatName, text) {
  await page.getByRole('switch', {name: formatName}).click();
  await expect(getEntryInput(page)).toBeFocused();
  await page.keyboard.type(text);
}

test.beforeEach(async ({page}) => {
  await openApp(page, 'sample=empty');
  await startTodayEntry(page);
});

test('keeps bold text and a quoted verse after background and relaunch', async ({
  page,
}) => {
  const input = getEntryInput(page);
  await typeInFormat(page, 'Bold', 'Loved first');
  await pressButton(page, 'Insert verse');
  await page.getByRole('textbox', {name: 'Reference'}).fill('John 3:16');
  await pressButton(page, 'Insert');
  await expect(input).toBeFocused();
  await page.keyboard.type('Amen');

  await sendAppToBackground(page);
  await page.locator(SAVED_STATUS_SELECTOR).waitFor();
  await page.reload();
  await openTodayEntry(page);

  await expect(input.locator('b').first()).toHaveText('Loved first');
  await expect(input.locator('blockquote')).toHaveText(
    /^For God so loved the world.*John 3:16 \(WEB\)$/,
  );
  await expect(input.locator('blockquote + p')).toHaveText('Amen');
});

test('lists an entry with a heading and bullets after Back', async ({page}) => {
  await typeInFormat(page, 'Heading', 'Thankful\n');
  await typeInFormat(page, 'Bulleted list', 'Rain\n*Bread* <b>');

  await pressButton(page, 'Back');

  await expect(
    page.getByLabel('Friday, January 8, 2027. Thankful. Rain · *Bread* <b>'),
  ).toBeVisible();
});
