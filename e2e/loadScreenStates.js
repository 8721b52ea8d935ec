const fs = require('node:fs');
const path = require('node:path');

const {openApp} = require('./fixtures');

const STATES_DIRECTORY = path.join(__dirname, 'screenStates');
const STABLE_FRAME_COUNT = 6;

/** A state is `{name, query, open(page)}`; `open` ends once the state is showing. */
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

async function openScreenState(page, {query = '', open}, fontScale) {
  await openApp(page, `${query}&fontScale=${fontScale}`);
  await open?.(page);
  await waitUntilStable(page);
}

module.exports = {loadScreenStates, openScreenState, waitUntilStable};
