const {expect, openTab, pressButton} = require('./fixtures');

async function openLookup(page, text = '') {
  await openTab(page, 'Verses');
  await pressButton(page, 'Add a verse');
  await page.getByRole('textbox', {name: 'Reference'}).fill(text);
}

async function openReader(page, reference) {
  await openLookup(page, reference);
  await pressButton(page, 'Read Chapter');
  await expect(page.getByTestId('readerPage.verseList')).toHaveCSS(
    'opacity',
    '1',
  );
}

function getVerseRow(page, verseNumber) {
  return page.getByRole('checkbox', {name: `Verse ${verseNumber}.`});
}

/** Adds a request, answers it if there is an `answerText`, and opens its card. */
async function openRequestCard(page, {name, text, answerText}) {
  const requestButtonName = new RegExp(text.slice(0, 20));
  await openTab(page, 'Prayer');
  await pressButton(page, 'Add a person');
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await page.getByRole('textbox', {name: 'First request'}).fill(text);
  await pressButton(page, 'Save');
  await pressButton(page, requestButtonName);
  if (answerText !== undefined) {
    await pressButton(page, 'Mark Answered');
    await page
      .getByRole('textbox', {name: 'How was it answered?'})
      .fill(answerText);
    await pressButton(page, 'Save');
    await page.getByRole('radio', {name: 'Answered'}).click();
    await pressButton(page, requestButtonName);
  }
  await pressButton(page, 'Share');
}

module.exports = {
  getVerseRow,
  openLookup,
  openReader,
  openRequestCard,
};
