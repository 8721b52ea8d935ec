const {openTab, pressButton} = require('./fixtures');

/** Opens the Verses tab and presses the buttons named in `buttonNames`, in order. */
async function openFromVerses(page, ...buttonNames) {
  await openTab(page, 'Verses');
  for (const buttonName of buttonNames) {
    await pressButton(page, buttonName);
  }
}

async function searchTopic(page, query) {
  await openFromVerses(page, /^(Browse topics|Topics)$/);
  await page.getByLabel('Search a topic or feeling').fill(query);
}

async function searchBibleWords(page, query) {
  await searchTopic(page, query);
  await page.getByRole('radio', {name: 'Bible words'}).click();
}

async function swipeRowLeft(page, row) {
  await row.scrollIntoViewIfNeeded();
  const {x, y, width, height} = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x - 10, y + height / 2, {steps: 8});
  await page.mouse.up();
}

module.exports = {openFromVerses, searchBibleWords, searchTopic, swipeRowLeft};
