const assert = require('node:assert/strict');
const {test} = require('node:test');

const {runOnHermes} = require('../../scripts/runOnHermes');

test('logic/ runs on the Hermes VM', async context => {
  const [results] = await runOnHermes(require.resolve('./runChecks'));
  for (const {name, actual, expected} of results) {
    await context.test(name, () => assert.deepEqual(actual, expected));
  }
});
