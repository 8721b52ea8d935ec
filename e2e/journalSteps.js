const {openTab, pressButton} = require('./fixtures');

const SAVED_STATUS_SELECTOR =
  '[data-testid="journalEditorPage.status"]:not([aria-hidden="true"])';

function getEntryInput(page) {
  return page.getByRole('textbox', {name: 'Journal entry'});
}

async function openTodayEntry(page) {
  await openTab(page, 'Journal');
  await pressButton(page, 'Write today’s entry');
  await getEntryInput(page).waitFor();
}

/** The web editor sets its initial value as it takes focus, so typing waits for that. */
async function startTodayEntry(page) {
  await openTodayEntry(page);
  await getEntryInput(page).and(page.locator(':focus')).waitFor();
}

async function searchRecords(page, query, tabName = 'Journal') {
  await openTab(page, tabName);
  await pressButton(page, 'Search');
  await page.getByLabel('Search Lamplit').fill(query);
}

function sendAppToBackground(page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

module.exports = {
  SAVED_STATUS_SELECTOR,
  sendAppToBackground,
  getEntryInput,
  openTodayEntry,
  searchRecords,
  startTodayEntry,
};
