const {openTab, pressButton} = require('./fixtures');

async function pressButtons(page, buttonNames) {
  for (const name of buttonNames) {
    await pressButton(page, name);
  }
}

async function openPrayerSegment(page, name, ...buttonNames) {
  await openTab(page, 'Prayer');
  await page.getByRole('radio', {name}).click();
  await pressButtons(page, buttonNames);
}

/** Opens the Prayer tab and presses each of `buttonNames` in turn. */
async function openFromPrayerTab(page, ...buttonNames) {
  await openTab(page, 'Prayer');
  await pressButtons(page, buttonNames);
}

function fillField(page, name, text) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

function createTabState(name, query, ...buttonNames) {
  return {name, query, open: page => openFromPrayerTab(page, ...buttonNames)};
}

function createSegmentState(name, query, ...controlNames) {
  return {name, query, open: page => openPrayerSegment(page, ...controlNames)};
}

module.exports = {
  createSegmentState,
  createTabState,
  fillField,
  openFromPrayerTab,
  openPrayerSegment,
};
