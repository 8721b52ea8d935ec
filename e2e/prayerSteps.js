const {openTab, pressButton} = require('./fixtures');

async function openPrayerSegment(page, name) {
  await openTab(page, 'Prayer');
  await page.getByRole('radio', {name}).click();
}

/** Opens the Prayer tab and presses each of `buttonNames` in turn. */
async function openFromPrayerTab(page, ...buttonNames) {
  await openTab(page, 'Prayer');
  for (const name of buttonNames) {
    await pressButton(page, name);
  }
}

function fillField(page, name, text) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

module.exports = {fillField, openFromPrayerTab, openPrayerSegment};
