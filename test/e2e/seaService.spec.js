const { test, expect } = require('./fixtures');
const backupV2 = require('../fixtures/backup-v2.json');

/** The width of an A4 page inside its margins, in CSS pixels. Letter is wider. */
const PRINTABLE_WIDTH = 697;

test('a 20/10 tankerman changes boats and counts days toward an upgrade', async ({ app, page }) => {
  await app.completeOnboarding('20/10', '1/1/27');

  await test.step('adds a twelve-hour boat and a goal', async () => {
    await app.pressControl('Discharge calculator');
    await app.pressControl('Add a boat');
    await app.submitForm(
      {
        'Vessel name': 'M/V Cedar Bend',
        'On this boat from': '1/1/27',
        'Position (optional)': 'Tankerman',
      },
      ['Yes'],
    );
    await app.pressControl('Add a goal');
    await app.submitForm({ Name: 'Steersman', 'Days needed': '540', 'Count from': '1/1/27' }, [
      'Yes',
    ]);
    await expect(page.getByRole('button', { name: 'reach it on Jun 13, 2028' })).toBeVisible();
  });

  await test.step('changes boats after six hitches', async () => {
    await app.setToday('2027-06-30');
    await page.goto('/boat/new');
    await app.chooseOption('Boat', 'New boat');
    await app.submitForm({ 'Vessel name': 'M/V Belle Rivière', 'On this boat from': '6/30/27' }, [
      'No',
    ]);
    await expect(page).toHaveURL('/discharge');
    await app.pressControl('Back');
    await expect(page.getByText('M/V Belle Rivière')).toBeVisible();
  });

  await test.step('sees the goal on Home', async () => {
    await expect(page.getByRole('button', { name: 'Steersman 181 of 540 days' })).toBeVisible();
  });

  await test.step('totals the year', async () => {
    await app.setToday('2027-12-31');
    await page.goto('/discharge');
    // Twelve hitches of 20 days and 5 days of the next; the first 120 days count 1.5.
    await expect(page.getByTestId('discharge-total')).toHaveText('245');
    await expect(page.getByTestId('discharge-credit')).toHaveText(/^305 /);
  });

  await test.step('prints the record of the first boat', async () => {
    await app.pressControl('This year, change range or boat');
    await app.chooseOption('Boat', 'M/V Cedar Bend');
    await expect(page.getByTestId('discharge-total')).toHaveText('120');
    const html = await app.readPrintedHtml('Export PDF');
    expect(html).toContain('Tankerman');
    expect(html).not.toContain('Rivière');
  });
});

for (const [path, buttonName] of [
  ['/discharge?from=2022-01-01', 'Export PDF'],
  ['/letter-draft', 'Make PDF'],
  ['/worksheet', 'Make PDF'],
]) {
  test(`long particulars wrap inside the page that ${path} prints`, async ({ app, page }) => {
    const text = 'W'.repeat(60);
    await app.restoreBackup({
      ...backupV2,
      vessels: backupV2.vessels.map(({ id }) => ({
        id,
        name: text,
        officialNumber: text,
        tonnage: text,
        horsepower: text,
      })),
      assignments: backupV2.assignments.map((assignment) => ({
        ...assignment,
        service: { ...assignment.service, position: text, route: text },
      })),
    });
    await page.goto(path);
    const printPage = await page.context().newPage();
    await printPage.setViewportSize({ width: PRINTABLE_WIDTH, height: 1000 });
    await printPage.setContent(await app.readPrintedHtml(buttonName));
    const overflowingTags = await printPage.evaluate(() =>
      [...document.querySelectorAll('html, th, td')]
        .filter((element) => element.scrollWidth > element.clientWidth + 1)
        .map((element) => element.tagName),
    );
    expect(overflowingTags).toEqual([]);
  });
}
