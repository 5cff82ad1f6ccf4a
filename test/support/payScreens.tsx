import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { toIsoDate } from '@/domain/dates';
import { deriveFigures } from '@/domain/figures';
import { toAmount } from '@/domain/pay/money';

import { buildRecords } from './builders';
import { chooseOption, fillFields, pressControl, readStoredRecords, renderApp } from './renderApp';
import { createTestServices } from './testServices';

/** Renders the app at noon of `today`. */
export function renderOnDate(today, url, recordFields) {
  const services = createTestServices(buildRecords(recordFields));
  services.clock.now = Date.parse(`${today}T12:00:00-06:00`);
  return renderApp(url, services);
}

export async function setSwitch(label, value) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

/** Fills in a step of pay set-up, picks its `choices` and goes to the next step. */
export async function submitStep(textByLabel, choices = []) {
  await fillFields(textByLabel);
  for (const name of choices) await pressControl(name, 'radio');
  await pressControl('Next');
}

export async function addPresetDeduction(preset, textByLabel) {
  await pressControl('Add deduction');
  await chooseOption('Common deductions', preset);
  await fillFields(textByLabel);
  await pressControl('Save');
}

export function getCheckAmount(payday, name) {
  return within(screen.getByTestId(`check-${payday}`)).getByTestId(`check-${name}`);
}

/** Returns the estimated net of each stored check of 2027, by payday. */
export function readNetByPayday(services) {
  const checks = deriveFigures(readStoredRecords(services)).ledger.listChecksOfYear(2027);
  return Object.fromEntries(checks.map(({ payday, net }) => [toIsoDate(payday), toAmount(net)]));
}
