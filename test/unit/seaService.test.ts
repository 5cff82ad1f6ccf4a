import * as fc from 'fast-check';
import { parse as parseCsv } from 'papaparse';

import { isInRange, toDayNumber, toIsoDate } from '@/domain/dates';
import { listDayStatuses } from '@/domain/schedule/schedule';
import { measureGoal, measureRenewal } from '@/domain/seaService/progress';
import { listQuickRanges } from '@/domain/seaService/quickRanges';
import { buildServiceCsv, buildServiceDocument } from '@/domain/seaService/recordExport';
import { buildServiceReport, listSumTerms } from '@/domain/seaService/report';
import { listVesselTotals } from '@/domain/seaService/vesselTotals';

import { dayArbitrary, recordsArbitrary, TEST_RANGE } from '../support/arbitraries';
import {
  buildVesselFields,
  buildRange,
  buildFigures,
  buildRotation,
  US_FORMATTERS,
} from '../support/builders';

const TODAY = toDayNumber('2027-03-01');
const YEAR_QUERY = { range: buildRange('2027-01-01', '2027-12-31'), vesselName: '', today: TODAY };

function buildLog(recordFields) {
  return buildFigures(recordFields).serviceLog;
}

function buildReport(log, range, vesselName = '') {
  return buildServiceReport(log, { range, vesselName, today: TODAY });
}

describe('for any records', () => {
  const logArbitrary = recordsArbitrary.map(buildLog);

  test('splitting a range does not change its total', () => {
    fc.assert(
      fc.property(logArbitrary, dayArbitrary, (log, splitDay) => {
        const first = buildReport(log, { from: TEST_RANGE.from, to: splitDay });
        const second = buildReport(log, { from: splitDay + 1, to: TEST_RANGE.to });
        expect(buildReport(log, TEST_RANGE)).toMatchObject({
          total: first.total + second.total,
          credit: first.credit + second.credit,
        });
      }),
    );
  });

  test('the terms of the sum add up to the total', () => {
    fc.assert(
      fc.property(logArbitrary, (log) => {
        const report = buildReport(log, TEST_RANGE);
        expect(listSumTerms(report).reduce((sum, { dayCount }) => sum + dayCount, 0)).toBe(
          report.total,
        );
      }),
    );
  });

  test('the vessel totals add up to the total', () => {
    fc.assert(
      fc.property(logArbitrary, (log) => {
        const report = buildReport(log, TEST_RANGE);
        expect(listVesselTotals(report).reduce((sum, { dayCount }) => sum + dayCount, 0)).toBe(
          report.total,
        );
      }),
    );
  });

  test('goals and the report count the same credit', () => {
    fc.assert(
      fc.property(logArbitrary, (log) => {
        const goal = {
          targetDays: 9999,
          startDate: toIsoDate(TEST_RANGE.from),
          countsCredit: true,
        };
        expect(measureGoal(log, goal, TEST_RANGE.to).dayCount).toBe(
          buildReport(log, TEST_RANGE).credit,
        );
      }),
      { numRuns: 30 },
    );
  });

  test('the calendar and sea service agree on every day served', () => {
    fc.assert(
      fc.property(logArbitrary, (log) => {
        const statuses = listDayStatuses(log.schedule, TEST_RANGE);
        const { intervals } = buildReport(log, TEST_RANGE);
        expect(
          statuses.map((_, index) =>
            intervals.some((interval) => isInRange(TEST_RANGE.from + index, interval)),
          ),
        ).toEqual(
          statuses.map((status) => ['on', 'rideOver', 'tradeOn', 'otherWork'].includes(status)),
        );
      }),
    );
  });
});

test.each([
  ['M/V Belle Rivière', 28],
  [' belle riviere ', 28],
  ['MV BELLE RIVIERE', 28],
  ['Second', 17],
  ['Belle', 28],
  ['An unassigned boat', 0],
])('the vessel %j counts %d days', (vesselName, expected) => {
  const log = buildLog(
    buildVesselFields(['2027-01-01', 'M/V Belle Rivière'], ['2027-02-12', 'M/V Second']),
  );
  expect(buildReport(log, buildRange('2027-01-01', '2027-02-28'), vesselName).total).toBe(expected);
});

test('quick ranges end today', () => {
  expect(listQuickRanges(buildLog().schedule, TODAY)).toEqual([
    { label: 'This hitch', ...buildRange('2027-02-12', '2027-03-01') },
    { label: 'This year', ...buildRange('2027-01-01', '2027-03-01') },
    { label: 'Last 12 months', ...buildRange('2026-03-02', '2027-03-01') },
    { label: 'Last 5 years', ...buildRange('2022-03-02', '2027-03-01') },
  ]);
});

// 540 days take 18 hitches of 20 days with the credit, and 27 without it.
test.each([
  [true, '2028-06-13'],
  [false, '2029-03-10'],
])('a 540-day goal on 20/10 with countsCredit %s is reached on %s', (countsCredit, expected) => {
  const log = buildLog({
    rotations: [buildRotation({ daysOn: 20, daysOff: 10 })],
    ...buildVesselFields(['2027-01-01', 'First', { twelveHourDays: true }]),
  });
  expect(
    toIsoDate(
      measureGoal(log, { targetDays: 540, startDate: '2027-01-01', countsCredit }, TODAY)
        .projectedDay,
    ),
  ).toBe(expected);
});

test('the renewal projection drops days that leave the five-year window', () => {
  const adjustments = [{ id: 'old', date: '2022-03-10', days: 300, reason: 'Earlier employer' }];
  // Day 360 of 28/14 is day 24 of the 13th hitch.
  expect(measureRenewal(buildLog({ adjustments }), TODAY, false)).toMatchObject({
    dayCount: 346,
    projectedDay: toDayNumber('2027-01-01') + 12 * 42 + 23,
  });
});

test('an exported record stops at today', () => {
  const rows = parseCsv(buildServiceCsv(buildLog(), YEAR_QUERY), { delimiter: ',' }).data;
  expect(rows).toContainEqual(['2027-02-12', '2027-03-01', 'Not recorded', '', '18']);
  expect(rows).toContainEqual(['2027', '28', '17', '1', ...Array(9).fill(''), '46']);
});

test('the CSV keeps a formula as text and a negative adjustment as a number', () => {
  const adjustments = [{ id: 'yard', date: '2027-02-03', days: -2, reason: '=HYPERLINK("x")' }];
  const rows = parseCsv(buildServiceCsv(buildLog({ adjustments }), YEAR_QUERY), {
    delimiter: ',',
  }).data;
  expect(rows).toContainEqual(['2027-02-03', `'=HYPERLINK("x")`, 'Not recorded', '-2']);
});

test('the printed record escapes markup in a vessel name', () => {
  const { markup } = buildServiceDocument(
    buildLog(buildVesselFields(['2027-01-01', '<img src=x>'])),
    YEAR_QUERY,
    US_FORMATTERS,
  );
  expect(markup).toContain('&lt;img src=x&gt;');
  expect(markup).not.toContain('<img');
});
