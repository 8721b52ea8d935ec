const {openTab, pressButton} = require('../fixtures');

const query = 'sample=one-year';

async function openWidgets(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Widgets');
}

async function openLoadedWidgets(page) {
  await openWidgets(page);
  await page.getByTestId('widgetsPage.versePreview').waitFor();
}

async function openVersePicker(page) {
  await openWidgets(page);
  await pressButton(page, /^Showing/);
}

module.exports = [
  {name: 'widgets.default', query, open: openLoadedWidgets},
  {
    name: 'widgets.loading',
    query: 'sample=empty&bible=slow',
    open: openWidgets,
  },
  {
    name: 'widgets.unavailable',
    query: 'sample=empty&bible=offline',
    open: openLoadedWidgets,
  },
  {
    name: 'widgets.pinnedAndRevealed',
    query,
    async open(page) {
      await openVersePicker(page);
      await page.getByRole('radio', {name: /·/}).first().click();
      await pressButton(page, /Tap for first letters/);
      await pressButton(page, /Tap for the verse/);
    },
  },
  {
    name: 'widgets.practiceOff',
    query: 'sample=empty',
    async open(page) {
      await openWidgets(page);
      await page.getByRole('switch', {name: 'Memory practice'}).click();
      await page.getByText('This widget is off').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'widgets.instructions',
    query: 'sample=empty',
    async open(page) {
      await openLoadedWidgets(page);
      await page.getByText('Widgets never show').scrollIntoViewIfNeeded();
    },
  },
  {name: 'widgets.picker', query, open: openVersePicker},
  {
    name: 'widgets.pickerLoading',
    query: 'sample=one-year&records=loading',
    open: openVersePicker,
  },
  {name: 'widgets.pickerEmpty', query: 'sample=empty', open: openVersePicker},
  {
    name: 'widgets.pickerNoMatches',
    query,
    async open(page) {
      await openVersePicker(page);
      await page.getByLabel('Search saved verses').fill('zebra');
    },
  },
];
