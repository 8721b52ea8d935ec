const {pressButton} = require('../fixtures');
const {
  openFromVerses,
  searchBibleWords,
  searchTopic,
} = require('../verseSteps');

const query = 'sample=empty';

async function waitForSuggestions(page, expectedText) {
  await searchTopic(page, 'beekeeping');
  await page.getByText(expectedText).first().waitFor();
}

module.exports = [
  {
    name: 'topics.browse',
    query,
    open: page => openFromVerses(page, 'Browse topics'),
  },
  {
    name: 'topics.browseWithAI',
    query: `${query}&ai=available`,
    open: page => openFromVerses(page, 'Browse topics'),
  },
  {
    name: 'topics.group',
    query,
    open: page => openFromVerses(page, 'Browse topics', /^All \d+, Feelings/),
  },
  {
    name: 'topics.results',
    query,
    open: page => searchTopic(page, 'worried and can’t sleep'),
  },
  {
    name: 'topics.saved',
    query,
    async open(page) {
      await searchTopic(page, 'sleep');
      await pressButton(page, 'Save Psalm 4:8');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'topics.crisis',
    query,
    open: page => searchTopic(page, 'I can’t go on'),
  },
  {
    name: 'topics.noMatch',
    query,
    open: page => searchTopic(page, 'beekeeping'),
  },
  {
    name: 'topics.loading',
    query: `${query}&bible=slow`,
    open: page => searchTopic(page, 'hope'),
  },
  {
    name: 'topics.offline',
    query: `${query}&bible=offline`,
    open: page => searchTopic(page, 'hope'),
  },
  {
    name: 'topics.suggestions',
    query: `${query}&ai=available`,
    open: page => waitForSuggestions(page, 'Isaiah 41:10'),
  },
  {
    name: 'topics.suggestionsLoading',
    query: `${query}&ai=loading`,
    async open(page) {
      await searchTopic(page, 'beekeeping');
      await page.getByRole('progressbar', {name: 'Loading'}).first().waitFor();
    },
  },
  {
    name: 'topics.suggestionsFailed',
    query: `${query}&ai=failing`,
    open: page => waitForSuggestions(page, 'No suggestions this time'),
  },
  {name: 'topics.wordsEmpty', query, open: page => searchBibleWords(page, '')},
  {
    name: 'topics.words',
    query,
    open: page => searchBibleWords(page, 'still waters'),
  },
  {
    name: 'topics.wordsNoMatch',
    query,
    open: page => searchBibleWords(page, 'beekeeping'),
  },
];
