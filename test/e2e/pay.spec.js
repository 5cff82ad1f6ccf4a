const { test, expect } = require('./fixtures');
const captainCase = require('../fixtures/cases/v2/taxes-captain.json');

test('a 28/14 captain, paid twice a month, catches a short check and gets a raise', async ({
  app,
  page,
}) => {
  const openRow = (name) => page.getByRole('button', { name }).click();
  await app.setToday('2027-01-22');
  await app.completeOnboarding('28/14', 'Jan 1 2027');

  await test.step('sets up pay from a stub, which matches', async () => {
    await app.pressControl('Set up your pay');
    await app.fillFields({ 'Day rate': '$850' });
    await app.pressControl('Next');
    await app.chooseOption('Checks come', 'Twice a month');
    await app.fillFields({
      'First usual day': '5',
      'Second usual day': '20',
      Payday: '1/20/27',
      'First day that check covers': '1/1/27',
      'Last day that check covers': '1/15/27',
    });
    await app.pressControl('Next');
    await app.pressControl('Married', 'radio');
    await app.pressControl('Next');
    await app.pressControl('Add deduction');
    await app.chooseOption('Common deductions', '401(k)');
    await app.pressControl('Work it out from a stub');
    await app.fillFields({ 'Gross on the stub': '12,750.00', 'Amount taken out': '765' });
    await app.pressControl('Use this percentage');
    await app.pressControl('Save');
    await app.pressControl('Next');
    // Less 790.50, 184.88, 765.00 and 1,907.65 of federal tax.
    await app.fillFields({ 'Gross on the stub': '12,750', 'Net on the stub': '9,101.97' });
    await expect(page.getByText('Matches', { exact: true })).toBeVisible();
    await app.pressControl('See my checks');
    await expect(app.getCheckAmount('2027-02-05', 'gross')).toHaveText('$11,050.00');
  });

  await test.step('enters a stub that is a day short, and settles it from Home', async () => {
    const verdict = '$850.00 short: one day’s pay';
    await openRow('Next check');
    await app.pressControl('Enter my stub');
    await app.submitForm({ 'Gross on the stub': '10,200', 'Net on the stub': '7,414.09' });
    await expect(page).toHaveURL('/check/2027-02-05');
    await page.goto('/');
    await openRow(verdict);
    await app.pressControl('Mark settled');
    await app.pressControl('Back');
    await expect(page.getByText(verdict)).toHaveCount(0);
  });

  await test.step('gets a raise that leaves earlier days alone', async () => {
    await page.goto('/pay');
    await app.pressControl('Pay setup');
    await openRow(/^Rate/);
    await app.submitForm({ 'Day rate': '900', Starting: '2/20/27' });
    await expect(page).toHaveURL('/pay-setup');
    await app.pressControl('Back');
    // 4 days at 850 and 9 at 900.
    await expect(app.getCheckAmount('2027-03-05', 'gross')).toHaveText('$11,500.00');
  });

  await test.step('exports the year', async () => {
    expect(await app.downloadText('Export CSV')).toContain(
      '2027-01-20,2027-01-01,2027-01-15,USD,12750.00,790.50,184.88,1907.65,0.00,765.00',
    );
  });
});

test.describe('in October', () => {
  test.beforeEach(async ({ app }) => {
    await app.setToday('2027-10-12');
    await app.restoreBackup(captainCase.backup);
  });

  test('Pay opens with the year so far and the next check’s row in view', async ({ page }) => {
    await page.goto('/pay');
    await expect(page.getByText('Year so far')).toBeInViewport();
    await expect(page.getByTestId('check-2027-10-15')).toBeInViewport();
  });

  test('a requested year lists every check without scrolling', async ({ page }) => {
    await page.goto('/pay?year=2027');
    await expect(page.getByTestId(/^check-2027/)).toHaveCount(captainCase.expect.pay[2027].count);
  });
});
