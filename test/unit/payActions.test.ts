import { toIsoDate } from '@/domain/dates';
import { isFlatTax } from '@/domain/pay/flatTaxes';
import { toAmount } from '@/domain/pay/money';
import { combineActions, saveItem } from '@/store/actions/action';
import {
  changeDeduction,
  moveDeduction,
  removeDeductionAmount,
  saveDeduction,
  saveExtraPay,
} from '@/store/actions/pay';
import { changePayTerms, removePayTerms, savePayTerms } from '@/store/actions/payTerms';
import { saveStub } from '@/store/actions/stubs';
import {
  changeWithholding,
  removeWithholding,
  saveWithholding,
} from '@/store/actions/withholdings';

import {
  buildDeduction,
  buildPayFields,
  buildPayTerms,
  buildWithholding,
  JOB_ID,
} from '../support/builders';
import { createTestStore } from '../support/testServices';

const RAISE = buildPayTerms({ from: '2027-02-01', dayRate: '120.00' });

function dispatchAction(action, recordFields) {
  const { store } = createTestStore({ ...buildPayFields(), ...recordFields });
  store.dispatch(action);
  return store.getState().records;
}

test('a correction reaches only the later values that were inherited', () => {
  const correction = savePayTerms(buildPayTerms({ dayRate: '105.00', rideOverRate: '160.00' }));
  const { payTerms } = dispatchAction(correction, { payTerms: [buildPayTerms(), RAISE] });
  expect(payTerms[1]).toMatchObject({ dayRate: '120.00', rideOverRate: '160.00' });
});

test('a first rate that was mistyped as the raise is corrected without the raise', () => {
  const { payTerms } = dispatchAction(savePayTerms(buildPayTerms()), {
    payTerms: [buildPayTerms({ dayRate: RAISE.dayRate }), RAISE],
  });
  expect(payTerms).toMatchObject([{ dayRate: '100.00' }, { dayRate: '120.00' }]);
});

test('a change before a planned raise outlasts the raise', () => {
  const change = savePayTerms(buildPayTerms({ from: '2027-01-15', sickRate: '80.00' }));
  const { payTerms } = dispatchAction(change, { payTerms: [buildPayTerms(), RAISE] });
  expect(payTerms[1]).toMatchObject({ dayRate: '120.00', sickRate: '80.00' });
});

test('removing a raise takes it out of the later terms', () => {
  const later = buildPayTerms({ from: '2027-03-01', dayRate: '120.00', sickRate: '80.00' });
  const { payTerms } = dispatchAction(removePayTerms(RAISE.id), {
    payTerms: [buildPayTerms(), RAISE, later],
  });
  expect(payTerms[1]).toMatchObject({ dayRate: '100.00', sickRate: '80.00' });
});

test.each([
  ['a negative rate', savePayTerms(buildPayTerms({ dayRate: '-1.00' })), 'from 0 to'],
  [
    'a percentage over 100',
    saveDeduction(buildDeduction(1, '1'), {
      from: null,
      mode: 'percent',
      value: '101',
      active: true,
    }),
    '0 to 100',
  ],
  [
    'extra pay that no check covers',
    saveExtraPay({
      jobId: JOB_ID,
      date: '2026-12-31',
      amount: '5.00',
      label: 'Bonus',
      taxed: true,
    }),
    'No check',
  ],
])('the store rejects %s', (_name, action, message) => {
  expect(() => dispatchAction(action)).toThrow(message);
});

test('moving a deduction up swaps its priority', () => {
  const { deductions } = dispatchAction(moveDeduction('deduction-5', -1), {
    deductions: [buildDeduction(1, '1.00'), buildDeduction(5, '5.00')],
  });
  expect(deductions).toMatchObject([
    { id: 'deduction-5', priority: 1 },
    { id: 'deduction-1', priority: 2 },
  ]);
});

test('removing the first rate makes the next one apply from the start', () => {
  const { payTerms } = dispatchAction(removePayTerms('terms-first'), {
    payTerms: [buildPayTerms(), RAISE],
  });
  expect(payTerms).toMatchObject([{ from: null, dayRate: '120.00' }]);
});

test('a corrected allowance reaches later terms that added another one', () => {
  const perDiem = { name: 'Per diem', amount: '20.00', per: 'dayAboard', taxed: false };
  const mileage = { name: 'Mileage', amount: '90.00', per: 'crewChange', taxed: false };
  const corrected = { ...perDiem, amount: '25.00' };
  const { payTerms } = dispatchAction(savePayTerms(buildPayTerms({ allowances: [corrected] })), {
    payTerms: [
      buildPayTerms({ allowances: [perDiem] }),
      { ...RAISE, allowances: [perDiem, mileage] },
    ],
  });
  expect(payTerms[1].allowances).toEqual([corrected, mileage]);
});

describe('a change of terms', () => {
  function changeFirstTerms(fields, recordFields) {
    const action = changePayTerms(buildPayTerms(), buildPayTerms(fields));
    return dispatchAction(action, { payTerms: [buildPayTerms(), RAISE], ...recordFields }).payTerms;
  }

  test('dated after a planned raise keeps that raise', () => {
    expect(changeFirstTerms({ from: '2027-03-01', sickRate: '80.00' })[2]).toMatchObject({
      dayRate: '120.00',
      sickRate: '80.00',
    });
  });

  test('joins another change of the same date', () => {
    expect(changeFirstTerms({ from: RAISE.from, sickRate: '80.00' })).toMatchObject([
      { sickRate: null },
      { dayRate: '120.00', sickRate: '80.00' },
    ]);
  });

  test('adds no entry if only the spelling of an amount differs', () => {
    expect(changeFirstTerms({ from: '2027-01-10', dayRate: '100' })).toHaveLength(2);
  });

  test('can switch the basis', () => {
    const salary = { basis: 'salary', annualSalary: '52000.00', absenceRate: '200.00' };
    expect(changeFirstTerms({ from: '2027-03-01', ...salary })[2]).toMatchObject(salary);
  });

  test('is refused after its job has ended', () => {
    const jobs = [{ id: JOB_ID, lastDay: '2027-02-28' }];
    expect(() => changeFirstTerms({ from: '2027-03-01', dayRate: '130.00' }, { jobs })).toThrow(
      'had ended',
    );
  });
});

describe('the history of a deduction', () => {
  const [first] = buildDeduction(1, '180.00').amounts;
  const planned = { ...first, from: '2027-08-01', value: '215.00' };
  const end = { ...first, from: '2027-07-06', active: false };
  const deduction = buildDeduction(1, '180.00', { amounts: [first, planned] });
  const listAmounts = (action) =>
    dispatchAction(action, { deductions: [deduction] }).deductions[0].amounts;

  test('gains no entry from a new name', () => {
    const rename = changeDeduction(
      { ...deduction, name: 'Dental' },
      { ...first, from: '2027-07-06' },
    );
    expect(listAmounts(rename)).toEqual([first, planned]);
  });

  test('can lose the planned amount that would restart it', () => {
    expect(listAmounts(changeDeduction(deduction, end, true))).toEqual([first, end]);
  });

  test('can have the date of an entry corrected', () => {
    const moved = { ...planned, from: '2027-07-01' };
    expect(listAmounts(saveDeduction(deduction, moved, planned.from))).toEqual([first, moved]);
  });

  test('refuses to move an entry onto another', () => {
    expect(() =>
      listAmounts(saveDeduction(deduction, { ...first, from: planned.from }, null)),
    ).toThrow('Another change');
  });

  test('can have an entry removed', () => {
    expect(listAmounts(removeDeductionAmount(deduction.id, planned.from))).toEqual([first]);
  });
});

describe('a flat tax deduction', () => {
  const federal = buildDeduction(1, '12', { mode: 'percent', name: 'Federal withholding' });
  const withholding = buildWithholding({ from: '2027-07-06' });

  /** Returns the date and the state of each amount of `deduction` after `actions`. */
  function listStates(deduction, ...actions) {
    const { deductions } = dispatchAction(combineActions(...actions), { deductions: [deduction] });
    return deductions[0].amounts.map(({ from, active }) => [from, active]);
  }

  test.each([
    'Social Security',
    'FICA',
    'Medicare Employee',
    'Fed W/H',
    'Taxes',
    'State withholding',
    'KY state tax',
  ])('is recognized as %j', (name) => {
    expect(isFlatTax({ name, amounts: [] })).toBe(true);
  });

  test.each(['State Farm', 'Navy Federal', 'Back taxes', 'City tax', 'Medical', '401(k)'])(
    'is not %j',
    (name) => {
      expect(isFlatTax({ name, amounts: [] })).toBe(false);
    },
  );

  test('ends where the first withholding record starts', () => {
    expect(listStates(federal, saveWithholding(withholding))).toEqual([
      [null, true],
      ['2027-07-06', false],
    ]);
  });

  test('follows a corrected start of that record', () => {
    const correction = saveWithholding({ ...withholding, from: '2027-08-01' });
    expect(listStates(federal, saveWithholding(withholding), correction)).toEqual([
      [null, true],
      ['2027-08-01', false],
    ]);
  });

  test.each([withholding.from, null])('resumes when the record from %s is removed', (from) => {
    const actions = [saveWithholding({ ...withholding, from }), removeWithholding(withholding.id)];
    expect(listStates(federal, ...actions)).toEqual([[null, true]]);
  });

  test('for the state goes on while the record has no state percentage', () => {
    expect(listStates({ ...federal, name: 'State tax' }, saveWithholding(withholding))).toEqual([
      [null, true],
    ]);
  });

  test.each(['State tax', 'Kentucky tax', 'MO withholding'])(
    'named %j ends where a later record adds a state percentage',
    (name) => {
      const change = changeWithholding({ ...withholding, from: '2027-09-01', statePercent: '3.5' });
      expect(listStates({ ...federal, name }, saveWithholding(withholding), change)).toEqual([
        [null, true],
        ['2027-09-01', false],
      ]);
    },
  );

  test('under another name ends if the user says that it is one', () => {
    const action = saveWithholding(buildWithholding(), [federal.id]);
    expect(listStates({ ...federal, name: 'Uncle Sam' }, action)).toEqual([[null, false]]);
  });

  test('cannot be added beside a withholding record', () => {
    const action = saveDeduction(federal, federal.amounts[0]);
    expect(() => dispatchAction(action, { withholdings: [buildWithholding()] })).toThrow(
      'already taken',
    );
  });
});

test('an unchanged withholding record adds no entry', () => {
  const action = changeWithholding(buildWithholding({ from: '2027-07-06' }));
  expect(dispatchAction(action, { withholdings: [buildWithholding()] }).withholdings).toHaveLength(
    1,
  );
});

test.each([
  ['2026-12-31', 'No check'],
  ['2027-01-13', 'already has a stub'],
])('the store rejects a stub through %s', (periodEnd, message) => {
  const stub = {
    jobId: JOB_ID,
    periodEnd: '2027-01-14',
    gross: '5.00',
    net: '5.00',
    settled: false,
  };
  const stubs = [{ ...stub, id: 'stub' }];
  expect(() => dispatchAction(saveStub({ ...stub, periodEnd }), { stubs })).toThrow(message);
});

test('the preview of a relief that is four days late and shifts the schedule is the result', () => {
  const { store } = createTestStore(
    buildPayFields({ dayRate: '625.00', rideOverRate: '625.00', crewChangePay: 'half' }),
  );
  const listChecks = () => store.getState().figures.ledger.listChecksOfYear(2027);
  const toLine = (payday, cents) => `${toIsoDate(payday)} ${toAmount(cents)}`;
  const action = saveItem('shifts', {
    destination: 'home',
    scheduledDate: '2027-01-29',
    actualDate: '2027-02-02',
  });
  const differences = new Map(
    store.previewAction(action).checks.map((change) => [change.payday, change.netDifference]),
  );
  const expected = listChecks().map(({ payday, net }) =>
    toLine(payday, net + (differences.get(payday) ?? 0)),
  );
  store.dispatch(action);
  expect(listChecks().map(({ payday, net }) => toLine(payday, net))).toEqual(expected);
  expect(expected[2]).toBe('2027-02-19 2812.50');
});
