const {searchRecords} = require('../journalSteps');

const EMPTY = 'sample=empty';
const ONE_YEAR = 'sample=one-year';

module.exports = [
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
      await page.getByText('Nothing found').waitFor();
    },
  },
  {
    name: 'search.loading',
    query: `${EMPTY}&records=loading`,
    open: page => searchRecords(page, 'peace'),
  },
  {
    name: 'search.prayerResults',
    query: ONE_YEAR,
    async open(page) {
      await searchRecords(page, 'Daniel', 'Prayer');
      await page.getByTestId('recordRow').first().waitFor();
    },
  },
];
