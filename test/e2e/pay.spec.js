const { test, expect } = require('./fixtures');

test('a 28/14 captain, paid twice a month, has a late relief and a raise', async ({
  app,
  page,
}) => {
  await app.completeOnboarding('28/14', 'Jan 1 2027');

  await test.step('sets up pay from a stub', async () => {
    await app.pressControl('Set up your pay');
    await app.chooseOption('Checks come', 'Twice a month');
    await app.submitForm({
      'Day rate': '$850',
      Payday: '1/20/27',
      'Last day that check covers': '1/15/27',
      'The payday after that': '2/5/27',
      'Last day the second check covers': '1/31/27',
    });
    await app.pressControl('Add deduction');
    await app.chooseOption('Common deductions', 'Federal withholding');
    await app.pressControl('Work it out from a stub');
    await app.fillFields({ 'Gross on the stub': '12,750.00', 'Amount taken out': '2,295' });
    await app.pressControl('Use this percentage');
    await app.pressControl('Save');
    await app.pressControl('See my checks');
    await expect(app.getCheckAmount('2027-01-20', 'net')).toHaveText('$10,455.00');
  });

  await test.step('rides over three days and takes the full time off', async () => {
    await app.setToday('2027-01-28');
    await page.goto('/');
    await page.getByTestId('home-date').click();
    await app.pressControl('Log ride-over');
    await app.submitForm({ 'Through (optional)': '1/31/27' }, ['Shift my schedule']);
    await app.pressControl('Home', 'tab');
    await expect(page.getByTestId('home-day')).toHaveText('Day 28 of 31');
    await app.setToday('2027-02-05');
    await page.reload();
    await expect(page.getByTestId('home-date')).toHaveText('Mon, Feb 15');
  });

  await test.step('gets a raise that leaves earlier checks alone', async () => {
    await page.goto('/pay-profile');
    await app.fillFields({ 'Day rate': '900' });
    await app.submitForm({ 'First day at the new rate': '2/20/27' }, ['A raise']);
    // 16 days at 850; then 4 days at 850 and 9 at 900.
    await expect(app.getCheckAmount('2027-02-05', 'gross')).toHaveText('$13,600.00');
    await page.getByTestId('check-2027-02-05').scrollIntoViewIfNeeded();
    await expect(app.getCheckAmount('2027-03-05', 'gross')).toHaveText('$11,500.00');
  });

  await test.step('exports the year', async () => {
    await app.setToday('2027-12-31');
    await page.goto('/pay');
    expect(await app.downloadText('Export CSV')).toContain(
      '2027-12-20,2027-12-01,2027-12-15,USD,9000.00,1620.00',
    );
  });
});
