const {openTab, pressButton} = require('../fixtures');
const {searchRecords} = require('../journalSteps');
const {
  createSegmentState,
  createTabState,
  fillField,
  openFromPrayerTab,
} = require('../prayerSteps');

const EMPTY = 'sample=empty';
const LOADING = 'sample=empty&records=loading';
const ONE_YEAR = 'sample=one-year';
// One person, with a conflict on each record. It launches faster than ONE_YEAR.
const ONE_REQUEST = 'sample=empty&cloud=conflicts';
const REQUEST = 'Peace before Tuesday’s surgery';
const LONG_NAME =
  'The Featherstonehaugh family and their neighbors in Valencia';
const SIXTEEN_NAMES =
  'Ana Ben Cara Dev Eli Faye Gus Hana Ivan Joy Kofi Lena Max Noor Omar Pia';
const LONG_REQUEST = 'Strength for each day of the long move abroad. '.repeat(
  10,
);

async function addPerson(page, name, requestText, schedule = 'Every day') {
  await openFromPrayerTab(page, 'Add a person');
  await fillField(page, 'Name', name);
  await fillField(page, 'First request (optional)', requestText);
  await page.getByRole('radio', {name: schedule}).click();
  await pressButton(page, 'Save');
}

function addLongRequest(page) {
  return addPerson(page, LONG_NAME, LONG_REQUEST);
}

async function openLongPrayNow(page) {
  await addLongRequest(page);
  await pressButton(page, 'Pray now');
}

async function openPrayNowWithVerse(page) {
  await openFromPrayerTab(page, 'Add to Prayer', 'Add a request');
  await fillField(page, 'Who is it for?', 'Mom');
  await fillField(page, 'Request', REQUEST);
  await fillField(page, 'Notes (optional)', 'Check-in is at 6:30.');
  await pressButton(page, 'Add a verse');
  await fillField(page, 'Reference', 'Psalm 46:1');
  await pressButton(page, 'Insert');
  await pressButton(page, 'Save');
  await pressButton(page, 'Pray now');
}

/** Confetti keeps the page changing until the celebration closes, so motion is off. */
async function openCelebration(page) {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await addPerson(page, 'Mom', REQUEST);
  await pressButton(page, 'Pray for all, Mom');
  await page.getByTestId('celebration').waitFor();
}

async function openWeeklyOffer(page) {
  await openFromPrayerTab(page, 'Import a list', 'Paste names');
  await fillField(page, 'Names', SIXTEEN_NAMES.replaceAll(' ', '\n'));
  await pressButton(page, 'Preview');
  await pressButton(page, 'Import');
  await pressButton(page, 'Done');
  await page.getByRole('button', {name: 'Spread out'}).waitFor();
}

module.exports = [
  {...createTabState('prayer.people', ONE_YEAR), hasTabletCapture: true},
  createTabState('prayer.peopleEmpty', EMPTY),
  createTabState('prayer.loading', LOADING),
  {name: 'prayer.longContent', query: EMPTY, open: addLongRequest},
  {name: 'prayer.celebration', query: EMPTY, open: openCelebration},
  {
    name: 'prayer.conflict',
    query: ONE_REQUEST,
    async open(page) {
      await openFromPrayerTab(page);
      await page.getByTestId('prayerPage.requestRow').waitFor();
    },
  },
  {name: 'prayer.weeklyOffer', query: EMPTY, open: openWeeklyOffer},
  {
    name: 'prayer.otherDays',
    query: EMPTY,
    async open(page) {
      await openWeeklyOffer(page);
      await pressButton(page, 'Spread out');
    },
  },
  createSegmentState('prayer.answered', ONE_YEAR, 'Answered'),
  createSegmentState('prayer.answeredEmpty', EMPTY, 'Answered'),
  createSegmentState('prayer.blessings', ONE_YEAR, 'Blessings'),
  createSegmentState('prayer.blessingsEmpty', EMPTY, 'Blessings'),
  createSegmentState('prayer.answeredLoading', LOADING, 'Answered'),
  createSegmentState('prayer.answeredConflict', ONE_REQUEST, 'Answered'),
  createSegmentState('prayer.blessingConflict', ONE_REQUEST, 'Blessings'),
  createSegmentState(
    'prayer.answeredPrayer',
    ONE_YEAR,
    'Answered',
    /Clear results from the scan/,
  ),
  createSegmentState(
    'prayer.longAnswer',
    ONE_REQUEST,
    'Answered',
    /A clear scan/,
  ),
  createSegmentState(
    'prayer.reopenPrompt',
    ONE_REQUEST,
    'Answered',
    /A clear scan/,
    'Reopen request',
  ),
  createSegmentState(
    'prayer.deleteAnswer',
    ONE_REQUEST,
    'Answered',
    /A clear scan/,
    'Delete answered prayer',
  ),
  {
    name: 'prayer.answeredPrayerLoading',
    query: `${ONE_YEAR}&loadingTypes=prayerActivity`,
    async open(page) {
      await searchRecords(page, 'Clear results from the scan');
      await pressButton(page, /\. Answered /);
      await page.getByTestId('answeredPrayerPage').waitFor();
    },
  },
  {
    name: 'prayer.noRequests',
    query: EMPTY,
    open: page => addPerson(page, 'Mom', ''),
  },
  {
    name: 'prayer.paused',
    query: EMPTY,
    open: page => addPerson(page, 'Mom', REQUEST, 'Paused'),
  },
  {
    name: 'prayer.nobodyScheduled',
    query: EMPTY,
    async open(page) {
      await addPerson(page, 'Mom', REQUEST, 'Paused');
      await openTab(page, 'Today');
      await page.getByRole('alert').waitFor({state: 'detached'});
      await page
        .getByTestId('todayPage')
        .getByText('Nobody on today’s list')
        .scrollIntoViewIfNeeded();
    },
  },
  createTabState('prayer.request', ONE_YEAR, REQUEST),
  createTabState(
    'prayer.personMenu',
    ONE_REQUEST,
    /^Aunt Miriam,/,
    'More options',
  ),
  createTabState('prayer.addMenu', EMPTY, 'Add to Prayer'),
  createTabState('prayer.person', ONE_YEAR, /^Mom,/),
  createTabState(
    'prayer.deletePerson',
    ONE_REQUEST,
    /^Aunt Miriam,/,
    'More options',
    'Delete person',
  ),
  createTabState(
    'prayer.reorder',
    ONE_YEAR,
    /^Mom,/,
    'More options',
    'Reorder people',
  ),
  {
    name: 'prayer.carousel',
    query: ONE_YEAR,
    hasTabletCapture: true,
    open: page =>
      page.getByTestId('todayPage.prayerCarousel').scrollIntoViewIfNeeded(),
  },
  createTabState('prayNow.person', ONE_YEAR, 'Pray now'),
  {name: 'prayNow.longContent', query: EMPTY, open: openLongPrayNow},
  createTabState('prayNow.summary', ONE_REQUEST, 'Pray now', /^Skip/),
  {name: 'prayNow.verse', query: EMPTY, open: openPrayNowWithVerse},
];
