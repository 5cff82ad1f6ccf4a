import * as fc from 'fast-check';
import { parse as parseCsv } from 'papaparse';

import { toDayNumber } from '@/domain/dates';
import { createPayLedger } from '@/domain/pay/ledger';
import { derivePercent, scaleCents, sumCents, toAmount, toCents } from '@/domain/pay/money';
import { buildPayCsv } from '@/domain/pay/payCsv';
import { listGrossChanges } from '@/domain/pay/payImpact';
import { buildSchedule } from '@/domain/schedule/schedule';

import { recordsArbitrary } from '../support/arbitraries';
import {
  buildDeduction,
  buildOverride,
  buildPayProfile,
  buildRange,
  buildRecords,
} from '../support/builders';

const SALARY = { basis: 'salary', annualSalary: '52000.00', dayRate: '100.00' };

function listChecks(recordFields) {
  const records = buildRecords({ payProfile: buildPayProfile(), ...recordFields });
  return createPayLedger(records, buildSchedule(records)).listChecks(
    buildRange('2027-01-01', '2028-12-31'),
  );
}

function listAmounts(key, recordFields) {
  return listChecks(recordFields).map((check) => toAmount(check[key]));
}

describe('for any records', () => {
  const checksArbitrary = recordsArbitrary.map(listChecks);

  test('net is never negative', () => {
    fc.assert(
      fc.property(checksArbitrary, (checks) => {
        expect(checks.filter((check) => check.net < 0)).toEqual([]);
      }),
    );
  });

  test('the lines of a check add up to its net', () => {
    fc.assert(
      fc.property(checksArbitrary, (checks) => {
        const lineSums = checks.map(
          ({ salary, floorCorrection, days, extras, deductionLines }) =>
            (salary ?? 0) +
            floorCorrection +
            sumCents([...days, ...extras], (line) => line.amount) -
            sumCents(deductionLines, (line) => line.taken),
        );
        expect(lineSums).toEqual(checks.map((check) => check.net));
      }),
    );
  });

  test('all that is charged is either taken or still carried', () => {
    fc.assert(
      fc.property(checksArbitrary, (checks) => {
        const charged = sumCents(
          checks.flatMap((check) => check.deductionLines),
          (line) => line.charged,
        );
        expect(charged).toBe(
          sumCents(checks, (check) => check.deductionsApplied) + checks.at(-1).carriedOut,
        );
      }),
    );
  });

  test('each check carries in what the previous one carried out', () => {
    fc.assert(
      fc.property(checksArbitrary, (checks) => {
        expect(checks.slice(1).map((check) => check.carriedIn)).toEqual(
          checks.slice(0, -1).map((check) => check.carriedOut),
        );
      }),
    );
  });
});

test('a raise leaves earlier periods unchanged', () => {
  const gross = listAmounts('gross', {
    payProfile: buildPayProfile({ dayRate: '300.00' }),
    rateChanges: [{ id: 'raise', effectiveFrom: '2027-02-12', dayRate: '320.00' }],
  });
  expect(gross.slice(0, 4)).toEqual(['4200.00', '4200.00', '0.00', '4480.00']);
});

test('a shortfall accumulates', () => {
  expect(
    listAmounts('carriedOut', { deductions: [buildDeduction(1, '3000.00')] }).slice(0, 2),
  ).toEqual(['1600.00', '3200.00']);
});

test('a carried low-priority deduction is taken before a new high-priority one', () => {
  const [, secondCheck] = listChecks({
    deductions: [buildDeduction(2, '900.00'), buildDeduction(1, '1000.00')],
  });
  expect(secondCheck.deductionLines.map((line) => toAmount(line.taken))).toEqual([
    '900.00',
    '500.00',
  ]);
});

test('a yearly cap starts again in January', () => {
  const amounts = listAmounts('deductionsApplied', {
    deductions: [buildDeduction(1, '100.00', { yearlyCap: '150.00' })],
  });
  expect(amounts.filter((amount) => amount !== '0.00')).toEqual([
    '100.00',
    '50.00',
    '100.00',
    '50.00',
  ]);
});

test('a paid sick day earns the sick rate', () => {
  const payProfile = buildPayProfile({ sickPaid: true, sickRate: '80.00' });
  expect(
    listAmounts('gross', { payProfile, overrides: [buildOverride('2027-01-05', 'sick')] })[0],
  ).toBe('1380.00');
});

test('a day-rate period that starts before the schedule is incomplete', () => {
  const checks = listChecks({ payProfile: buildPayProfile({ periodAnchor: '2026-12-31' }) });
  expect(checks.slice(0, 2).map((check) => check.isIncomplete)).toEqual([true, false]);
});

test.each([
  ['docks an unpaid sick day', {}, [buildOverride('2027-01-05', 'sick')], '1900.00'],
  [
    'refunds at most the docked amount',
    { sickPaid: true, sickRate: '250.00' },
    [buildOverride('2027-01-05', 'sick')],
    '2000.00',
  ],
  [
    'keeps a ridden-over lost day docked',
    {},
    [buildOverride('2027-01-13', 'homeEarly'), buildOverride('2027-01-14', 'rideOver')],
    '1950.00',
  ],
  [
    'never goes below zero',
    { dayRate: '500.00' },
    [buildOverride('2027-01-02', 'homeEarly')],
    '0.00',
  ],
])('a salary %s', (_name, fields, overrides, expected) => {
  expect(
    listAmounts('gross', { payProfile: buildPayProfile({ ...SALARY, ...fields }), overrides })[0],
  ).toBe(expected);
});

test('a salary change within a period is weighted by days and rounded once', () => {
  const rateChanges = [{ id: 'raise', effectiveFrom: '2027-01-06', annualSalary: '60000.00' }];
  // (5 × 52,000 + 9 × 60,000) ÷ (14 × 26) = 2,197.802…
  expect(listAmounts('gross', { payProfile: buildPayProfile(SALARY), rateChanges })[0]).toBe(
    '2197.80',
  );
});

test('an early departure reports the loss on each check that it reaches', () => {
  const records = buildRecords({ payProfile: buildPayProfile() });
  const after = buildSchedule(
    buildRecords({ overrides: [buildOverride('2027-01-13', 'homeEarly')] }),
  );
  expect(
    listGrossChanges(records, buildSchedule(records), after, toDayNumber('2027-01-13')),
  ).toEqual([
    { payday: toDayNumber('2027-01-22'), difference: -20_000 },
    { payday: toDayNumber('2027-02-05'), difference: -140_000 },
  ]);
});

test('a percentage derived from a stub is the shortest one that fits', () => {
  expect(derivePercent(toCents('65.98'), toCents('4550.00'))).toBe('1.45');
});

test('a percentage derived from a stub reproduces the stub to the cent', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.integer({ min: 1, max: 3_000_000 }), (taken, rest) => {
      expect(scaleCents(taken + rest, derivePercent(taken, taken + rest), 100)).toBe(taken);
    }),
  );
});

test.each(['=1+1', '+1', '-2+3', '@SUM(A1)', '=A1\nB'])(
  'the CSV keeps the name %j as text',
  (name) => {
    const csv = buildPayCsv(
      listChecks({ deductions: [buildDeduction(1, '10.00', { name })] }),
      'USD',
    );
    expect(parseCsv(csv, { header: true }).data[0]).toMatchObject({
      [`'${name}`]: '10.00',
      Net: '1390.00',
    });
  },
);
