const path = require('node:path');

const {test} = require('./fixtures');
const {
  loadScreenStates,
  openScreenState,
  waitUntilStable,
} = require('./loadScreenStates');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');

const PHONE = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 28},
  fontScale: 1,
};
const DEVICES = {
  phone: PHONE,
  small: {...PHONE, viewport: {width: 320, height: 568}, insets: {top: 20}},
  largeText: {...PHONE, fontScale: 3.1},
  tablet: {
    ...PHONE,
    viewport: {width: 834, height: 1194},
    insets: {top: 24, bottom: 20},
  },
};

async function captureState(page, state, deviceName) {
  const {viewport, insets, fontScale} = DEVICES[deviceName];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize(viewport);
  await openScreenState(page, state, fontScale);

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    await waitUntilStable(page);
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        deviceName,
        `${state.name}.${colorScheme}.png`,
      ),
    });
  }
}

for (const state of loadScreenStates()) {
  const deviceNames = Object.keys(DEVICES).filter(
    name => name !== 'tablet' || state.hasTabletCapture,
  );
  for (const deviceName of deviceNames) {
    test(`${state.name} @${deviceName}`, ({page}) =>
      captureState(page, state, deviceName));
  }
}
