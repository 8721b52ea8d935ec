const path = require('node:path');

const {LARGE_TEXT_PHONE, PHONE, SMALL_PHONE, TABLET} = require('./devices');
const {
  defineStateTest,
  loadScreenStates,
  waitUntilStable,
} = require('./screenStateTests');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');

async function captureColorSchemes(page, basePath) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    await waitUntilStable(page);
    await page.screenshot({path: `${basePath}.${colorScheme}.png`});
  }
}

for (const device of [PHONE, SMALL_PHONE, TABLET, LARGE_TEXT_PHONE]) {
  const states = loadScreenStates().filter(
    state => device !== TABLET || state.hasTabletCapture,
  );
  for (const state of states) {
    defineStateTest(state, device, page =>
      captureColorSchemes(
        page,
        path.join(OUTPUT_DIRECTORY, device.name, state.name),
      ),
    );
  }
}
