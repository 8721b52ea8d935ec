const sharp = require('sharp');

const {expect, openApp, pressButton, test} = require('./fixtures');
const {openRequestCard} = require('./scriptureSteps');

async function measureTextOverflow(page) {
  const textBox = await page
    .getByTestId('shareCardPage.cardText')
    .boundingBox();
  const areaBox = await page
    .getByTestId('shareCardPage.textArea')
    .boundingBox();
  return textBox.height - areaBox.height;
}

test.use({deviceScaleFactor: 2.625});

test('a shared card is a 1080 by 1350 PNG at a fractional pixel ratio', async ({
  page,
}) => {
  await openApp(page, 'sample=empty');
  await pressButton(page, 'Share');

  const downloadPromise = page.waitForEvent('download');
  await pressButton(page.getByTestId('shareCardPage'), 'Share');

  const imagePath = await (await downloadPromise).path();
  expect(await sharp(imagePath).metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1350,
  });
});

test('the longest answered prayer fits its card, in capitals too', async ({
  page,
}) => {
  const wideText = 'WOW, AMEN '.repeat(100);
  await openApp(page, 'sample=empty');

  await openRequestCard(page, {
    name: 'Mom',
    text: wideText.slice(0, 500),
    answerText: wideText,
  });

  await expect.poll(() => measureTextOverflow(page)).toBeLessThanOrEqual(0);
});
