const {chooseFile, createTextFile} = require('../fileSteps');
const {openTab, pressButton} = require('../fixtures');
const {getEntryInput, startTodayEntry} = require('../journalSteps');
const {openFromVerses} = require('../verseSteps');

const EMPTY = 'sample=empty';
const ONE_YEAR = 'sample=one-year';
const ENTRY_YEARS = [2023, 2024, 2025, 2026];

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

async function openOnThisDay(page) {
  await openTab(page, 'Journal');
  await pressButton(page, /^On this day/);
  await page.getByTestId('recordRow').first().waitFor();
}

/** Imports an entry that quotes today's verse, for January 8 of each year. */
async function importVerseEntries(page, years) {
  const entries = years.map(year => ({
    creationDate: `${year}-01-08T12:00:00Z`,
    text: 'A lamp only shows the next few feet.\n\n> Psalm 119:105 (WEB)',
  }));
  await openTab(page, 'Settings');
  await pressButton(page, 'Import');
  await chooseFile(
    page,
    createTextFile('Journal.json', JSON.stringify({entries})),
  );
  await pressButton(page, 'Import');
  await pressButton(page, 'Done');
}

async function openVerseEntries(page) {
  await pressButton(page, 'Pin');
  await importVerseEntries(page, ENTRY_YEARS);
  await openFromVerses(page, /^Psalm 119:105/, 'All 4 entries');
}

async function deleteListedEntries(page, entryCount) {
  for (let index = 0; index < entryCount; index += 1) {
    await pressButton(page, /^Journal entry/);
    await pressButton(page, 'Delete entry');
    await pressButton(page, 'Delete');
    await page.getByTestId('journalEditorPage').waitFor({state: 'detached'});
  }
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
    query: `${ONE_YEAR}&loadingTypes=journalEntry`,
    open: page => openTab(page, 'Journal'),
  },
  {
    name: 'journal.conflict',
    query: `${EMPTY}&cloud=conflicts`,
    open: openJournal,
  },
  {name: 'journal.verseEntries', query: EMPTY, open: openVerseEntries},
  {
    name: 'journal.verseEntriesEmpty',
    query: EMPTY,
    async open(page) {
      await openVerseEntries(page);
      await deleteListedEntries(page, ENTRY_YEARS.length);
    },
  },
  {
    name: 'journal.onThisDayEmpty',
    query: EMPTY,
    async open(page) {
      await importVerseEntries(page, [2026]);
      await openOnThisDay(page);
      await deleteListedEntries(page, 1);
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
    open: openOnThisDay,
  },
];
