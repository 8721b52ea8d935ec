const {
  chooseFile,
  createTextFile,
  exportBackup,
  getFixturePath,
} = require('../fileSteps');
const {openTab, pressButton} = require('../fixtures');

const query = 'sample=empty';

async function openImport(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Import');
}

async function openFile(page, file, expectedHeading) {
  await openImport(page);
  await chooseFile(page, file);
  await page.getByRole('heading', {name: expectedHeading}).waitFor();
}

function previewFixture(page, relativePath) {
  return openFile(page, getFixturePath(relativePath), 'Ready to import');
}

async function previewList(page, buttonName, text) {
  await openImport(page);
  await pressButton(page, buttonName);
  await page.getByRole('textbox').fill(text);
  await pressButton(page, 'Preview');
}

const OPEN_FUNCTIONS = {
  sources: openImport,
  async reading(page) {
    await openImport(page);
    const chooserPromise = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose a file');
    await chooserPromise;
  },
  backupPreview: page => previewFixture(page, 'version1/backup.zip'),
  versePreview: page => previewFixture(page, 'imports/bible-memory.csv'),
  dayOnePreview: page => previewFixture(page, 'imports/day-one.json'),
  prayerMatePreview: page => previewFixture(page, 'imports/prayermate.json'),
  async done(page) {
    await previewFixture(page, 'imports/bible-memory.csv');
    await pressButton(page, 'Import');
    await page.getByText('Import complete').waitFor();
  },
  async longContent(page) {
    const name = 'The Featherstonehaugh-Cholmondeley family in Ouagadougou';
    const request = 'Safe travel, visas for everyone and a school. '.repeat(20);
    await previewList(page, 'Paste names', `${name}: ${request}\n${request}`);
    await page.getByText('Ready to import').waitFor();
  },
  invalidRecord(page) {
    const data = {schemaVersion: 1, memoryVerses: [{reference: 'John 3:16'}]};
    return openFile(
      page,
      createTextFile('data.json', JSON.stringify(data)),
      /has an error/,
    );
  },
  async pasteVerses(page) {
    await openImport(page);
    await pressButton(page, 'Paste verses');
  },
  async discardPrompt(page) {
    await openImport(page);
    await pressButton(page, 'Paste verses');
    await page.getByRole('textbox').fill('John 3:16');
    await pressButton(page, 'Back');
    await page.getByRole('alertdialog').waitFor();
  },
  pasteNamesEmpty: page => previewList(page, 'Paste names', ''),
  async skippedRows(page) {
    await previewList(
      page,
      'Paste verses',
      'Verse,Notes\nPsalm 46:1 (NIV),From camp\nJohn 3:16-99,\nHezekiah 3:1,',
    );
    await page.getByText('Ready to import').waitFor();
  },
  async onlySkippedRows(page) {
    await previewList(page, 'Paste verses', 'John 3:16-99');
    await page.getByText('Nothing new to import').waitFor();
  },
  unchanged: page =>
    openFile(
      page,
      createTextFile('Journal.json', '{"entries": []}'),
      'Nothing new to import',
    ),
  async exportSaved(page) {
    await openTab(page, 'Settings');
    await exportBackup(page);
  },
};

module.exports = [
  ...Object.entries(OPEN_FUNCTIONS).map(([name, open]) => ({
    name: `import.${name}`,
    query,
    open,
  })),
  {
    name: 'import.applying',
    query: `${query}&records=saving`,
    async open(page) {
      await previewFixture(page, 'imports/bible-memory.csv');
      await pressButton(page, 'Import');
    },
  },
];
