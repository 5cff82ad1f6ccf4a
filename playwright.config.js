const { defineConfig } = require('@playwright/test');

const { chromiumLaunchOptions } = require('./scripts/chromium');

const port = Number(process.env.E2E_PORT ?? 4173);

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    launchOptions: chromiumLaunchOptions,
  },
  webServer: { command: `sirv dist --single --quiet --host 127.0.0.1 --port ${port}`, port },
});
