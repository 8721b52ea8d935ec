const {openTab, pressButton} = require('../fixtures');
const {
  getEntryInput,
  startTodayEntry,
  searchRecords,
} = require('../journalSteps');

const EMPTY = 'sample=empty';
const ONE_YEAR = 'sample=one-year';

async function openJournal(page) {
  await openTab(page, 'Journal');
  await page.getByTestId('journalPage.entryCard').first().waitFor();
}

async function openMonth(page) {
  await openTab(page, 'Journal');
  await pressButton(page, 'January 2027');
}

async function openPreviousMonth(page) {
  await openMonth(page);
  await pressButton(page, 'Previous month');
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

function suspendEntryReads(page) {
  return page.evaluate(() => {
    const {get} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function getUnlessEntry(key) {
      return key.startsWith('journalEntry:2026')
        ? new Promise(() => {})
        : get.call(this, key);
    };
  });
}

async function writeOnThreeDays(page) {
  for (const day of ['08', '09', '10']) {
    await page.clock.setSystemTime(new Date(`2027-01-${day}T07:05:00-05:00`));
    // The app reads the clock when it comes to the foreground.
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await startTodayEntry(page);
    await getEntryInput(page).fill('Thankful for a quiet start.');
    await pressButton(page, 'Back');
    await page.getByTestId('journalEditorPage').waitFor({state: 'detached'});
  }
  await page.getByTestId('journalPage.milestoneCard').waitFor();
}

module.exports = [
  {
    name: 'journal.empty',
    query: EMPTY,
    async open(page) {
      await openTab(page, 'Journal');
      await page.getByText('Write your first entry.').waitFor();
    },
  },
  {
    name: 'journal.filled',
    query: ONE_YEAR,
    hasTabletCapture: true,
    open: openJournal,
  },
  {
    name: 'journal.loading',
    query: ONE_YEAR,
    needsOwnPage: true,
    async open(page) {
      await suspendEntryReads(page);
      await openTab(page, 'Journal');
    },
  },
  {
    name: 'journal.verseEntries',
    query: 'sample=ten-years',
    async open(page) {
      await searchRecords(page, 'John 14:27', 'Verses');
      await pressButton(page, /^John 14:27 · /);
      await pressButton(page, /^All \d+ entries$/);
    },
  },
  {
    name: 'journal.month',
    query: ONE_YEAR,
    open: openPreviousMonth,
  },
  {
    name: 'journal.monthBeforeEntries',
    query: EMPTY,
    open: openPreviousMonth,
  },
  {
    name: 'journal.yearJump',
    query: ONE_YEAR,
    async open(page) {
      await openMonth(page);
      await pressButton(page, 'Jump to a year');
    },
  },
  {
    name: 'journal.milestone',
    query: EMPTY,
    needsOwnPage: true,
    open: writeOnThreeDays,
  },
  {
    name: 'journal.onThisDay',
    query: ONE_YEAR,
    async open(page) {
      await openTab(page, 'Journal');
      await pressButton(page, /^On this day/);
      await page.getByTestId('recordRow').first().waitFor();
    },
  },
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
  {name: 'search.start', query: EMPTY, open: page => searchRecords(page, '')},
  {
    name: 'search.results',
    query: ONE_YEAR,
    async open(page) {
      await searchRecords(page, 'peace');
      await page.getByTestId('recordRow').first().waitFor();
    },
  },
  {
    name: 'search.noResults',
    query: EMPTY,
    async open(page) {
      await searchRecords(page, 'shepherd');
      await page.getByText('Nothing found.').waitFor();
    },
  },
];
