const {defineConfig} = require('@playwright/test');

const {findChromium} = require('./findChromium');

// Set PREVIEW_PORT to use a preview that is already running.
const port = process.env.PREVIEW_PORT ?? '8091';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 2 : 0,
  workers: '100%',
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'dot',
  outputDir: '../test-results',
  use: {
    baseURL,
    actionTimeout: 30_000,
    launchOptions: {executablePath: findChromium()},
    timezoneId: 'America/New_York',
    viewport: {width: 390, height: 844},
  },
  projects: [
    {name: 'flows', testMatch: '*.e2e.js'},
    {name: 'accessibility', testMatch: 'auditScreens.js'},
    {
      name: 'screenshots',
      testMatch: 'captureScreens.js',
      use: {deviceScaleFactor: 2},
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    // Requesting the bundle builds it before the first test starts.
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true`,
    reuseExistingServer: 'PREVIEW_PORT' in process.env,
    timeout: 400_000,
  },
});
