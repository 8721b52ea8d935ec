const {pressButton} = require('../fixtures');

const EMPTY = 'sample=empty';
const ONE_YEAR = 'sample=one-year';

function createProgressState(name, query, headingName) {
  async function open(page) {
    await pressButton(page, /streak/i);
    await page
      .getByRole('heading', {name: headingName, exact: true})
      .evaluate(heading => heading.scrollIntoView({block: 'start'}));
  }
  return {name, query, open};
}

module.exports = [
  createProgressState('progress.streaks', ONE_YEAR, 'Progress'),
  createProgressState('progress.charts', ONE_YEAR, 'Verses memorized'),
  createProgressState('progress.firstDay', EMPTY, 'Verses memorized'),
  createProgressState(
    'progress.loading',
    `${ONE_YEAR}&loadingTypes=prayerAnswer`,
    'Journal milestones',
  ),
  createProgressState('progress.calendar', ONE_YEAR, 'Your days'),
  {
    name: 'progress.allBooks',
    query: ONE_YEAR,
    async open(page) {
      await pressButton(page, /streak/i);
      await pressButton(page, 'Show all books');
    },
  },
  createProgressState(
    'progress.tenYears',
    'sample=ten-years',
    'Verses memorized',
  ),
];
