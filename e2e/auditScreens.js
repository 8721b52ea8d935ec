const {LARGE_TEXT_PHONE, PHONE} = require('./devices');
const {findAccessibilityFaults} = require('./findAccessibilityFaults');
const {expect} = require('./fixtures');
const {defineStateTest, loadScreenStates} = require('./screenStateTests');
const {watchAnimations} = require('./watchAnimations');

function addAnimationWatch(state) {
  async function open(page) {
    await page.evaluate(watchAnimations);
    if (state.needsOwnPage) {
      await page.addInitScript(watchAnimations);
    }
    await state.open?.(page);
  }
  return {...state, open};
}

for (const device of [PHONE, LARGE_TEXT_PHONE]) {
  for (const state of loadScreenStates().map(addAnimationWatch)) {
    defineStateTest(state, {...device, reducedMotion: 'reduce'}, async page => {
      expect({
        faults: await page.evaluate(findAccessibilityFaults),
        animatedElements: await page.evaluate(() => window.animatedElements),
      }).toEqual({faults: [], animatedElements: []});
    });
  }
}
