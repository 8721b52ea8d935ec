const {pressButton} = require('../fixtures');
const {
  fillField,
  openFromPrayerTab,
  openPrayerSegment,
} = require('../prayerSteps');

const EMPTY = 'sample=empty';
const ONE_YEAR = 'sample=one-year';
// One person whose request has a conflict. It launches faster than ONE_YEAR.
const ONE_REQUEST = 'sample=empty&cloud=conflicts';
const CONFLICTING_REQUEST = /^Peace before Friday’s surgery/;
const REQUEST = 'Peace before Tuesday’s surgery';
const LONG_NAME =
  'The Featherstonehaugh family and their neighbors in Valencia';
const SIXTEEN_NAMES =
  'Ana Ben Cara Dev Eli Faye Gus Hana Ivan Joy Kofi Lena Max Noor Omar Pia';
const LONG_REQUEST = 'Strength for each day of the long move abroad. '.repeat(
  10,
);

function createTabState(name, query, ...buttonNames) {
  return {name, query, open: page => openFromPrayerTab(page, ...buttonNames)};
}

function createSegmentState(name, query, segmentName) {
  return {name, query, open: page => openPrayerSegment(page, segmentName)};
}

function createProgressState(name, query, headingName) {
  async function open(page) {
    await pressButton(page, /streak/i);
    await page
      .getByRole('heading', {name: headingName, exact: true})
      .evaluate(heading => heading.scrollIntoView({block: 'center'}));
  }
  return {name, query, open};
}

async function addPerson(page, name, requestText) {
  await openFromPrayerTab(page, 'Add a person');
  await fillField(page, 'Name', name);
  await fillField(page, 'First request (optional)', requestText);
  await pressButton(page, 'Save');
}

function addLongRequest(page) {
  return addPerson(page, LONG_NAME, LONG_REQUEST);
}

async function openLongPrayNow(page) {
  await addLongRequest(page);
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
  createTabState('prayer.loading', `${EMPTY}&records=loading`),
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
    name: 'prayer.personEditorInvalid',
    query: EMPTY,
    async open(page) {
      await openFromPrayerTab(page, 'Add a person');
      await page.getByRole('radio', {name: 'Some days'}).click();
      await page.getByRole('checkbox', {name: 'Tuesday'}).click();
      await pressButton(page, 'Save');
    },
  },
  createTabState('prayer.request', ONE_YEAR, REQUEST),
  createTabState('prayer.requestEditor', ONE_YEAR, REQUEST, 'Edit'),
  createTabState(
    'prayer.requestEditorNew',
    ONE_YEAR,
    'Add to Prayer',
    'Add a request',
  ),
  createTabState(
    'prayer.markAnswered',
    ONE_REQUEST,
    CONFLICTING_REQUEST,
    'Mark Answered',
  ),
  {
    name: 'prayer.discardAnswer',
    query: ONE_REQUEST,
    async open(page) {
      await openFromPrayerTab(page, CONFLICTING_REQUEST, 'Mark Answered');
      await fillField(page, 'How was it answered?', 'It went well');
      await page
        .getByTestId('markAnsweredPage')
        .getByRole('button', {name: 'Close'})
        .click();
    },
  },
  createTabState(
    'prayer.blessingEditor',
    EMPTY,
    'Add to Prayer',
    'Add a blessing',
  ),
  {
    name: 'prayer.answeredPrayer',
    query: ONE_YEAR,
    async open(page) {
      await openPrayerSegment(page, 'Answered');
      await pressButton(page, /Clear results from the scan/);
    },
  },
  {
    name: 'prayer.carousel',
    query: ONE_YEAR,
    open: page =>
      page.getByTestId('todayPage.prayerCarousel').scrollIntoViewIfNeeded(),
  },
  createTabState('prayNow.person', ONE_YEAR, 'Pray now'),
  {name: 'prayNow.longContent', query: EMPTY, open: openLongPrayNow},
  createTabState('prayNow.summary', ONE_REQUEST, 'Pray now', /^Skip/),
  createProgressState('progress.streaks', ONE_YEAR, 'Progress'),
  createProgressState('progress.charts', ONE_YEAR, 'Prayers answered'),
  createProgressState('progress.firstDay', EMPTY, 'Verses memorized'),
];
