const {pressButton} = require('../fixtures');
const {pressButtons} = require('../learnSteps');
const {openLookup} = require('../scriptureSteps');
const {openFromVerses, searchTopic} = require('../verseSteps');

const EMPTY = 'sample=empty';
const FILLED = 'sample=one-year';
const UNKNOWN_VERSE_LINK =
  'lamplit://verse/00000000-0000-5000-8000-000000000000';
const MEMORIZED_ROW = /, memorized, /;
const LEARNING_ROW = /, Learning$/;

function createState(name, query, ...buttonNames) {
  return {
    name: `verses.${name}`,
    query,
    open: page => openFromVerses(page, ...buttonNames),
  };
}

/** Saves the first verse of an empty install, then presses `buttonNames`. */
async function saveFirstVerse(page, ...buttonNames) {
  await openLookup(page, 'Psalm 119:105');
  await pressButtons(page, ['Save to memory', 'Close', ...buttonNames]);
}

async function typeOwnText(page) {
  await openLookup(page, '1 Thessalonians 5:16-17');
  await pressButton(page, 'Own wording');
  await page.getByLabel('Translation', {exact: true}).fill('Family');
  await page.getByLabel('Verse text').fill('Be glad always. Keep on praying.');
}

// The Verses tab links to this page once it lists more than ten verses.
async function openEmptyDailyVerses(page) {
  await openFromVerses(page, 'Try a starter set');
  await pressButtons(page, ['First Steps', /^Add all/, 'Back']);
  await pressButtons(page, ['The “I Am” Sayings', /^Add all/, 'Back']);
  await pressButtons(page, ['Back', 'Previous daily verses']);
  await page.getByRole('alert').waitFor({state: 'detached'});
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
      await saveFirstVerse(page);
      await page.getByRole('radio', {name: 'Memorized'}).click();
    },
  },
  createState('dailyVerses', FILLED, 'Previous daily verses'),
  createState(
    'dailyVersesLoading',
    `${FILLED}&loadingTypes=dailyVerse`,
    'Previous daily verses',
  ),
  {name: 'verses.dailyVersesEmpty', query: EMPTY, open: openEmptyDailyVerses},
  createState('detailMemorized', FILLED, MEMORIZED_ROW),
  {
    name: 'verses.detailOptions',
    query: FILLED,
    async open(page) {
      await openFromVerses(page, MEMORIZED_ROW);
      await page.getByText('Pin to widget').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'verses.detailLoading',
    query: `${EMPTY}&loadingTypes=memoryVerse&records=loading&link=${UNKNOWN_VERSE_LINK}`,
    open: page => page.getByTestId('verseDetailPage').waitFor(),
  },
  {
    name: 'verses.detailLearning',
    query: EMPTY,
    open: page => saveFirstVerse(page, LEARNING_ROW),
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
    query: `${EMPTY}&link=${UNKNOWN_VERSE_LINK}`,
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
  {name: 'verses.ownTextNew', query: EMPTY, open: typeOwnText},
  {
    name: 'verses.ownTextDiscardPrompt',
    query: EMPTY,
    async open(page) {
      await typeOwnText(page);
      await page.getByTestId('ownTextPage').getByLabel('Close').click();
    },
  },
  {
    name: 'verses.detailOwnText',
    query: EMPTY,
    async open(page) {
      await typeOwnText(page);
      await pressButton(page, 'Save');
      await page.getByTestId('verseDetailPage').waitFor();
    },
  },
  createState('verseCollections', FILLED, MEMORIZED_ROW, /^Collections, /),
  createState(
    'verseCollectionsLoading',
    `${FILLED}&loadingTypes=collection`,
    MEMORIZED_ROW,
    'Collections',
  ),
  {
    name: 'verses.verseCollectionsEmpty',
    query: EMPTY,
    open: page => saveFirstVerse(page, LEARNING_ROW, 'Collections, None'),
  },
];
