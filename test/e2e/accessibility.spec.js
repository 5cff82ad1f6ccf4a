const { AxeBuilder } = require('@axe-core/playwright');

const { test, expect } = require('./fixtures');
const backupV2 = require('../fixtures/backup-v2.json');
const { backup: newUserBackup } = require('../fixtures/cases/v1/rotation-change.json');
const { AREAS } = require('../support/screenStates');

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const STATE_GROUPS = [
  ...Object.entries(AREAS).flatMap(([area, { paths, states }]) => [
    { name: `${area} screens`, backup: backupV2, states: paths.map((path) => [path]) },
    { name: `${area} dialogs and errors`, backup: backupV2, states },
  ]),
  {
    name: 'empty states',
    backup: newUserBackup,
    states: [['/'], ['/review'], ['/credentials'], ['/pay'], ['/discharge?from=x']],
  },
];

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Returns the text that runs out of its own box, or whose box runs off the screen. */
function listClippedText(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const overflows = element.scrollWidth > element.clientWidth + 1;
        return element.textContent && (overflows || left < -1 || right > window.innerWidth + 1);
      })
      .map((element) => element.textContent),
  );
}

function testEveryState(listProblems, textSize = '100%') {
  for (const { name, backup, states } of STATE_GROUPS) {
    test(name, async ({ app, page }) => {
      test.slow();
      await app.restoreBackup(backup);
      for (const [path, ...buttonNames] of states) {
        await page.goto(path);
        await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
        await page.getByRole('heading').first().waitFor();
        for (const buttonName of buttonNames) await app.pressControl(buttonName);
        await page.evaluate(() => document.fonts.ready);
        await expect
          .poll(() => listProblems(page), { message: [path, ...buttonNames].join(' > ') })
          .toEqual([]);
      }
    });
  }

  test('storage errors', async ({ app, page }) => {
    await app.restoreBackup(backupV2);
    for (const [damagedCopyCount, title] of [
      [1, 'Your records were recovered'],
      [2, 'Some records can’t be read'],
    ]) {
      await page.evaluate((copyCount) => {
        const keys = Object.keys(localStorage).filter((key) => key.endsWith('rotations.v2'));
        for (const key of keys.slice(0, copyCount)) localStorage.setItem(key, '[{');
      }, damagedCopyCount);
      await page.reload();
      await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
      await page.getByRole('heading', { name: title }).waitFor();
      await expect.poll(() => listProblems(page)).toEqual([]);
    }
  });
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`no WCAG 2.2 AA violation in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });
    testEveryState(listAxeViolations);
  });
}

for (const [width, textSize] of [
  [320, '100%'],
  [320, '200%'],
  [1024, '100%'],
]) {
  test.describe(`no clipped text at width ${width} and ${textSize} text`, () => {
    test.use({ viewport: { width, height: 700 } });
    testEveryState(listClippedText, textSize);
  });
}

test('the month’s numerals grow with 200% text at width 360', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await app.restoreBackup(backupV2);
  await page.goto('/calendar');
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect(page.getByTestId('day-2027-01-28').getByText('28')).toHaveCSS('font-size', /^25/);
});
