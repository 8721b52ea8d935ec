const fs = require('node:fs');
const path = require('node:path');
const playwright = require('@playwright/test');

const {openApp, runMonitoredTest, test, waitForLaunch} = require('./fixtures');

const STATES_DIRECTORY = path.join(__dirname, 'screenStates');
const STABLE_FRAME_COUNT = 5;

// Loading the bundle takes longer than most states do, so they share a page.
const sharedPageTest = playwright.test.extend({
  workerPage: [
    ({browser}, runWorker, {project}) =>
      browser.newPage(project.use).then(runWorker),
    {scope: 'worker'},
  ],
  page: ({workerPage, baseURL}, runTest) =>
    runMonitoredTest(workerPage, baseURL, runTest),
});

/**
 * A state is `{name, query, open(page)}`; `open` ends once the state is showing.
 * One that reloads or alters the page sets `needsOwnPage`.
 */
function loadScreenStates() {
  return fs
    .readdirSync(STATES_DIRECTORY)
    .flatMap(fileName => require(path.join(STATES_DIRECTORY, fileName)));
}

/** Resolves when fonts have loaded and the DOM has stopped changing. */
function waitUntilStable(page) {
  return page.evaluate(async requiredFrameCount => {
    let frameCount = 0;
    const observer = new MutationObserver(() => {
      frameCount = 0;
    });
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    while (frameCount++ < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
    await document.fonts.ready;
  }, STABLE_FRAME_COUNT);
}

async function launchApp(page, query, fontScale) {
  const fontScaleSuffix = `&fontScale=${fontScale}`;
  if (!page.url().endsWith(fontScaleSuffix)) {
    return openApp(page, query + fontScaleSuffix);
  }
  await page.evaluate(search => {
    window.history.replaceState(null, '', `?${search}`);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, query + fontScaleSuffix);
  return waitForLaunch(page);
}

async function emulateDevice(
  page,
  {viewport, insets, reducedMotion = 'no-preference'},
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme: 'light', reducedMotion});
}

/** Defines a test that opens `state` on `device`, then calls `inspectPage(page)`. */
function defineStateTest(
  {name, query = '', open, needsOwnPage},
  device,
  inspectPage,
) {
  const defineTest = needsOwnPage ? test : sharedPageTest;
  defineTest(`${name} @${device.name}`, async ({page}) => {
    await emulateDevice(page, device);
    await launchApp(
      page,
      needsOwnPage ? query : `${query}&storage=memory`,
      device.fontScale,
    );
    await open?.(page);
    await waitUntilStable(page);
    await inspectPage(page);
  });
}

module.exports = {defineStateTest, loadScreenStates, waitUntilStable};
