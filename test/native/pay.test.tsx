import { screen, within } from 'expo-router/testing-library';

import { buildPayFields, buildPayTerms, buildRecords } from '../support/builders';
import {
  chooseOption,
  fillFields,
  pressTab,
  pressControl,
  readStoredRecords,
  renderApp,
  renderWithRecords,
  resumeApp,
} from '../support/renderApp';

function getCheckAmount(payday, name) {
  return within(screen.getByTestId(`check-${payday}`)).getByTestId(`check-${name}`);
}

test('a deduction that exceeds the gross carries over', async () => {
  await renderApp('/pay');
  await pressControl('Set up pay');
  await fillFields({
    'Day rate': '$100',
    Payday: '1/22/27',
    'Last day that check covers': '1/14/27',
  });
  await pressControl('Save');
  await pressControl('Add deduction');
  await chooseOption('Common deductions', 'Child support');
  await fillFields({ Amount: '3,000' });
  await pressControl('Save');
  await pressControl('See my checks');
  expect(getCheckAmount('2027-01-22', 'net')).toHaveTextContent('$0.00');
  expect(getCheckAmount('2027-01-22', 'carried')).toHaveTextContent('$1,600.00');
});

test('a ride-over raises the gross by the amount that its preview shows', async () => {
  await renderWithRecords('/day/2027-01-29', { ...buildPayFields() });
  await pressControl('Log ride-over');
  expect(screen.getByText('Adds $150.00')).toBeOnTheScreen();
  await pressControl('Save');
  await pressTab('Pay');
  expect(getCheckAmount('2027-02-19', 'gross')).toHaveTextContent('$150.00');
});

test('a changed rate is not saved until it is called a raise or a correction', async () => {
  const services = await renderWithRecords('/pay-profile', { ...buildPayFields() });
  await fillFields({ 'Day rate': '120' });
  await pressControl('Save');
  expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  expect(readStoredRecords(services).payTerms).toMatchObject([{ dayRate: '100.00' }]);
});

test('a correction saved after midnight leaves a raise that started at midnight', async () => {
  const services = await renderWithRecords('/pay-profile', {
    ...buildPayFields(),
    payTerms: [
      buildPayTerms({ dayRate: '405.00' }),
      buildPayTerms({ from: '2027-01-11', dayRate: '450.00' }),
    ],
  });
  await fillFields({ 'Ride-over rate': '500' });
  services.clock.now = Date.parse('2027-01-11T00:01:00-06:00');
  await resumeApp();
  await pressControl('A correction', 'radio');
  await pressControl('Save');
  expect(readStoredRecords(services).payTerms).toMatchObject([
    { dayRate: '405.00', rideOverRate: '500.00' },
    { dayRate: '450.00', rideOverRate: '500.00' },
  ]);
});

test('saving an unchanged form keeps a month-end period anchor', async () => {
  const payFields = buildPayFields({
    frequency: 'monthly',
    periodAnchor: '2027-01-31',
    firstPayday: '2027-03-05',
  });
  const services = await renderWithRecords('/pay-profile', payFields);
  await pressControl('Save');
  expect(screen).toHavePathname('/pay');
  expect(readStoredRecords(services).payCalendars).toEqual(buildRecords(payFields).payCalendars);
});

test('extending the rotation back completes an incomplete check', async () => {
  await renderWithRecords('/pay', {
    ...buildPayFields({ periodAnchor: '2026-12-11', firstPayday: '2027-01-01' }),
  });
  expect(screen.getByTestId('check-2027-01-01')).toHaveTextContent(/Incomplete/);
  await pressControl('Extend rotation back');
  await pressControl('Extend');
  expect(getCheckAmount('2027-01-01', 'gross')).toHaveTextContent('$700.00');
});
