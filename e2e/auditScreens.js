const {LARGE_TEXT_PHONE, PHONE} = require('./devices');
const {findAccessibilityFaults} = require('./findAccessibilityFaults');
const {expect} = require('./fixtures');
const {defineStateTest, loadScreenStates} = require('./screenStateTests');

for (const device of [PHONE, LARGE_TEXT_PHONE]) {
  for (const state of loadScreenStates()) {
    defineStateTest(state, {...device, reducedMotion: 'reduce'}, async page => {
      expect(await page.evaluate(findAccessibilityFaults)).toEqual([]);
    });
  }
}
