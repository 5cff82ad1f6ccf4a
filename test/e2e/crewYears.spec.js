const { test, expect, createDriver } = require('./fixtures');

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
    await expect(page.getByText('reaches it on Jun 13, 2028')).toBeVisible();
  });

  await test.step('changes boats after six hitches', async () => {
    await app.setToday('2027-06-30');
    await page.goto('/boat/new');
    await app.submitForm({ 'Vessel name': 'M/V Belle Rivière', 'On this boat from': '6/30/27' }, [
      'No',
    ]);
    await expect(page).toHaveURL('/discharge');
    await app.pressControl('Back');
    await expect(page.getByText('M/V Belle Rivière')).toBeVisible();
  });

  await test.step('totals the year', async () => {
    await app.setToday('2027-12-31');
    await page.goto('/discharge');
    // Twelve hitches of 20 days and 5 days of the next; the first 120 days count 1.5.
    await expect(page.getByTestId('discharge-total')).toHaveText('245');
    await expect(page.getByTestId('discharge-credit')).toHaveText(/^305 /);
  });

  await test.step('prints the record of the first boat', async () => {
    await app.pressControl('M/V Cedar Bend', 'radio');
    await expect(page.getByTestId('discharge-total')).toHaveText('120');
    const html = await app.readPrintedHtml('Export PDF');
    expect(html).toContain('Tankerman');
    expect(html).not.toContain('Rivière');
  });
});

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
