const {openTab, pressButton} = require('../fixtures');
const {startTodayEntry} = require('../journalSteps');
const {
  getVerseRow,
  openLookup,
  openReader,
  openRequestCard,
} = require('../scriptureSteps');

const query = 'sample=empty';
const LONG_PRESS_MS = 800;

function createLookupState(name, text, extraQuery = '') {
  return {
    name: `lookup.${name}`,
    query: query + extraQuery,
    open: page => openLookup(page, text),
  };
}

function createRequestCardState(name, answerText) {
  return {
    name: `shareCard.${name}`,
    query,
    async open(page) {
      await openRequestCard(page, {
        name: 'Mom',
        text: 'Peace before Tuesday’s surgery',
        answerText,
      });
      await page.getByRole('alert').waitFor({state: 'detached'});
    },
  };
}

async function selectTranslation(page, name) {
  await pressButton(page, /^Translation/);
  await page.getByRole('radio', {name}).click();
}

/** The preview's KJV stays built in when its WEB is remote. */
async function openRemoteChapter(page) {
  await openLookup(page, 'John 3:16');
  await selectTranslation(page, 'King James Version');
  await pressButton(page, 'Read Chapter');
  await getVerseRow(page, 16).waitFor();
  await selectTranslation(page, 'World English Bible');
}

module.exports = [
  {
    name: 'reader.poetry',
    query,
    open: page => openReader(page, 'Psalm 119:105'),
  },
  {name: 'reader.prose', query, open: page => openReader(page, 'John 11:35')},
  {
    name: 'reader.shortChapter',
    query,
    open: page => openReader(page, 'Psalm 134'),
  },
  {
    name: 'reader.selection',
    query,
    hasTabletCapture: true,
    async open(page) {
      await openReader(page, 'Matthew 5:5');
      await getVerseRow(page, 5).click();
    },
  },
  {
    name: 'reader.pinned',
    query,
    async open(page) {
      await openReader(page, '1 Thessalonians 5:16');
      await getVerseRow(page, 16).click();
      await getVerseRow(page, 17).click();
      await pressButton(page, 'Pin');
      await page.getByRole('button', {name: 'Unpin'}).waitFor();
    },
  },
  {
    name: 'reader.loading',
    query: `${query}&bible=slow`,
    open: openRemoteChapter,
  },
  {
    name: 'reader.error',
    query: `${query}&bible=offline`,
    open: openRemoteChapter,
  },
  {
    name: 'reader.translationMenu',
    query,
    async open(page) {
      await pressButton(page, 'Read Chapter');
      await pressButton(page, /^Translation/);
    },
  },
  {
    name: 'reader.chapterPicker',
    query,
    async open(page) {
      await openReader(page, 'John 3');
      await pressButton(page, 'Go to chapter');
    },
  },
  {
    name: 'reader.bookPicker',
    query,
    async open(page) {
      await openReader(page, 'John 3');
      await pressButton(page, 'Go to chapter');
      await pressButton(page, 'All books');
      await page.getByText('1 Thessalonians').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reader.footer',
    query,
    async open(page) {
      await openReader(page, 'Acts 8:40');
      await page.getByText('Read more online').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reader.saved',
    query,
    async open(page) {
      await openReader(page, 'John 11:35');
      await getVerseRow(page, 35).click({delay: LONG_PRESS_MS});
      await page.getByText('John 11:35 saved').waitFor();
    },
  },
  createLookupState('books', ''),
  createLookupState('chapters', '1 Corinthians'),
  createLookupState('wholeChapter', 'Romans 8'),
  createLookupState('verse', 'jn 3 16'),
  createLookupState('longReference', '1 Thessalonians 5:16-18'),
  {
    name: 'lookup.saved',
    query,
    async open(page) {
      await openLookup(page, 'Song of Solomon 8:6-7');
      await pressButton(page, 'Save to memory');
      await page
        .getByTestId('lookupPage.preview')
        .getByLabel('Saved')
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'lookup.expanded',
    query,
    async open(page) {
      await openLookup(page, 'Romans 8');
      await pressButton(page, /More$/);
    },
  },
  {
    name: 'lookup.insert',
    query,
    async open(page) {
      await startTodayEntry(page);
      await pressButton(page, 'Insert verse');
      await page.getByRole('textbox', {name: 'Reference'}).fill('John 3:16');
    },
  },
  createLookupState('severalPassages', 'John 3:35-4:2'),
  createLookupState('omittedVerse', 'Acts 8:37'),
  createLookupState('invalid', 'John 3:16-99'),
  createLookupState('invalidChapter', 'John 30'),
  createLookupState('unknownBook', 'Anxiety'),
  createLookupState('ambiguousBook', 'Timothy 3:16'),
  createLookupState('loading', 'John 3:16', '&bible=slow'),
  createLookupState('error', 'John 3:16', '&bible=offline'),
  {
    name: 'shareCard.verse',
    query,
    hasTabletCapture: true,
    open: page => pressButton(page, 'Share'),
  },
  {
    name: 'shareCard.longPassage',
    query,
    async open(page) {
      await openLookup(page, 'Psalm 91');
      await pressButton(page, 'Pin');
      await pressButton(page, 'Close');
      await openTab(page, 'Today');
      await page.getByText('Pinned verse').waitFor();
      await pressButton(page, 'Share');
    },
  },
  createRequestCardState('request'),
  createRequestCardState(
    'answer',
    'She slept through the night, and the surgery went well.',
  ),
  {
    name: 'shareCard.denied',
    query: `${query}&permissions=denied`,
    async open(page) {
      await pressButton(page, 'Share');
      await pressButton(page, 'Save to photos');
      await page.getByRole('alertdialog').waitFor();
    },
  },
];
