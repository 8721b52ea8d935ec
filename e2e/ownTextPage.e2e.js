const {expect, openApp, pressButton, test} = require('./fixtures');
const {openLookup} = require('./scriptureSteps');

function getField(page, name) {
  return page.getByTestId('ownTextPage').getByRole('textbox', {name});
}

test.beforeEach(async ({page}) => {
  await openApp(page, 'sample=empty');
  await openLookup(page, 'John 11:35');
  await pressButton(page, 'Own wording');
});

test('moves from the reference to the translation on Return', async ({
  page,
}) => {
  await getField(page, 'Reference').press('Enter');

  await expect(getField(page, 'Translation')).toBeFocused();
});

test('moves from the translation to the text on Return', async ({page}) => {
  await getField(page, 'Translation').press('Enter');

  await expect(getField(page, 'Verse text')).toBeFocused();
});
