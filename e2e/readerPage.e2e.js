const {expect, openApp, pressButton, test} = require('./fixtures');
const {getVerseRow} = require('./scriptureSteps');

test('the reader opens at the source verse, even at the largest text size', async ({
  page,
}) => {
  await openApp(page, 'sample=empty&fontScale=3.1');

  await pressButton(page, 'Read Chapter');

  await expect(getVerseRow(page, 105)).toBeInViewport({ratio: 1});
});
