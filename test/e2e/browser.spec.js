const { test, expect } = require('./fixtures');
const backupV1 = require('../fixtures/backup-v1.json');
const storedV1 = require('../fixtures/stored-v1.json');

test('a logged ride-over survives a reload', async ({ app, page }) => {
  await app.completeOnboarding('28/14', '1/1/2027');
  await app.pressControl('Calendar', 'tab');
  await page.getByTestId('day-2027-01-29').click();
  await app.pressControl('Log ride-over');
  await app.pressControl('Save');
  await expect(page).toHaveURL('/calendar?month=2027-01');
  await page.reload();
  await expect(page.getByTestId('day-2027-01-29')).toHaveAccessibleName(/ride-over/);
});

test('going home early on January 20 puts the user at home', async ({ app, page }) => {
  await app.setToday('2027-01-20');
  await app.completeOnboarding('28/14', '1/1/2027');
  await page.goto('/day/2027-01-20');
  await app.pressControl('Go home early');
  await app.pressControl('Save');
  await expect(page.getByRole('button', { name: /January 2[1-8], 2027, off hitch/ })).toHaveCount(
    8,
  );
  await app.pressControl('Home', 'tab');
  await expect(page.getByTestId('home-day')).toHaveText('Day 1 of 23 off');
});

test('a late relief logged from Home can be shifted after a reload', async ({ app, page }) => {
  await app.setToday('2027-01-29');
  await app.completeOnboarding('28/14', '1/1/2027');
  await app.pressControl('Still aboard');
  await page.reload();
  await page.getByTestId('home-date').click();
  await page.getByTestId('move-to-2027-02-01').click();
  await app.submitForm({}, ['Shift my schedule']);
  await expect(page).toHaveURL('/');
  await expect(page.getByRole('button', { name: 'Back aboard' })).toContainText('Feb 15');
});

test('Home’s year tile opens the year after a month was in view', async ({ app, page }) => {
  await app.completeOnboarding('28/14', '1/1/2027');
  await app.pressControl('Calendar', 'tab');
  await app.pressControl('Next month');
  await app.pressControl('Home', 'tab');
  await page.getByRole('button', { name: 'This year' }).click();
  await expect(page).toHaveURL('/calendar?year=2027');
});

test('a note typed key by key is kept while a personal date is added', async ({ app, page }) => {
  await app.completeOnboarding('28/14', '1/1/2027');
  await page.goto('/day/2027-01-20');
  await page.getByLabel('Note').pressSequentially('Call home');
  await app.pressControl('Add a personal date');
  await app.submitForm({ Name: 'Anniversary' });
  await page.goto('/day/2027-01-20');
  await expect(page.getByLabel('Note')).toHaveValue('Call home');
});

test('a swipe turns the month', async ({ app, page }) => {
  await app.restoreBackup(backupV1);
  await page.goto('/calendar?month=2027-01');
  await page.getByTestId('day-2027-01-15').hover();
  const { y, height } = await page.getByTestId('day-2027-01-15').boundingBox();
  await page.mouse.down();
  await page.mouse.move(60, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByTestId('day-2027-02-15')).toBeVisible();
});

test('Home shows the new day after a midnight spent on Pay', async ({ app, page }) => {
  await app.restoreBackup(backupV1);
  await app.pressControl('Pay', 'tab');
  await app.setToday('2027-01-11');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await app.pressControl('Home', 'tab');
  await expect(page.getByTestId('home-day')).toHaveText('Day 11 of 28');
});

test('a double tap on Save does not reach the tab bar under it', async ({ app, page }) => {
  await page.goto('/');
  await app.fillFields({ 'Days on': '28', 'Days off': '14', 'First day on': '1/1/27' });
  await page.getByRole('button', { name: 'Save' }).dblclick({ delay: 80 });
  await page.getByTestId('double-tap-guard').waitFor({ state: 'detached' });
  await expect(page).toHaveURL('/');
});

test('a typed date opens that day', async ({ app, page }) => {
  await app.restoreBackup(backupV1);
  await app.pressControl('Calendar', 'tab');
  await app.pressControl('January 2027, go to a date');
  await app.fillFields({ Date: 'Dec 25 2030' });
  await app.pressControl('Go');
  await expect(page).toHaveURL('/day/2030-12-25');
  await app.pressControl('Back');
  await expect(page.getByTestId('day-2030-12-25')).toBeVisible();
});

test('the date picker jumps to another decade', async ({ app, page }) => {
  await page.goto('/onboarding');
  for (const name of [
    'Pick from calendar',
    'January 2027, choose a year',
    'Next decade',
    '2032',
    'Mar 2032',
  ]) {
    await app.pressControl(name);
  }
  await page.getByTestId('day-2032-03-09').click();
  await expect(page.getByRole('textbox', { name: 'First day on' })).toHaveValue('Mar 9, 2032');
});

test('the browser’s back button asks before discarding a form', async ({ app, page }) => {
  await app.completeOnboarding('28/14', '1/1/2027');
  await app.pressControl('Add a credential');
  await app.fillFields({ Name: 'Radio license' });
  await page.evaluate(() => history.back());
  await app.pressControl('Keep editing');
  await expect(page.getByLabel('Name')).toHaveValue('Radio license');
});

test('blocked browser storage gives a failed write', async ({ app, page }) => {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied.', 'SecurityError');
      },
    });
  });
  await page.goto('/');
  await app.submitForm({ 'First day on': '1/1/2027' }, ['28/14']);
  await expect(page.getByText('Couldn’t save')).toBeInViewport();
});

test('a truncated backup is refused and changes nothing', async ({ app, page }) => {
  await app.restoreBackup(backupV1);
  await page.goto('/settings');
  const readStorage = () => page.evaluate(() => ({ ...localStorage }));
  const before = await readStorage();
  await app.pickBackupFile(JSON.stringify(backupV1).slice(0, 500));
  await expect(page.getByRole('dialog')).toContainText('cut off');
  expect(await readStorage()).toEqual(before);
});

test('a backup over the browser’s quota is refused with that cause', async ({ app, page }) => {
  const notes = Array.from({ length: 1500 }, (_, index) => {
    const date = new Date(Date.UTC(2020, 0, index)).toISOString().slice(0, 10);
    return { id: date, date, text: 'x'.repeat(2000) };
  });
  await app.restoreBackup(backupV1);
  await page.goto('/settings');
  await app.pickBackupFile(JSON.stringify({ ...backupV1, notes }));
  await app.pressControl('Restore');
  await expect(page.getByRole('dialog')).toContainText('A browser holds under 3 MB');
});

test('data stored in version 1 opens', async ({ app, page }) => {
  await page.goto('/about');
  await page.evaluate((entries) => {
    for (const store of ['hitchlight', 'hitchlight-mirror']) {
      for (const [key, value] of entries) localStorage.setItem(`${store}\\${key}`, value);
    }
  }, Object.entries(storedV1));
  await app.setToday('2026-12-19');
  await page.goto('/');
  await expect(page.getByTestId('home-day')).toHaveText('Day 30 of 30');
});

test('deleting all data empties the browser’s storage', async ({ app, page }) => {
  await app.restoreBackup(backupV1);
  await app.pressControl('Settings');
  await app.pressControl('Delete all data');
  await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await app.pressControl('Delete everything');
  await expect(page).toHaveURL('/onboarding');
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('every tab works after the network is lost', async ({ app, page, context }) => {
  await app.restoreBackup(backupV1);
  await context.setOffline(true);
  for (const name of ['Credentials', 'Pay', 'Calendar']) await app.pressControl(name, 'tab');
  await app.pressControl('Share schedule');
  expect(await app.downloadText('Calendar file')).toContain('BEGIN:VEVENT');
});

for (const format of ['Letter', 'A4']) {
  test(`the year calendar prints on one ${format} page`, async ({ app, page, context }) => {
    await app.restoreBackup(backupV1);
    await app.pressControl('Calendar', 'tab');
    await app.pressControl('Share schedule');
    const html = await app.readPrintedHtml('Year on one page');
    const printPage = await context.newPage();
    await printPage.setContent(html);
    const pdf = await printPage.pdf({ format });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}

test.describe('in de-DE', () => {
  test.use({ locale: 'de-DE' });

  test('the week starts on Monday', async ({ app, page }) => {
    await app.completeOnboarding('28/14', '1.1.2027');
    await page.goto('/calendar?month=2027-08');
    const sunday = await page.getByTestId('day-2027-08-01').boundingBox();
    const monday = await page.getByTestId('day-2027-08-02').boundingBox();
    expect(monday.y).toBeGreaterThan(sunday.y);
  });

  test('a decimal comma is read as euros and cents', async ({ app, page }) => {
    await page.goto('/pay-setup');
    await app.fillFields({ 'Day rate': '312,5' });
    await expect(page.getByText('312,50 €', { exact: true })).toBeVisible();
  });
});
