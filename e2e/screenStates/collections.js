const {pressButton} = require('../fixtures');
const {triggerSync} = require('../syncSteps');
const {openFromVerses, swipeRowLeft} = require('../verseSteps');

const EMPTY = 'sample=empty';
const FILLED = 'sample=one-year';
const COLLECTION_ROW = 'When I’m anxious';

function createState(name, query, ...buttonNames) {
  return {
    name: `collections.${name}`,
    query,
    open: page => openFromVerses(page, ...buttonNames),
  };
}

function createCollectionState(name, ...buttonNames) {
  return createState(
    name,
    FILLED,
    'Collections',
    COLLECTION_ROW,
    ...buttonNames,
  );
}

async function openEmptyCollection(page) {
  await openFromVerses(page, 'Try a starter set', 'New collection');
  await page
    .getByLabel('Name')
    .fill('Verses for the long drive to work on winter mornings');
  await pressButton(page, 'Save');
  await page.getByText('No verses here yet').waitFor();
}

async function openDeletedCollection(page) {
  await openFromVerses(page, 'Try a starter set', /^Advent/);
  await triggerSync(page);
  await page.getByText('This collection has been deleted').waitFor();
}

async function openUnreadableList(page) {
  // React logs the error that a boundary catches, and console output fails a state.
  await page.evaluate(() => {
    const logError = console.error;
    console.error = (...values) => {
      if (!values.join().includes('Cannot read failingTypes')) {
        logError(...values);
      }
    };
  });
  await openFromVerses(page, 'Collections');
  await page.getByRole('button', {name: 'Try Again'}).waitFor();
}

module.exports = [
  createState('list', FILLED, 'Collections'),
  createState('loading', `${FILLED}&loadingTypes=collection`, 'Collections'),
  {
    name: 'collections.error',
    query: `${FILLED}&failingTypes=collection&storage=memory`,
    needsOwnPage: true,
    open: openUnreadableList,
  },
  createState('editor', EMPTY, 'Try a starter set', 'New collection'),
  createState(
    'editorError',
    EMPTY,
    'Try a starter set',
    'New collection',
    'Save',
  ),
  createCollectionState('filled'),
  createCollectionState('menu', 'Collection options'),
  createCollectionState('rename', 'Collection options', 'Rename'),
  createCollectionState(
    'deletePrompt',
    'Collection options',
    'Delete collection',
  ),
  {
    name: 'collections.removePrompt',
    query: FILLED,
    async open(page) {
      await openFromVerses(page, 'Collections', COLLECTION_ROW);
      const row = page
        .getByTestId('collectionPage')
        .getByRole('button', {name: /, Learning$/});
      await swipeRowLeft(page, row);
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {name: 'collections.empty', query: EMPTY, open: openEmptyCollection},
  {
    name: 'collections.missing',
    query: `${EMPTY}&cloud=changing`,
    open: openDeletedCollection,
  },
  createCollectionState('verses', 'Choose verses'),
  {
    name: 'collections.versesEmpty',
    query: EMPTY,
    async open(page) {
      await openEmptyCollection(page);
      await pressButton(page, 'Choose verses');
    },
  },
  {
    name: 'collections.versesNoMatch',
    query: FILLED,
    async open(page) {
      await openFromVerses(
        page,
        'Collections',
        COLLECTION_ROW,
        'Choose verses',
      );
      await page.getByLabel('Search saved verses').fill('zebra');
    },
  },
  createState('starterSet', EMPTY, 'Try a starter set', 'The Romans Road'),
  createState(
    'starterSetLoading',
    `${EMPTY}&bible=slow`,
    'Try a starter set',
    'The Romans Road',
  ),
  createState(
    'starterSetOffline',
    `${EMPTY}&bible=offline`,
    'Try a starter set',
    'The Romans Road',
  ),
];
