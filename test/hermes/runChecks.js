/* global print */
// The entry point on the Hermes VM. A check is `{name, run, expected}`.
const loadModule = require.context('./checks');

async function runCheck({name, run, expected}) {
  try {
    return {name, expected, actual: await run()};
  } catch (error) {
    return {name, expected, actual: error.stack};
  }
}

const checks = loadModule.keys().flatMap(key => loadModule(key).default);
Promise.all(checks.map(runCheck)).then(results =>
  print(JSON.stringify(results)),
);
