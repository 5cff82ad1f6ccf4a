const { addDays } = require('date-fns/addDays');
const { sync: independentParser } = require('node-ical');

const { test, expect, createDriver } = require('./fixtures');
const { backup: plainBackup } = require('../fixtures/cases/v1/plain-28-14.json');

test('a salaried 14/14 engineer sends the schedule home and moves to a new phone', async ({
  app,
  page,
  browser,
}) => {
  await app.completeOnboarding('14/14', '1/15/27');

  await test.step('completes the checklist’s first two steps', async () => {
    await app.pressControl('Add a credential');
    await app.chooseOption('Type', 'TWIC');
    await app.submitForm({ 'Expiry date': '2/1/2028' });
    await app.pressControl('Set up your pay');
    await app.pressControl('Salary', 'radio');
    await app.fillFields({ 'Yearly salary': '104,000', 'Ride-over rate': '500' });
    await app.pressControl('Next');
    await app.fillFields({ Payday: '1/1/27', 'Last day that check covers': '12/25/26' });
    await app.pressControl('Next');
    await page.getByRole('radio', { name: 'Married' }).waitFor();
    await page.goto('/pay');
    // New Year's Day moves the first of 27 paydays into 2026.
    await expect(page.getByTestId('pay-year-net')).toHaveText('$104,000.00');
  });

  await test.step('checks an anniversary', async () => {
    await page.goto('/day/2027-02-06');
    await app.pressControl('Add a personal date');
    await app.submitForm({ Name: 'Anniversary' }, ['Every year']);
    await expect(page).toHaveURL('/day/2027-02-06');
    await page.goto('/');
    await expect(page.getByRole('button', { name: /Anniversary/ })).toContainText('Home');
  });

  await test.step('sends the schedule home', async () => {
    await app.pressControl('Calendar', 'tab');
    await app.pressControl('Share schedule');
    expect(await app.downloadText('Calendar file')).toContain(
      'DTSTART;VALUE=DATE:20270115\r\nDTEND;VALUE=DATE:20270129',
    );
  });

  await test.step('moves to a new phone in December', async () => {
    await page.goto('/settings');
    const backup = JSON.parse(await app.downloadText('Export all data'));
    const newPage = await browser.newPage();
    const newApp = createDriver(newPage);
    await newApp.setToday('2027-12-01');
    await newApp.restoreBackup(backup);
    await expect(newPage.getByRole('button', { name: /TWIC card/ })).toContainText('Due soon');
    await newApp.pressControl('Pay', 'tab');
    await expect(newPage.getByTestId('pay-year-net')).toHaveText('$104,000.00');
    await newPage.close();
  });
});

test('a calendar file sent after a shift updates every event of the first', async ({
  app,
  page,
}) => {
  async function shareEvents() {
    await page.goto('/calendar');
    await app.pressControl('Share schedule');
    const entries = independentParser.parseICS(await app.downloadText('Calendar file'));
    return Object.values(entries).filter(({ type }) => type === 'VEVENT');
  }

  await app.restoreBackup(plainBackup);
  await page.goto('/settings');
  const backup = JSON.parse(await app.downloadText('Export all data'));
  const firstEvents = await shareEvents();

  const shift = {
    id: 'late',
    destination: 'home',
    scheduledDate: '2027-01-29',
    actualDate: '2027-02-01',
  };
  await page.goto('/settings');
  await app.pickBackupFile(JSON.stringify({ ...backup, shifts: [shift] }));
  await app.pressControl('Restore');
  await page.getByText('Backup restored.').waitFor();

  expect(await shareEvents()).toMatchObject(
    firstEvents.map(({ uid, sequence, end }) => ({
      uid,
      sequence: String(Number(sequence) + 1),
      end: addDays(end, 3),
    })),
  );
});

test('a deckhand who goes home early tells home in one tap', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.restoreBackup(plainBackup);
  await page.goto('/day/2027-01-20');
  await app.pressControl('Go home early');
  await app.pressControl('Save');
  await app.pressControl('Tell home');
  await page.getByText('Copied.').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Now home Wed Jan 20 (was Fri Jan 29). Back Feb 12.',
  );
});
