import { screen } from 'expo-router/testing-library';

import { toCents } from '@/domain/pay/money';
import { TAX_KINDS } from '@/domain/pay/taxes';

import captainCase from '../fixtures/cases/v2/taxes-captain.json';
import deckhandCase from '../fixtures/cases/v2/taxes-deckhand.json';
import {
  buildEvent,
  buildPayFields,
  buildRotation,
  JOB_ID,
  US_FORMATTERS,
} from '../support/builders';
import {
  addPresetDeduction,
  getCheckAmount,
  renderOnDate,
  setSwitch,
  submitStep,
} from '../support/payScreens';
import {
  chooseOption,
  fillFields,
  pressControl,
  readStoredRecords,
  renderApp,
  renderWithRecords,
} from '../support/renderApp';

const FIRST_CHECK = { Payday: '1/22/27', 'Last day that check covers': '1/14/27' };

function formatAmount(amount) {
  return US_FORMATTERS.formatMoney(toCents(amount));
}

async function skipTaxes() {
  await setSwitch('Work out my taxes', false);
  await pressControl('Next');
}

async function skipStub() {
  await pressControl('Next');
  await pressControl('See my checks');
}

test('a deduction that exceeds the gross carries over', async () => {
  await renderApp('/pay');
  await pressControl('Set up pay');
  await submitStep({ 'Day rate': '$100' });
  await submitStep(FIRST_CHECK);
  await skipTaxes();
  await addPresetDeduction('Child support', { Amount: '3,000' });
  await skipStub();
  expect(getCheckAmount('2027-01-22', 'net')).toHaveTextContent('$0.00');
  expect(getCheckAmount('2027-01-22', 'carried')).toHaveTextContent('$1,600.00');
});

describe('typed in through the screens, to the cent:', () => {
  /** Compares Pay, and the taxes on the next check, with `workedCase`. */
  async function expectFigures(workedCase) {
    const { net, firstChecks } = workedCase.expect.pay[2027];
    expect(screen.getByTestId('pay-year-net')).toHaveTextContent(formatAmount(net));
    for (const check of firstChecks.slice(0, 5)) {
      expect(getCheckAmount(check.payday, 'net')).toHaveTextContent(formatAmount(check.net));
    }
    const nextCheck = firstChecks.find(({ payday }) => payday >= '2027-01-10');
    await pressControl(/^Next check/);
    for (const kind of TAX_KINDS.filter((name) => nextCheck[name] !== '0.00')) {
      expect(screen.getByText(formatAmount(nextCheck[kind]))).toBeOnTheScreen();
    }
  }

  test('a deckhand with insurance, a 401(k) and child support', async () => {
    await renderWithRecords('/pay-setup', { events: [buildEvent('2027-01-19', 'homeEarly')] });
    await submitStep({ 'Day rate': '325', 'Ride-over rate': '450' });
    await setSwitch('Paid early if banks are closed', false);
    await submitStep({ Payday: '1/8/27', 'Last day that check covers': '12/31/26' }, [
      'Same rotation',
    ]);
    await submitStep({ 'State tax percentage (optional)': '3.5' }, ['Single']);
    await addPresetDeduction('Health insurance', { Amount: '186.40' });
    await addPresetDeduction('401(k)', { Percentage: '6' });
    await addPresetDeduction('Child support', { Amount: '240' });
    await skipStub();
    await pressControl('Show 1 earlier');
    await expectFigures(deckhandCase);
  });

  test('a captain paid twice a month, with a new W-4 in July', async () => {
    await renderWithRecords('/pay-setup', {
      rotations: [buildRotation({ daysOn: 20, daysOff: 10 })],
    });
    await submitStep({ 'Day rate': '900', 'Ride-over rate': '1,100' });
    await chooseOption('Checks come', 'Twice a month');
    await fillFields({
      'First usual day': '15',
      'Second usual day': '31',
      Payday: '1/29/27',
      'First day that check covers': '1/16/27',
      'Last day that check covers': '1/31/27',
    });
    await setSwitch('Count back to January', true);
    await pressControl('Next');
    await submitStep({ 'Dependents amount (optional)': '4,600' }, ['Married']);
    await skipStub();
    await pressControl('Pay setup');
    await pressControl(/^Taxes/);
    await pressControl('The rest of the W-4');
    await setSwitch('Two jobs', true);
    await fillFields({
      Starting: '7/1/27',
      'Dependents amount (optional)': '',
      'Extra each check (4c)': '50',
    });
    await pressControl('Save');
    await pressControl('Back');
    await expectFigures(captainCase);
  });
});

describe('checks that are counted back to before the schedule', () => {
  async function countBackFromOctober(recordFields) {
    const services = await renderOnDate('2027-10-12', '/pay-setup', {
      rotations: [buildRotation({ startDate: '2027-10-04' })],
      ...recordFields,
    });
    await submitStep({ 'Day rate': '250' });
    await fillFields({ Payday: '10/8/27', 'Last day that check covers': '10/3/27' });
    await setSwitch('Count back to January', true);
    return services;
  }

  test('are not saved without a question', async () => {
    await countBackFromOctober();
    await pressControl('Next');
    expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  });

  test.each([
    ['New to this job', ['See my checks'], '$3,313.60'],
    ['Not sure', ['Next', 'See my checks'], '$3,313.60'],
    // The extended rotation has an empty check on Oct 8, which carries one premium.
    ['Same rotation', ['Next', 'See my checks'], '$3,127.20'],
  ])('leave no false debt after “%s”', async (answer, lastButtons, expected) => {
    await countBackFromOctober();
    await submitStep({}, [answer]);
    await skipTaxes();
    await addPresetDeduction('Health insurance', { Amount: '186.40' });
    for (const name of lastButtons) await pressControl(name);
    expect(screen.getByTestId('pay-next-net')).toHaveTextContent(expected);
  });

  test.each(['Same rotation', 'New to this job', 'Not sure'])(
    'show “%s” again after Back',
    async (answer) => {
      await countBackFromOctober();
      await submitStep({}, [answer]);
      await pressControl('Back');
      expect(screen.getByRole('radio', { name: answer })).toBeChecked();
    },
  );

  test.each(['Same rotation', 'New to this job'])(
    'keep nothing of “%s” once it is corrected',
    async (answer) => {
      const services = await countBackFromOctober();
      const { jobs, rotations } = readStoredRecords(services);
      await submitStep({}, [answer]);
      await pressControl('Back');
      await submitStep({}, ['Not sure']);
      expect(readStoredRecords(services)).toMatchObject({ jobs, rotations });
    },
  );

  test('remove no sea days that were added by hand without a question', async () => {
    const adjustments = [{ id: 'summer', date: '2027-08-31', days: 60, reason: 'Summer' }];
    const services = await countBackFromOctober({ adjustments });
    await submitStep({}, ['Same rotation']);
    expect(screen.getByText(/60 days: Summer/)).toBeOnTheScreen();
    expect(readStoredRecords(services).adjustments).toMatchObject(adjustments);
  });
});

test.each([
  ['the latest stub, counted back,', 'Oct 8, 2027', '10/3/27', true],
  ['an older stub', 'Sep 10, 2027', '9/5/27', false],
])(
  'the payday of %s is shown again after going back to the rate',
  async (_name, payday, periodEnd, countsBack) => {
    await renderOnDate('2027-10-12', '/pay-setup', {
      rotations: [buildRotation({ startDate: '2026-01-01' })],
    });
    await submitStep({ 'Day rate': '250' });
    await fillFields({ Payday: payday, 'Last day that check covers': periodEnd });
    await setSwitch('Count back to January', countsBack);
    for (const name of ['Next', 'Back', 'Back', 'Next']) await pressControl(name);
    expect(screen.getByLabelText('Payday')).toHaveDisplayValue(payday);
  },
);

test('an unpaid sick day under a salary costs the suggested amount', async () => {
  await renderWithRecords('/pay-setup', { events: [buildEvent('2027-01-05', 'sick')] });
  await pressControl('Salary', 'radio');
  await submitStep({ 'Yearly salary': '78,000', 'Ride-over rate': '0' });
  await submitStep(FIRST_CHECK);
  await skipTaxes();
  await skipStub();
  // 3,000.00, less 78,000 over 243 days on.
  expect(getCheckAmount('2027-01-22', 'gross')).toHaveTextContent('$2,679.01');
});

describe('after the rate and the paydays', () => {
  async function reachThirdStep(recordFields) {
    const services = await renderWithRecords('/pay-setup', recordFields);
    await submitStep({ 'Day rate': '100' });
    await submitStep(FIRST_CHECK);
    return services;
  }

  test('the currency is pinned', async () => {
    expect(readStoredRecords(await reachThirdStep()).settings.currency).toBe('USD');
  });

  test('taxes need a filing status', async () => {
    await reachThirdStep();
    await pressControl('Next');
    expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  });

  test('taxes that were switched off are not offered on Pay', async () => {
    await reachThirdStep();
    await skipTaxes();
    await skipStub();
    expect(screen.queryByText('Work out my taxes')).toBeNull();
  });

  test('a count of dependents is not taken for dollars', async () => {
    await reachThirdStep();
    await submitStep({ 'Dependents amount (optional)': '2' }, ['Married']);
    expect(screen.getByText(/not the number of dependents/)).toBeOnTheScreen();
  });

  test('another currency skips US taxes', async () => {
    await reachThirdStep({ settings: { currency: 'CAD' } });
    expect(screen).toHavePathname('/pay-setup/deductions');
  });

  test('going back corrects the saved paydays', async () => {
    const services = await reachThirdStep();
    await pressControl('Back');
    await submitStep({ Payday: '1/21/27' });
    expect(readStoredRecords(services).payCalendars).toMatchObject([
      { firstPayday: '2027-01-21', periodAnchor: '2027-01-01' },
    ]);
  });

  test('the last step compares the stub with its check', async () => {
    await reachThirdStep();
    await submitStep({}, ['Single']);
    await pressControl('Next');
    await fillFields({ 'Gross on the stub': '1,400', 'Net on the stub': '1,211.36' });
    await pressControl('See my checks');
    expect(screen.getByTestId('check-2027-01-22')).toHaveTextContent(/Matches/);
  });
});

test('Pay offers taxes if set-up was left before them', async () => {
  await renderWithRecords('/pay', buildPayFields());
  await pressControl('Work out my taxes');
  expect(screen).toHavePathname('/withholding/new');
});

describe('with a job that has not started', () => {
  const recordFields = {
    ...buildPayFields(),
    jobs: [
      { id: JOB_ID, name: 'Old company', lastDay: '2027-01-28' },
      { id: 'next', name: 'New company', firstDay: '2027-03-01' },
    ],
    rotations: [buildRotation(), buildRotation({ jobId: 'next', startDate: '2027-03-01' })],
  };

  test('its link sets up that job', async () => {
    const services = await renderWithRecords('/pay-setup?job=next', recordFields);
    await submitStep({ 'Day rate': '400' });
    await submitStep({ Payday: '3/19/27', 'Last day that check covers': '3/14/27' });
    await submitStep({}, ['Single']);
    await addPresetDeduction('Dues', { Amount: '20' });
    const { payTerms, payCalendars, withholdings, deductions } = readStoredRecords(services);
    const added = [payTerms[1], payCalendars[1], withholdings[0], deductions[0]];
    expect(added.map(({ jobId }) => jobId)).toEqual(['next', 'next', 'next', 'next']);
  });

  test('a later stub is counted back to its first day', async () => {
    const services = await renderWithRecords('/pay-setup?job=next', recordFields);
    await submitStep({ 'Day rate': '400' });
    await submitStep({ Payday: '4/16/27', 'Last day that check covers': '4/11/27' });
    expect(readStoredRecords(services).payCalendars[1].periodAnchor).toBe('2027-03-01');
  });

  test('“Same rotation” extends that job’s own rotation', async () => {
    const rotations = [buildRotation(), buildRotation({ jobId: 'next', startDate: '2027-03-08' })];
    const services = await renderWithRecords('/pay-setup?job=next', { ...recordFields, rotations });
    await submitStep({ 'Day rate': '400' });
    await submitStep({ Payday: '3/19/27', 'Last day that check covers': '3/14/27' }, [
      'Same rotation',
    ]);
    expect(readStoredRecords(services).rotations).toMatchObject([
      { effectiveFrom: '2027-01-01' },
      { effectiveFrom: '2027-03-01' },
    ]);
  });

  test('extra pay added under the old job goes to that job', async () => {
    const services = await renderOnDate('2027-03-05', `/pay-setup?job=${JOB_ID}`, recordFields);
    await pressControl('Add extra pay');
    await fillFields({ 'What it’s for': 'Bonus', Amount: '500' });
    await pressControl('Save');
    expect(readStoredRecords(services).extraPay).toMatchObject([
      { jobId: JOB_ID, date: '2027-01-28' },
    ]);
  });

  test('the old job’s rate can still be corrected once it has started', async () => {
    const services = await renderOnDate('2027-03-05', '/pay-setup', recordFields);
    await chooseOption('Job', 'Old company');
    await pressControl(/^Rate/);
    await pressControl('Correct the past', 'radio');
    await fillFields({ 'Day rate': '110' });
    await pressControl('Save');
    await pressControl('Change');
    expect(readStoredRecords(services).payTerms).toMatchObject([
      { jobId: JOB_ID, dayRate: '110.00' },
    ]);
  });
});
