const { chromium } = require('@playwright/test');
const fs = require('node:fs');
const path = require('node:path');

const { chromiumLaunchOptions } = require('./chromium');

const assetsDirectory = path.join(__dirname, '../assets');

/** `scale` is the logo's width as a fraction of `size`. */
const ICONS = [
  { name: 'icon', size: 1024, scale: 0.74, style: 'background:#000' },
  // Android masks everything outside the central 61% of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, scale: 0.52, style: '' },
  { name: 'notification-icon', size: 96, scale: 0.95, style: 'filter:brightness(0) invert(1)' },
  { name: 'splash', size: 512, scale: 0.76, style: 'background:#000;border-radius:50%' },
  { name: 'favicon', size: 96, scale: 0.84, style: 'background:#000;border-radius:22%' },
];

async function renderIcons() {
  const logo = fs.readFileSync(path.join(assetsDirectory, 'logo.svg'), 'utf8');
  const browser = await chromium.launch(chromiumLaunchOptions);
  for (const { name, size, scale, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><div style="display:grid;place-items:center;height:100vh;${style}">
        <div style="display:grid;width:${scale * size}px">${logo}</div></div></body>`,
    );
    await page.screenshot({
      path: path.join(assetsDirectory, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
