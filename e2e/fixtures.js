const playwright = require('@playwright/test');

const {expect} = playwright;

const START_TIME = new Date('2027-01-08T07:05:00-05:00');

// Libraries print these in a browser, whatever the app does.
const LIBRARY_WARNINGS = [
  'props.pointerEvents is deprecated',
  '`useNativeDriver` is not supported',
  'Reduced motion setting is enabled on this device',
];

function collectProblems(page, baseURL) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    const text = message.text();
    const isProblem =
      ['error', 'warning'].includes(message.type()) &&
      !LIBRARY_WARNINGS.some(warning => text.includes(warning));
    if (isProblem) {
      problems.push(text);
    }
  });
  page.on('request', request => {
    if (
      request.url().startsWith('http') &&
      !request.url().startsWith(baseURL)
    ) {
      problems.push(`Request beyond the dev server: ${request.url()}`);
    }
  });
  return problems;
}

/** Starts the clock at START_TIME, and fails on console output or an outside request. */
async function runMonitoredTest(page, baseURL, runTest) {
  const problems = collectProblems(page, baseURL);
  await page.clock.setSystemTime(START_TIME);
  await runTest(page);
  ['pageerror', 'console', 'request'].forEach(eventName =>
    page.removeAllListeners(eventName),
  );
  expect(problems).toEqual([]);
}

const test = playwright.test.extend({
  page: ({page, baseURL}, runTest) => runMonitoredTest(page, baseURL, runTest),
});

function waitForLaunch(page) {
  return page.waitForFunction(
    () => document.getElementById('loading').hidden,
    null,
    {timeout: 90_000},
  );
}

async function openApp(page, query = '') {
  await page.goto(`/?${query}`);
  await waitForLaunch(page);
}

function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).first().click();
}

function openTab(page, name) {
  return page.getByRole('tab', {name, exact: true}).click();
}

module.exports = {
  expect,
  openApp,
  openTab,
  pressButton,
  runMonitoredTest,
  test,
  waitForLaunch,
};
