const { test, expect } = require('./fixtures');

test('the dev entry starts empty and keeps a rotation across a reload', async ({ app, page }) => {
  await app.completeOnboarding('28/14', '1/1/2027');
  await page.reload({ waitUntil: 'networkidle' });
  await expect(page.getByTestId('home-day')).toHaveText('Day 10 of 28');
});

test('the dev entry loads the sample mariner on a fixed date', async ({ page }) => {
  await page.goto('/?sample&today=2030-06-10');
  await expect(page.getByTestId('home-date')).toHaveText('Sat, Jun 29');
});
