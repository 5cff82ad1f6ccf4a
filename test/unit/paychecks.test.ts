import * as fc from 'fast-check';
import { parse as parseCsv } from 'papaparse';

import { toDayNumber, toIsoDate } from '@/domain/dates';
import { listShortChecks } from '@/domain/pay/checks';
import { derivePercent, sumCents, takePercent, toAmount, toCents } from '@/domain/pay/money';
import { buildPayCsv } from '@/domain/pay/payCsv';
import { describeStubGap } from '@/domain/pay/stubComparison';
import { TAX_KINDS } from '@/domain/pay/taxes';
import { serializeCsv } from '@/lib/csv';
import { TAX_TABLES } from '@/registry/taxTables';

import { recordsArbitrary } from '../support/arbitraries';
import {
  buildDeduction,
  buildEvent,
  buildPayFields,
  buildRange,
  buildFigures,
  buildPayCalendar,
  buildPayTerms,
  buildWithholding,
  JOB_ID,
  US_FORMATTERS,
} from '../support/builders';

const SALARY = { basis: 'salary', annualSalary: '52000.00', absenceRate: '100.00' };
const BONUS = {
  id: 'bonus',
  jobId: JOB_ID,
  date: '2027-01-05',
  amount: '175.00',
  label: 'Bonus',
  taxed: true,
};

function buildStub(fields) {
  return {
    id: 'stub',
    jobId: JOB_ID,
    periodEnd: '2027-01-14',
    gross: '1300.00',
    net: '1290.00',
    settled: false,
    ...fields,
  };
}

function listChecks(recordFields) {
  return buildFigures({ ...buildPayFields(), ...recordFields }).ledger.listChecks(
    buildRange('2026-01-01', '2028-12-31'),
  );
}

function listAmounts(key, recordFields) {
  return listChecks(recordFields).map((check) => toAmount(check[key]));
}

describe('for any records', () => {
  const checksArbitrary = recordsArbitrary.map((records) =>
    listChecks(records).filter(({ jobId }) => jobId !== JOB_ID),
  );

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
          ({ salary, floorCorrection, days, extras, allowances, deductionLines, taxes }) =>
            (salary ?? 0) +
            floorCorrection +
            sumCents([...days, ...extras, ...allowances], (line) => line.amount) -
            sumCents(TAX_KINDS, (kind) => taxes?.[kind] ?? 0) -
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
          sumCents(
            checks.flatMap((check) => check.deductionLines),
            (line) => line.taken,
          ) + (checks.at(-1)?.carriedOut ?? 0),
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
    payTerms: [
      buildPayTerms({ dayRate: '300.00' }),
      buildPayTerms({ from: '2027-02-12', dayRate: '320.00' }),
    ],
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
  expect(
    listAmounts('gross', {
      ...buildPayFields({ sickRate: '80.00' }),
      events: [buildEvent('2027-01-05', 'sick')],
    })[0],
  ).toBe('1380.00');
});

test('a day-rate period that starts before the schedule is incomplete', () => {
  const checks = listChecks({ ...buildPayFields({ periodAnchor: '2026-12-31' }) });
  expect(checks.slice(0, 2).map((check) => check.isIncomplete)).toEqual([true, false]);
});

test.each([
  ['docks an unpaid sick day', {}, [buildEvent('2027-01-05', 'sick')], '1900.00'],
  [
    'refunds at most the docked amount',
    { sickRate: '250.00' },
    [buildEvent('2027-01-05', 'sick')],
    '2000.00',
  ],
  [
    'keeps a ridden-over lost day docked',
    {},
    [buildEvent('2027-01-13', 'homeEarly'), buildEvent('2027-01-14', 'rideOver')],
    '1950.00',
  ],
  [
    'never goes below zero',
    { absenceRate: '500.00' },
    [buildEvent('2027-01-02', 'homeEarly')],
    '0.00',
  ],
])('a salary %s', (_name, fields, events, expected) => {
  expect(listAmounts('gross', { ...buildPayFields({ ...SALARY, ...fields }), events })[0]).toBe(
    expected,
  );
});

test('a salary change within a period is weighted by days and rounded once', () => {
  const payTerms = [
    buildPayTerms(SALARY),
    buildPayTerms({ ...SALARY, from: '2027-01-06', annualSalary: '60000.00' }),
  ];
  // (5 × 52,000 + 9 × 60,000) ÷ (14 × 26) = 2,197.802…
  expect(listAmounts('gross', { payTerms })[0]).toBe('2197.80');
});

test('paydays on the 15th and the last day move off weekends and holidays', () => {
  const paydays = listChecks(
    buildPayFields({
      frequency: 'semimonthly',
      firstPayday: '2027-01-15',
      secondPeriodAnchor: '2027-01-16',
      secondPayday: '2027-01-31',
      movesToBusinessDay: true,
    }),
  ).map(({ payday }) => toIsoDate(payday));
  expect(paydays).toEqual(
    expect.arrayContaining(['2027-01-29', '2027-02-12', '2027-02-26', '2027-05-14', '2027-05-28']),
  );
});

test.each([
  ['a holiday on a Sunday closes the Monday', '2027-07-05', '2027-07-02'],
  ['a holiday on a Saturday leaves the Friday open', '2027-12-24', '2027-12-24'],
])('%s', (_name, firstPayday, expected) => {
  const [check] = listChecks(
    buildPayFields({ periodAnchor: firstPayday, firstPayday, movesToBusinessDay: true }),
  );
  expect(toIsoDate(check.payday)).toBe(expected);
});

test('a 401(k) lowers income-tax wages but not Social Security', () => {
  const [check] = listChecks({
    ...buildPayFields({ ...SALARY, annualSalary: '104000.00' }),
    withholdings: [buildWithholding()],
    deductions: [
      buildDeduction(1, '200.00', { taxTreatment: 'beforeAllTax' }),
      buildDeduction(2, '10', { mode: 'percent', taxTreatment: 'beforeIncomeTax' }),
    ],
  });
  expect(check.taxes).toMatchObject({ socialSecurity: 23_560, incomeTaxWages: 340_000 });
});

test('a year without tax tables uses the nearest year’s', () => {
  const { ledger } = buildFigures({ ...buildPayFields(), withholdings: [buildWithholding()] });
  expect(ledger.listChecksOfYear(2040)[0].taxes.tableYear).toBe(TAX_TABLES.at(-1).year);
});

test('a period counts only the days before the next calendar’s anchor', () => {
  const weekly = buildPayCalendar({
    id: 'weekly',
    frequency: 'weekly',
    periodAnchor: '2027-01-20',
    firstPayday: '2027-01-29',
  });
  const checks = listChecks({ payCalendars: [buildPayCalendar(), weekly] }).slice(0, 4);
  expect(checks.map(({ payday, gross }) => [toIsoDate(payday), toAmount(gross)])).toEqual([
    ['2027-01-22', '1400.00'],
    ['2027-01-29', '700.00'],
    ['2027-02-05', '500.00'],
    ['2027-02-05', '200.00'],
  ]);
});

test('there is no next payday after the last job’s last check', () => {
  const { ledger } = buildFigures({
    ...buildPayFields(),
    jobs: [{ id: JOB_ID, lastDay: '2027-01-29' }],
  });
  expect(ledger.findNextPayday(toDayNumber('2027-02-20'))).toBeNull();
});

test.each([
  ['extraPay', { date: '2026-12-31', amount: '5.00', label: 'Bonus', taxed: true }],
  ['stubs', { periodEnd: '2026-12-31', gross: '5.00', net: '5.00', settled: false }],
])('an item of %s that no check covers is a conflict', (key, fields) => {
  const figures = buildFigures({
    ...buildPayFields(),
    [key]: [{ id: 'item', jobId: JOB_ID, ...fields }],
  });
  expect(figures.listConflicts()).toMatchObject([{ key, record: { id: 'item' } }]);
});

test('a percentage derived from a stub is the shortest one that fits', () => {
  expect(derivePercent(toCents('65.98'), toCents('4550.00'))).toBe('1.45');
});

test('a percentage derived from a stub reproduces the stub to the cent', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.integer({ min: 1, max: 3_000_000 }), (taken, rest) => {
      expect(takePercent(taken + rest, derivePercent(taken, taken + rest))).toBe(taken);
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

test.each(['a;=1+1', 'a; @SUM(A1)', 'a;"=1+1', 'a\t+1', 'a\n=1+1'])(
  'no part of the CSV cell %j is a formula where semicolons or tabs split it',
  (text) => {
    const cells = serializeCsv([['first', text]]).split(/[;\t\r\n]/);
    expect(cells.filter((cell) => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
  },
);

describe('the pay CSV', () => {
  const readRows = (recordFields) =>
    parseCsv(buildPayCsv(listChecks(recordFields), 'USD'), { header: true }).data;

  test('has each tax', () => {
    expect(readRows({ withholdings: [buildWithholding({ statePercent: '3' })] })[0]).toMatchObject({
      'Social Security': '86.80',
      Medicare: '20.30',
      'Federal tax': '81.54',
      'State tax': '42.00',
    });
  });

  test('has the stub beside the estimate', () => {
    expect(readRows({ stubs: [buildStub()] })[0]).toMatchObject({
      Net: '1290.00',
      'Estimated net': '1400.00',
      'Stub gross': '1300.00',
      'Stub net': '1290.00',
      Status: 'Stub short',
    });
  });

  test('has the amount of extra pay', () => {
    expect(readRows({ extraPay: [BONUS] })[0]).toMatchObject({
      'Extra pay': '175.00',
      'Extra pay for': 'Bonus',
    });
  });

  test('leaves out a deduction that no check has', () => {
    const amounts = [{ from: null, mode: 'fixed', value: '5.00', active: false }];
    expect(
      readRows({ deductions: [buildDeduction(1, '5.00', { name: 'Loan', amounts })] })[0],
    ).not.toHaveProperty('Loan');
  });
});

describe('a stub', () => {
  // 10 days at 325, 2 ride-over days at 450, a bonus of 175, dues of 40 and untaxed mileage of 120.
  const [check] = listChecks({
    ...buildPayFields({
      periodAnchor: '2027-01-19',
      firstPayday: '2027-02-05',
      dayRate: '325.00',
      rideOverRate: '450.00',
      allowances: [{ name: 'Mileage', amount: '120.00', per: 'crewChange', taxed: false }],
    }),
    events: [buildEvent('2027-01-29', 'rideOver', { to: '2027-01-30' })],
    extraPay: [{ ...BONUS, date: '2027-01-20' }],
    deductions: [buildDeduction(1, '40.00')],
  });

  test.each([
    ['4325.00', '4405.00', 'Matches'],
    ['4325.00', '4404.98', 'Matches'],
    ['4445.00', '4405.00', 'Matches'],
    ['4000.00', '4080.00', '$325.00 short: one day’s pay'],
    ['3675.00', '3755.00', '$650.00 short: 2 days’ pay'],
    ['3875.00', '3955.00', '$450.00 short: one day’s pay (Ride-over)'],
    ['4075.00', '4155.00', '$250.00 short: ride-over paid at the day rate'],
    ['4150.00', '4230.00', '$175.00 short: Bonus'],
    ['4324.99', '4404.99', '$0.01 short'],
    ['4650.00', '4730.00', '$325.00 over: one day’s pay'],
    ['4450.00', '4530.00', '$125.00 over'],
    ['4325.00', '4362.90', '$42.10 short after deductions'],
    ['4445.00', '4362.90', '$42.10 short after deductions'],
  ])('with gross %s and net %s reads %j', (gross, net, expected) => {
    expect(describeStubGap(check, { gross, net }, US_FORMATTERS).title).toBe(expected);
  });

  test('that counts per diem in its gross is still short by a missing day', () => {
    const allowances = [{ name: 'Per diem', amount: '50.00', per: 'dayAboard', taxed: false }];
    const [perDiemCheck] = listChecks(buildPayFields({ dayRate: '325.00', allowances }));
    // 13 days at 325, and 14 of per diem.
    const stub = { gross: '4925.00', net: '4925.00' };
    expect(describeStubGap(perDiemCheck, stub, US_FORMATTERS).title).toBe(
      '$325.00 short: one day’s pay',
    );
  });

  test('that lacks an untaxed allowance names it', () => {
    const { detail } = describeStubGap(check, { gross: '4325.00', net: '4285.00' }, US_FORMATTERS);
    expect(detail).toContain('Mileage');
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('that is short, with settled %s, lists %i short checks', (settled, expected) => {
    const { ledger, records } = buildFigures({
      ...buildPayFields(),
      stubs: [buildStub({ settled })],
    });
    expect(listShortChecks(ledger, records.stubs)).toHaveLength(expected);
  });
});

test.each([
  [2026, '24500.00'],
  [2027, '25500.00'],
])('a 401(k) and a Roth share the limit of %i', (year, expected) => {
  const { ledger } = buildFigures({
    ...buildPayFields({
      ...SALARY,
      annualSalary: '200000.00',
      periodAnchor: '2025-12-19',
      firstPayday: '2026-01-09',
    }),
    deductions: [1, 2].map((priority) =>
      buildDeduction(priority, '10', { mode: 'percent', hasRetirementLimit: true }),
    ),
  });
  expect(
    toAmount(sumCents(ledger.listChecksOfYear(year), (check) => check.deductionsApplied)),
  ).toBe(expected);
});
