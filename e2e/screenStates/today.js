const {openTab, pressButton} = require('../fixtures');
const {openLookup} = require('../scriptureSteps');
const {openFromVerses} = require('../verseSteps');

function waitForVerse(page) {
  return page.getByTestId('todayPage.streakBadge').waitFor();
}

function scrollToLastCard(page) {
  return page.getByText('Write about this verse').scrollIntoViewIfNeeded();
}

async function pinPassage(page, reference) {
  await openLookup(page, reference);
  await pressButton(page, 'Pin');
  await pressButton(page, 'Close');
  await openTab(page, 'Today');
}

module.exports = [
  {name: 'today.firstDay', query: 'sample=empty', open: waitForVerse},
  {name: 'today.invitations', query: 'sample=empty', open: scrollToLastCard},
  {
    name: 'today.filled',
    query: 'sample=one-year',
    hasTabletCapture: true,
    open: page => page.getByText(/prayed today/).waitFor(),
  },
  {
    name: 'today.cards',
    query: 'sample=one-year',
    open: page =>
      page.getByTestId('todayPage.prayerSection').scrollIntoViewIfNeeded(),
  },
  {name: 'today.loading', query: 'sample=empty&bible=slow'},
  {
    name: 'today.prayerLoading',
    query: 'sample=one-year&loadingTypes=person',
    async open(page) {
      await scrollToLastCard(page);
      await page
        .getByRole('progressbar', {name: 'Loading'})
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'today.journalLoading',
    query: 'sample=empty&loadingTypes=journalEntry',
    open: scrollToLastCard,
  },
  {
    name: 'today.error',
    query: 'sample=empty&bible=offline',
    open: waitForVerse,
  },
  {
    name: 'today.pinned',
    query: 'sample=empty',
    async open(page) {
      await pinPassage(page, '1 Thessalonians 5:16-17');
      await page.getByText('Pinned verse').waitFor();
    },
  },
  {
    name: 'today.pinnedChapter',
    query: 'sample=empty',
    async open(page) {
      await pinPassage(page, 'Psalm 91');
      await page
        .getByRole('button', {name: 'Read all'})
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'today.pinnedOffline',
    query: 'sample=one-year&bible=offline',
    async open(page) {
      await openFromVerses(page, /^Philippians 4:13/);
      await page
        .getByTestId('verseDetailPage')
        .getByRole('button', {name: 'Pin', exact: true})
        .click();
      await pressButton(page, 'Back');
      await openTab(page, 'Today');
      await page.getByRole('alert').waitFor({state: 'detached'});
      await page.getByTestId('passageError').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'today.memorizedWithReducedMotion',
    query: 'sample=empty',
    async open(page) {
      await page.emulateMedia({reducedMotion: 'reduce'});
      await waitForVerse(page);
      await pressButton(page, 'Mark Memorized');
      await page.getByTestId('celebration').waitFor();
    },
  },
];
