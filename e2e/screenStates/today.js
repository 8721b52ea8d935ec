const {openTab, pressButton} = require('../fixtures');
const {openLookup} = require('../scriptureSteps');

function waitForVerse(page) {
  return page.getByTestId('todayPage.streakBadge').waitFor();
}

module.exports = [
  {name: 'today.firstDay', query: 'sample=empty', open: waitForVerse},
  {
    name: 'today.filled',
    query: 'sample=one-year',
    hasTabletCapture: true,
    open: page => page.getByText(/prayed today/).waitFor(),
  },
  {name: 'today.loading', query: 'sample=empty&bible=slow'},
  {
    name: 'today.prayerLoading',
    query: 'sample=one-year&loadingTypes=person',
    open: page => page.getByText('Write about').scrollIntoViewIfNeeded(),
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
      await waitForVerse(page);
      await pressButton(page, 'Pin');
      await page.getByText('Pinned verse').waitFor();
    },
  },
  {
    name: 'today.pinnedChapter',
    query: 'sample=empty',
    async open(page) {
      await openLookup(page, 'Psalm 91');
      await pressButton(page, 'Pin');
      await pressButton(page, 'Close');
      await openTab(page, 'Today');
      await page
        .getByRole('button', {name: 'Read all'})
        .scrollIntoViewIfNeeded();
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
