const { test, expect } = require('./fixtures');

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
