const { test: baseTest, expect } = require('@playwright/test');
const fs = require('node:fs/promises');

function createDriver(page) {
  const driver = {
    /** Sets the browser's clock to noon of `date` in Chicago. It applies from the next page load. */
    setToday: (date) => page.clock.setFixedTime(new Date(`${date}T12:00:00-06:00`)),

    pressControl: (name, role = 'button') => page.getByRole(role, { name, exact: true }).click(),

    /** Opens the list of the ChoiceField `label`, picks `option` and waits for the sheet to close. */
    async chooseOption(label, option) {
      await page.getByRole('button', { name: `${label}:` }).click();
      await driver.pressControl(option, 'radio');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },

    async fillFields(textByLabel) {
      for (const [name, text] of Object.entries(textByLabel)) {
        await page.getByRole('textbox', { name, exact: true }).fill(text);
      }
    },

    async submitForm(textByLabel, choices = []) {
      for (const name of choices) await driver.pressControl(name, 'radio');
      await driver.fillFields(textByLabel);
      await driver.pressControl('Save');
    },

    async completeOnboarding(preset, startDate) {
      await page.goto('/');
      await driver.submitForm({ 'First day on': startDate }, [preset]);
      await page.getByTestId('home-date').waitFor();
    },

    async pickBackupFile(text) {
      const chooser = page.waitForEvent('filechooser');
      await driver.pressControl('Restore from backup');
      await (
        await chooser
      ).setFiles({
        name: 'backup',
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(text),
      });
    },

    async restoreBackup(backup) {
      await page.goto('/onboarding');
      await driver.pickBackupFile(JSON.stringify(backup));
      await driver.pressControl('Restore');
      await page.getByTestId('home-date').waitFor();
    },

    async downloadText(buttonName) {
      const download = page.waitForEvent('download');
      await driver.pressControl(buttonName);
      return fs.readFile(await (await download).path(), 'utf8');
    },

    /** Returns the HTML that the button sends to the browser's print dialog. */
    async readPrintedHtml(buttonName) {
      await driver.pressControl(buttonName);
      return page.locator('iframe').getAttribute('srcdoc');
    },

    getCheckAmount: (payday, name) =>
      page.getByTestId(`check-${payday}`).getByTestId(`check-${name}`),
  };
  return driver;
}

/** `app` drives the release build on 2027-01-10, and fails the test on any console error. */
const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    const driver = createDriver(page);
    await driver.setToday('2027-01-10');
    await provideFixture(driver);
    expect(errors).toEqual([]);
  },
});

module.exports = { test, expect, createDriver };
