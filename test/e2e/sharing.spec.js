const { test, expect, createDriver } = require('./fixtures');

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
    await app.submitForm(
      {
        'Yearly salary': '104,000',
        'Ride-over rate': '500',
        Payday: '1/1/27',
        'Last day that check covers': '12/25/26',
      },
      ['Salary'],
    );
    await app.pressControl('See my checks');
    await expect(page.getByTestId('pay-year-net')).toHaveText('$108,000.00');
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
    await expect(newPage.getByTestId('pay-year-net')).toHaveText('$108,000.00');
    await newPage.close();
  });
});
