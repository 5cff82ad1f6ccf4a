const { defineConfig } = require('@playwright/test');

const { chromiumLaunchOptions } = require('./scripts/chromium');

const RELEASE_PORT = 4173;
const DEV_PORT = 4174;
const DEV_SPEC = 'devEntry.spec.js';

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    launchOptions: chromiumLaunchOptions,
  },
  webServer: [
    {
      command: `sirv dist --single --quiet --host 127.0.0.1 --port ${RELEASE_PORT}`,
      port: RELEASE_PORT,
    },
    {
      command: `npm run dev -- --port ${DEV_PORT}`,
      port: DEV_PORT,
      stderr: 'ignore',
      timeout: 180_000,
    },
  ],
  projects: [
    { name: 'release', testIgnore: DEV_SPEC, use: { baseURL: `http://127.0.0.1:${RELEASE_PORT}` } },
    {
      name: 'dev',
      testMatch: DEV_SPEC,
      timeout: 360_000,
      use: { baseURL: `http://localhost:${DEV_PORT}` },
    },
  ],
});
