import { screen } from 'expo-router/testing-library';

import {
  buildDeduction,
  buildEvent,
  buildPayFields,
  buildPayTerms,
  buildRecords,
  JOB_ID,
} from '../support/builders';
import { readNetByPayday, renderOnDate, setSwitch } from '../support/payScreens';
import {
  chooseOption,
  fillFields,
  pressControl,
  readStoredRecords,
  renderWithRecords,
} from '../support/renderApp';

const TODAY = '2027-07-06';

function renderInJuly(url, recordFields) {
  return renderOnDate(TODAY, url, {
    ...buildPayFields({ dayRate: '300.00', rideOverRate: '300.00', sickRate: '150.00' }),
    events: [buildEvent('2027-01-05', 'sick'), buildEvent('2027-07-08', 'sick')],
    deductions: [buildDeduction(1, '180.00', { name: 'Insurance' })],
    extraPay: [
      {
        id: 'bonus',
        jobId: JOB_ID,
        date: '2027-01-06',
        amount: '500.00',
        label: 'Bonus',
        taxed: true,
      },
    ],
    ...recordFields,
  });
}

function readPastChecks(services) {
  return Object.entries(readNetByPayday(services)).filter(([payday]) => payday < TODAY);
}

// Unchanged, the Jul 23 check is 13 days at 300 and a sick day at 150, less 180.
describe.each([
  ['a new insurance amount', /^Insurance/, () => fillFields({ Amount: '215' }), '3835.00'],
  ['ending a deduction', /^Insurance/, () => setSwitch('Take this deduction', false), '4050.00'],
  ['ending sick pay', /^Rate/, () => setSwitch('Sick days are paid', false), '3720.00'],
  ['a raise', /^Rate/, () => fillFields({ 'Day rate': '320' }), '4050.00'],
])('%s', (_name, rowName, makeChange, expectedNet) => {
  test('moves later checks and no earlier one', async () => {
    const services = await renderInJuly('/pay-setup');
    const pastChecks = readPastChecks(services);
    await pressControl(rowName);
    await makeChange();
    await pressControl('Save');
    expect(readPastChecks(services)).toEqual(pastChecks);
    expect(readNetByPayday(services)['2027-07-23']).toBe(expectedNet);
  });
});

test('a change can be undone', async () => {
  const services = await renderInJuly('/deduction/deduction-1');
  const checks = readNetByPayday(services);
  await fillFields({ Amount: '215' });
  await pressControl('Save');
  await pressControl('Undo');
  expect(readNetByPayday(services)).toEqual(checks);
});

test('a correction first says what it moves', async () => {
  await renderInJuly('/deduction/deduction-1');
  await pressControl('Correct the past', 'radio');
  await fillFields({ Amount: '215' });
  await pressControl('Save');
  expect(screen.getByText('This changes 8 past checks, $385.00 less.')).toBeOnTheScreen();
});

test.each([
  ['300.00', '320.00'],
  ['450.00', '450.00'],
])(
  'a raise from 300 to 320 makes a ride-over rate of %s into %s',
  async (rideOverRate, expected) => {
    const services = await renderInJuly(
      '/pay-rate/new',
      buildPayFields({ dayRate: '300', rideOverRate }),
    );
    await fillFields({ 'Day rate': '320' });
    await pressControl('Save');
    expect(readStoredRecords(services).payTerms[1]).toMatchObject({
      from: TODAY,
      rideOverRate: expected,
    });
  },
);

test('a raise keeps a salaried sick day paid in full', async () => {
  const salary = { basis: 'salary', annualSalary: '72900.00', absenceRate: '300.00' };
  const services = await renderInJuly(
    '/pay-rate/new',
    buildPayFields({ ...salary, sickRate: '300.00' }),
  );
  await fillFields({ 'Yearly salary': '77,760' });
  await pressControl('Save');
  expect(readStoredRecords(services).payTerms[1]).toMatchObject({
    absenceRate: '320.00',
    sickRate: '320.00',
  });
});

test('leaving a salary without ride-over pay pays ride-over days at the day rate', async () => {
  const salary = { basis: 'salary', annualSalary: '72900.00', absenceRate: '300.00' };
  const services = await renderInJuly(
    '/pay-rate/new',
    buildPayFields({ ...salary, rideOverRate: '0.00' }),
  );
  await pressControl('By the day', 'radio');
  await fillFields({ 'Day rate': '400' });
  await pressControl('Save');
  expect(readStoredRecords(services).payTerms[1].rideOverRate).toBe('400.00');
});

test('ending a deduction drops the planned amount that would restart it', async () => {
  const loan = buildDeduction(1, '180.00');
  loan.amounts.push({ ...loan.amounts[0], from: '2027-08-01', value: '215.00' });
  const services = await renderInJuly('/deduction/deduction-1', { deductions: [loan] });
  await setSwitch('Take this deduction', false);
  await pressControl('Save');
  expect(readNetByPayday(services)['2027-09-03']).toBe('4200.00');
});

test('correcting the first rate leaves the raise after it', async () => {
  const services = await renderInJuly('/pay-rate/new', {
    payTerms: [buildPayTerms(), buildPayTerms({ from: '2027-03-01', dayRate: '120.00' })],
  });
  await pressControl('Correct the past');
  await pressControl(/^\$100.00 a day/);
  await fillFields({ 'Day rate': '105' });
  await pressControl('Save');
  await pressControl('Change');
  expect(readStoredRecords(services).payTerms).toMatchObject([
    { dayRate: '105.00' },
    { dayRate: '120.00' },
  ]);
});

test.each(['From now on', 'Correct the past'])(
  'a newer stub’s dates on the same cycle move nothing under “%s”',
  async (timing) => {
    const services = await renderInJuly('/paydays/new');
    const { payCalendars } = readStoredRecords(services);
    await pressControl(timing, 'radio');
    await fillFields({ Payday: '6/25/27', 'Last day that check covers': '6/17/27' });
    await pressControl('Save');
    expect(screen).toHavePathname('/pay-setup');
    expect(readStoredRecords(services).payCalendars).toEqual(payCalendars);
  },
);

test('new paydays leave the earlier checks', async () => {
  const services = await renderInJuly('/paydays/new');
  const pastChecks = readPastChecks(services);
  await chooseOption('Checks come', 'Weekly');
  await fillFields({ Payday: '7/14/27', 'Last day that check covers': '7/8/27' });
  await pressControl('Save');
  expect(readPastChecks(services)).toEqual(pastChecks);
  expect(readNetByPayday(services)['2027-07-21']).toBe('1920.00');
});

describe('going from biweekly to weekly pay', () => {
  beforeEach(async () => {
    await renderInJuly('/paydays/new');
    await chooseOption('Checks come', 'Weekly');
    await fillFields({ Payday: '7/21/27', 'Last day that check covers': '7/15/27' });
  });

  test('previews the last, shortened check of the old paydays', () => {
    expect(screen.getByText('For Jul 2 – Jul 8')).toBeOnTheScreen();
  });

  test('names the fixed deductions that would be taken twice as often', () => {
    expect(screen.getByText(/until you change them: Insurance/)).toBeOnTheScreen();
  });
});

describe('with a monthly payday that moves from May 31 to May 28', () => {
  const { payTerms, payCalendars } = buildPayFields({
    frequency: 'monthly',
    periodAnchor: '2027-05-01',
    firstPayday: '2027-05-31',
  });
  const recordFields = {
    payTerms,
    payCalendars: [{ ...payCalendars[0], movesToBusinessDay: true }],
  };

  test('the form reopens with the date on the stub', async () => {
    await renderOnDate('2027-05-29', '/paydays/paydays', recordFields);
    expect(screen.getByDisplayValue('May 28, 2027')).toBeOnTheScreen();
  });

  test('a change on May 29 starts with the June check', async () => {
    await renderOnDate('2027-05-29', '/paydays/new', recordFields);
    expect(screen.getByLabelText('Payday')).toHaveDisplayValue('Jun 30, 2027');
  });
});

test('a change from now on keeps the tax treatment of earlier checks', async () => {
  const services = await renderInJuly('/deduction/deduction-1');
  await pressControl('Correct the past', 'radio');
  await pressControl('More options');
  await pressControl('Before all tax', 'radio');
  await pressControl('From now on', 'radio');
  await fillFields({ Amount: '215' });
  await pressControl('Save');
  expect(readStoredRecords(services).deductions[0]).toMatchObject({
    taxTreatment: 'afterTax',
    amounts: [{ value: '180.00' }, { value: '215.00' }],
  });
});

test('saving an unchanged form keeps a month-end period anchor', async () => {
  const payFields = buildPayFields({
    frequency: 'monthly',
    periodAnchor: '2027-01-31',
    firstPayday: '2027-03-05',
  });
  const services = await renderWithRecords('/paydays/paydays', payFields);
  await pressControl('Save');
  expect(screen).toHavePathname('/pay-setup');
  expect(readStoredRecords(services).payCalendars).toEqual(buildRecords(payFields).payCalendars);
});

test('an allowance is entered once, for every later check', async () => {
  const services = await renderInJuly('/allowances');
  await pressControl('Add allowance');
  await fillFields({ Allowance: 'Per diem', Amount: '20/day' });
  await pressControl('Save');
  expect(readNetByPayday(services)).toMatchObject({
    '2027-07-23': '4070.00',
    '2027-09-03': '4300.00',
  });
});

describe('someone with flat tax deductions', () => {
  const deductions = [
    buildDeduction(1, '6.2', { mode: 'percent', name: 'Social Security' }),
    buildDeduction(2, '3', { mode: 'percent', name: 'State withholding' }),
    buildDeduction(3, '200.00', { name: 'Health insurance' }),
  ];

  test('is not offered real withholding again after declining', async () => {
    await renderInJuly('/pay', { deductions });
    await pressControl('No thanks');
    expect(screen.queryByText('Work out my taxes')).toBeNull();
  });

  test('is taxed once after accepting, from then on', async () => {
    const services = await renderInJuly('/pay', { deductions });
    const pastChecks = readPastChecks(services);
    await pressControl('Work out my taxes');
    await pressControl('Single', 'radio');
    await pressControl('Save');
    expect(readPastChecks(services)).toEqual(pastChecks);
    // Wages of 3,850.00, less 238.70, 55.83, 496.60 and 115.50.
    expect(readNetByPayday(services)['2027-07-23']).toBe('2943.37');
  });
});
