const { chromium } = require('@playwright/test');

const { chromiumLaunchOptions } = require('./chromium');
const { serveDirectory } = require('../bench/browser');
const { createDriver } = require('../test/e2e/fixtures');
const sampleBackup = require('../test/fixtures/backup-v2.json');

const SCREENSHOTS = [
  { name: 'home', path: '/', colorScheme: 'dark' },
  { name: 'calendar', path: '/calendar?month=2026-12', colorScheme: 'light' },
  { name: 'pay', path: '/pay', colorScheme: 'dark' },
  { name: 'discharge', path: '/discharge?from=2026-01-11', colorScheme: 'light' },
];

async function renderScreenshots() {
  const browser = await chromium.launch(chromiumLaunchOptions);
  const page = await browser.newPage({
    baseURL: await serveDirectory('dist'),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    reducedMotion: 'reduce',
  });
  const app = createDriver(page);
  await app.setToday('2027-01-10');
  await app.restoreBackup(sampleBackup);
  for (const { name, path, colorScheme } of SCREENSHOTS) {
    await page.emulateMedia({ colorScheme });
    await page.goto(path, { waitUntil: 'networkidle' });
    await page.screenshot({ path: `docs/images/${name}.png` });
  }
  await browser.close();
}

renderScreenshots();
