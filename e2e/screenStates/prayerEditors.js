const {pressButton} = require('../fixtures');
const {
  createSegmentState,
  createTabState,
  fillField,
  openFromPrayerTab,
} = require('../prayerSteps');

const EMPTY = 'sample=empty';
const ONE_YEAR = 'sample=one-year';
const ONE_REQUEST = 'sample=empty&cloud=conflicts';
const CONFLICTING_REQUEST = /^Peace before Friday’s surgery/;
const REQUEST = 'Peace before Tuesday’s surgery';

module.exports = [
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
  createTabState(
    'prayer.personEditor',
    ONE_REQUEST,
    /^Aunt Miriam,/,
    /^When to pray/,
  ),
  createTabState(
    'prayer.requestEditorLoading',
    `${EMPTY}&records=loading`,
    'Add to Prayer',
    'Add a request',
  ),
  createTabState(
    'prayer.requestEditorInvalid',
    EMPTY,
    'Add to Prayer',
    'Add a request',
    'Save',
  ),
  createTabState(
    'prayer.deleteRequest',
    ONE_REQUEST,
    CONFLICTING_REQUEST,
    'Delete',
  ),
  createTabState(
    'prayer.answerDate',
    ONE_REQUEST,
    CONFLICTING_REQUEST,
    'Mark Answered',
    /^Answered on/,
  ),
  {
    name: 'prayer.answerTooLong',
    query: ONE_REQUEST,
    async open(page) {
      await openFromPrayerTab(page, CONFLICTING_REQUEST, 'Mark Answered');
      await fillField(
        page,
        'How was it answered?',
        'It went well. '.repeat(75),
      );
      await pressButton(page, 'Save');
    },
  },
  createSegmentState(
    'prayer.blessingEditorFilled',
    ONE_REQUEST,
    'Blessings',
    /A long walk/,
  ),
  createSegmentState(
    'prayer.deleteBlessing',
    ONE_REQUEST,
    'Blessings',
    /A long walk/,
    'Delete blessing',
  ),
];
