import { screen } from 'expo-router/testing-library';

import { deriveFigures } from '@/domain/figures';
import { findEntryAt } from '@/domain/pay/history';

import {
  buildDeduction,
  buildEvent,
  buildPayFields,
  buildPayTerms,
  buildWithholding,
  JOB_ID,
} from '../support/builders';
import { getCheckAmount, renderOnDate } from '../support/payScreens';
import {
  fillFields,
  pressTab,
  pressControl,
  readStoredRecords,
  renderWithRecords,
  resumeApp,
} from '../support/renderApp';

const PAY_FIELDS = buildPayFields({ dayRate: '325.00' });
const SHORT_STUB = {
  id: 'stub',
  jobId: JOB_ID,
  periodEnd: '2027-01-14',
  gross: '4225.00',
  net: '4225.00',
  settled: false,
};
const SHORT_VERDICT = '$325.00 short: one day’s pay';

function getFirstListedCheckId() {
  return screen.getAllByTestId(/^check-\d/)[0].props.testID;
}

test('a ride-over raises the gross by the amount that its preview shows', async () => {
  await renderWithRecords('/day/2027-01-29', { ...buildPayFields() });
  await pressControl('Log ride-over');
  expect(screen.getByText('Adds $150.00')).toBeOnTheScreen();
  await pressControl('Save');
  await pressTab('Pay');
  expect(getCheckAmount('2027-02-19', 'gross')).toHaveTextContent('$150.00');
});

test.each(['/pay-rate/terms-first', '/pay-rate/new'])(
  '%s saved after midnight leaves a raise that started at midnight',
  async (url) => {
    const services = await renderWithRecords(url, {
      ...buildPayFields(),
      payTerms: [
        buildPayTerms({ dayRate: '405.00' }),
        buildPayTerms({ from: '2027-01-11', dayRate: '450.00' }),
      ],
    });
    await fillFields({ 'Ride-over rate': '500' });
    services.clock.now = Date.parse('2027-01-11T00:01:00-06:00');
    await resumeApp();
    await pressControl('Save');
    const { payTerms } = readStoredRecords(services);
    expect(['2027-01-10', '2027-01-11'].map((date) => findEntryAt(payTerms, date))).toMatchObject([
      { dayRate: '405.00', rideOverRate: '500.00' },
      { dayRate: '450.00', rideOverRate: '500.00' },
    ]);
  },
);

test('extending the rotation back completes an incomplete check', async () => {
  await renderWithRecords('/pay?year=2027', {
    ...buildPayFields({ periodAnchor: '2026-12-11', firstPayday: '2027-01-01' }),
  });
  expect(screen.getByTestId('check-2027-01-01')).toHaveTextContent(/Incomplete/);
  await pressControl('Extend rotation back');
  await pressControl('Extend');
  expect(getCheckAmount('2027-01-01', 'gross')).toHaveTextContent('$700.00');
});

describe('Pay', () => {
  test('opens the list at the next check', async () => {
    await renderOnDate('2027-07-06', '/pay', PAY_FIELDS);
    expect(getFirstListedCheckId()).toBe('check-2027-07-09');
  });

  test('lists a requested year from its first check', async () => {
    await renderOnDate('2027-07-06', '/pay?year=2027', PAY_FIELDS);
    expect(getFirstListedCheckId()).toBe('check-2027-01-22');
  });

  test('totals the year so far with the stub in place of its estimate', async () => {
    await renderOnDate('2027-02-10', '/pay', { ...PAY_FIELDS, stubs: [SHORT_STUB] });
    expect(screen.getByText('$8,775.00')).toBeOnTheScreen();
  });

  test('says that a check clears a shortfall', async () => {
    await renderWithRecords('/pay', { ...PAY_FIELDS, deductions: [buildDeduction(1, '180.00')] });
    expect(screen.getByTestId('check-2027-03-05')).toHaveTextContent(/Clears \$180.00/);
  });
});

describe('a check', () => {
  test('groups its days as a stub does', async () => {
    await renderWithRecords('/check/2027-01-22', PAY_FIELDS);
    expect(screen.getByText('14 days × $325.00')).toBeOnTheScreen();
  });

  test('shows an undocked sick day as part of the salary', async () => {
    await renderWithRecords('/check/2027-01-22', {
      ...buildPayFields({ basis: 'salary', annualSalary: '52000.00', absenceRate: '0.00' }),
      events: [buildEvent('2027-01-05', 'sick')],
    });
    await pressControl('Day by day');
    expect(screen.getAllByText('In salary')).toHaveLength(14);
  });

  test.each([
    ['2027-01-22', 0],
    ['2027-02-19', 1],
  ])('of %s has %i lines whose due amount differs', async (payday, expected) => {
    await renderWithRecords(`/check/${payday}`, {
      ...PAY_FIELDS,
      deductions: [buildDeduction(1, '180.00')],
    });
    expect(screen.queryAllByText(/^Due \$180.00/)).toHaveLength(expected);
  });

  test('leaves out a deduction that has ended', async () => {
    const loan = buildDeduction(1, '180.00', { name: 'Loan' });
    loan.amounts.push({ ...loan.amounts[0], from: '2027-02-01', active: false });
    await renderWithRecords('/check/2027-02-05', { ...PAY_FIELDS, deductions: [loan] });
    expect(screen.getByText('Gross')).toBeOnTheScreen();
    expect(screen.queryByText('Loan')).toBeNull();
  });

  test('says when it uses another year’s tax tables', async () => {
    await renderWithRecords('/check/2040-01-06', {
      ...PAY_FIELDS,
      withholdings: [buildWithholding()],
    });
    expect(screen.getByText(/^Uses the \d{4} tax tables/)).toBeOnTheScreen();
  });

  test('is named by the form for extra pay', async () => {
    await renderWithRecords('/extra-pay/new', PAY_FIELDS);
    await fillFields({ 'Date earned': '1/15/27' });
    expect(screen.getByText(/^Goes on the Fri, Feb 5 check/)).toBeOnTheScreen();
  });
});

describe('a stub', () => {
  test.each([
    ['4,550', 'Matches'],
    ['4,225', SHORT_VERDICT],
  ])('of %s is answered with %j', async (amount, expected) => {
    await renderOnDate('2027-01-22', '/check/2027-01-22', PAY_FIELDS);
    await pressControl('Enter my stub');
    await fillFields({ 'Gross on the stub': amount, 'Net on the stub': amount });
    await pressControl('Save');
    expect(screen).toHavePathname('/check/2027-01-22');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each(['2027-01-25', '2030-01-25'])(
    'that is short stays on Home on %s until it is settled',
    async (today) => {
      await renderOnDate(today, '/', { ...PAY_FIELDS, stubs: [SHORT_STUB] });
      await pressControl(SHORT_VERDICT);
      await pressControl('Mark settled');
      await pressControl('Back');
      expect(screen).toHavePathname('/');
      expect(screen.queryByText(SHORT_VERDICT)).toBeNull();
    },
  );
});

test.each([
  ['stubs', '/stub/item', 'Last day that check covers', { ...SHORT_STUB, periodEnd: '2026-12-31' }],
  [
    'extraPay',
    '/extra-pay/item',
    'Date earned',
    { date: '2026-12-31', amount: '5.00', label: 'Bonus', taxed: true },
  ],
])(
  'an item of %s that no check covers can be moved onto one',
  async (key, url, dateLabel, fields) => {
    const services = await renderWithRecords(url, {
      ...PAY_FIELDS,
      [key]: [{ ...fields, id: 'item', jobId: JOB_ID }],
    });
    await fillFields({ [dateLabel]: '1/14/27' });
    await pressControl('Save');
    expect(deriveFigures(readStoredRecords(services)).listConflicts()).toEqual([]);
  },
);
