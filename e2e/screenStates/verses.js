const {pressButton} = require('../fixtures');
const {openFromVerses, searchTopic} = require('../verseSteps');

const EMPTY = 'sample=empty';
const FILLED = 'sample=one-year';
const UNKNOWN_VERSE_ID = '00000000-0000-5000-8000-000000000000';
const MEMORIZED_ROW = /, memorized, /;
const COLLECTION_ROW = 'When I’m anxious';

function createState(name, query, ...buttonNames) {
  return {
    name: `verses.${name}`,
    query,
    open: page => openFromVerses(page, ...buttonNames),
  };
}

async function openPinnedVerse(page, ...buttonNames) {
  await pressButton(page, 'Pin');
  await openFromVerses(page, ...buttonNames);
}

async function openEmptyCollection(page) {
  await openFromVerses(page, 'Try a starter set', 'New collection');
  await page
    .getByLabel('Name')
    .fill('Verses for the long drive to work on winter mornings');
  await pressButton(page, 'Save');
  await page.getByText('No verses here yet').waitFor();
}

module.exports = [
  createState('loading', `${EMPTY}&records=loading`),
  createState('empty', EMPTY),
  {...createState('filled', FILLED), hasTabletCapture: true},
  createState('sortMenu', FILLED, /^Sort by/),
  {
    name: 'verses.emptyFilter',
    query: EMPTY,
    async open(page) {
      await openPinnedVerse(page);
      await page.getByRole('radio', {name: 'Memorized'}).click();
    },
  },
  createState('dailyVerses', FILLED, 'Previous daily verses'),
  createState(
    'dailyVersesLoading',
    `${FILLED}&loadingTypes=dailyVerse`,
    'Previous daily verses',
  ),
  createState('detailMemorized', FILLED, MEMORIZED_ROW),
  {
    name: 'verses.detailLearning',
    query: EMPTY,
    open: page => openPinnedVerse(page, /, Learning$/),
  },
  createState(
    'detailUnsaved',
    EMPTY,
    'Browse topics',
    'Anxiety',
    /^Philippians 4:6/,
  ),
  {
    name: 'verses.detailLong',
    query: EMPTY,
    async open(page) {
      await searchTopic(page, 'Psalm 119');
      await pressButton(page, /^Psalm 119:1–176/);
    },
  },
  {
    name: 'verses.detailMissing',
    query: `${EMPTY}&link=lamplit://verse/${UNKNOWN_VERSE_ID}`,
    open: page => page.getByText('This verse is no longer saved').waitFor(),
  },
  createState('deletePrompt', FILLED, MEMORIZED_ROW, 'Delete verse'),
  createState('unmarkPrompt', FILLED, MEMORIZED_ROW, 'Memorized'),
  createState('ownText', FILLED, MEMORIZED_ROW, 'Use my own wording'),
  createState(
    'ownTextErrors',
    FILLED,
    MEMORIZED_ROW,
    'Use my own wording',
    'Save',
  ),
  createState('verseCollections', FILLED, MEMORIZED_ROW, /^Collections, /),
  createState('collections', FILLED, 'Collections'),
  createState(
    'collectionsLoading',
    `${FILLED}&loadingTypes=collection`,
    'Collections',
  ),
  createState('collectionEditor', EMPTY, 'Try a starter set', 'New collection'),
  createState('collection', FILLED, 'Collections', COLLECTION_ROW),
  createState(
    'collectionMenu',
    FILLED,
    'Collections',
    COLLECTION_ROW,
    'Collection options',
  ),
  createState(
    'collectionVerses',
    FILLED,
    'Collections',
    COLLECTION_ROW,
    'Choose verses',
  ),
  {name: 'verses.collectionEmpty', query: EMPTY, open: openEmptyCollection},
  createState('starterSet', EMPTY, 'Try a starter set', 'The Romans Road'),
];
