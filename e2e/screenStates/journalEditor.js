const {openTab, pressButton} = require('../fixtures');
const {
  getEntryInput,
  searchRecords,
  startTodayEntry,
} = require('../journalSteps');

const EMPTY = 'sample=empty';
const ONE_YEAR = 'sample=one-year';

async function openYesterday(page) {
  await openTab(page, 'Journal');
  await pressButton(page, /^Thursday, January 7/);
}

async function openSampleEntry(page) {
  await searchRecords(page, 'psalm WEB thank');
  await page.getByTestId('recordRow').first().click();
  await page
    .getByTestId('journalEditorPage')
    .locator('blockquote')
    .first()
    .waitFor();
}

async function openFailedSave(page) {
  await startTodayEntry(page);
  await page.evaluate(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function putUnlessEntry(value, key) {
      if (key.includes('journalEntry')) {
        throw new DOMException('The disk is full', 'QuotaExceededError');
      }
      return put.call(this, value, key);
    };
  });
  await getEntryInput(page).fill('A lamp only shows the next few feet.');
  await page.getByRole('button', {name: 'Try Again'}).waitFor();
}

module.exports = [
  {name: 'journalEditor.new', query: EMPTY, open: startTodayEntry},
  {name: 'journalEditor.filled', query: ONE_YEAR, open: openSampleEntry},
  {
    name: 'journalEditor.tooLong',
    query: EMPTY,
    async open(page) {
      await startTodayEntry(page);
      await getEntryInput(page).fill(
        'Thankful for a quiet start. '.repeat(3600),
      );
      await page.getByText(/An entry holds up to/).waitFor();
    },
  },
  {
    name: 'journalEditor.deletePrompt',
    query: EMPTY,
    async open(page) {
      await startTodayEntry(page);
      await getEntryInput(page).fill('Thankful for a quiet start.');
      await pressButton(page, 'Delete entry');
    },
  },
  {
    name: 'journalEditor.saveFailed',
    query: EMPTY,
    needsOwnPage: true,
    open: openFailedSave,
  },
  {
    name: 'journalEditor.leavePrompt',
    needsOwnPage: true,
    query: EMPTY,
    async open(page) {
      await openFailedSave(page);
      await pressButton(page, 'Back');
      await page.getByText('Leave without saving?').waitFor();
    },
  },
  {name: 'journalEditor.pastDay', query: EMPTY, open: openYesterday},
  {
    name: 'journalEditor.loading',
    query: `${ONE_YEAR}&loadingTypes=journalEntry`,
    open: openYesterday,
  },
  {
    name: 'journalEditor.conflict',
    query: `${EMPTY}&cloud=conflicts`,
    async open(page) {
      await openTab(page, 'Journal');
      await pressButton(page, /They called at four/);
    },
  },
];
