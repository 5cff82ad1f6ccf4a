import * as fc from 'fast-check';

import { isInRange, toDayNumber, toIsoDate } from '@/domain/dates';
import { listDayStatuses } from '@/domain/schedule/schedule';
import { findNearestGoal, measureGoal, measureRenewal } from '@/domain/seaService/progress';
import { listQuickRanges } from '@/domain/seaService/quickRanges';
import { buildServiceReport } from '@/domain/seaService/report';
import { listSumTerms } from '@/domain/seaService/sumTerms';
import { listVesselTotals } from '@/domain/seaService/vesselTotals';
import { mergeVessel, removeVessel, saveAssignment } from '@/store/actions/seaService';

import { dayArbitrary, recordsArbitrary, TEST_RANGE } from '../support/arbitraries';
import { buildVesselFields, buildRange, buildFigures, buildRotation } from '../support/builders';
import { buildLetter } from '../support/letterBuilder';
import { createTestStore } from '../support/testServices';

const TODAY = toDayNumber('2027-03-01');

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

test('quick ranges end today at the latest', () => {
  expect(listQuickRanges(buildLog(), TODAY)).toEqual([
    { label: 'This hitch', isHitch: true, ...buildRange('2027-02-12', '2027-03-01') },
    { label: 'This year', ...buildRange('2027-01-01', '2027-03-01') },
    { label: 'Last year', ...buildRange('2026-01-01', '2026-12-31') },
    { label: 'Last 12 months', ...buildRange('2026-03-02', '2027-03-01') },
    { label: 'Last 5 years', ...buildRange('2022-03-02', '2027-03-01') },
    { label: 'Whole career', ...buildRange('2027-01-01', '2027-03-01') },
  ]);
});

describe('the report of one hitch', () => {
  const kateFields = buildVesselFields(['2027-01-01', 'Kate'], ['2027-02-12', 'Second']);

  test.each([
    [300, null, {}, 28],
    [2, null, {}, 30],
    [20, null, kateFields, 28],
    [20, 'Second', kateFields, 28],
    [300, 'Kate', kateFields, 28],
    [2, 'Kate', kateFields, 30],
    [-2, null, kateFields, 26],
  ])(
    'counts %d days on vessel %s only if they correct it (case %#)',
    (days, vesselId, recordFields, expected) => {
      const service = { vesselId, twelveHourDays: false };
      const adjustments = [
        { id: 'adjustment', date: '2027-01-05', days, reason: 'Other', service },
      ];
      const range = buildRange('2027-01-01', '2027-01-28');
      const query = { range, vesselName: '', today: TODAY, omitsOtherService: true };
      expect(buildServiceReport(buildLog({ ...recordFields, adjustments }), query).total).toBe(
        expected,
      );
    },
  );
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
  expect(measureRenewal(buildLog({ adjustments }), TODAY)).toMatchObject({
    dayCount: 346,
    projectedDay: toDayNumber('2027-01-01') + 12 * 42 + 23,
  });
});

describe('a goal', () => {
  const GOAL = { targetDays: 30, startDate: '2027-01-01', countsCredit: false };
  const twoPositions = buildVesselFields(
    ['2027-01-01', 'First', { position: 'Deckhand', route: 'Inland' }],
    ['2027-02-12', 'First', { position: 'Mate', route: 'Western Rivers' }],
  );

  test.each([
    [{ position: 'deck hand' }, 28],
    [{ route: 'western rivers' }, 18],
    [{ position: 'Mate', route: 'Inland' }, 0],
  ])('with the filter %j counts %d days', (filter, expected) => {
    expect(measureGoal(buildLog(twoPositions), { ...GOAL, ...filter }, TODAY).dayCount).toBe(
      expected,
    );
  });

  test('for a former position has no projected day', () => {
    const goal = { ...GOAL, position: 'Deckhand' };
    expect(measureGoal(buildLog(twoPositions), goal, TODAY).projectedDay).toBeNull();
  });

  test('states the day on which it was reached', () => {
    expect(toIsoDate(measureGoal(buildLog(), GOAL, TODAY).reachedDay)).toBe('2027-02-13');
  });

  test('is reached again after an adjustment takes it below the target', () => {
    const log = buildLog({
      adjustments: [{ id: 'yard', date: '2027-02-20', days: -10, reason: 'Yard' }],
    });
    expect(toIsoDate(measureGoal(log, GOAL, TODAY).reachedDay)).toBe('2027-02-23');
  });

  test('that starts before the schedule reports the unknown dates', () => {
    expect(
      measureGoal(buildLog(), { ...GOAL, startDate: '2025-01-10' }, TODAY).unknownRanges,
    ).toEqual([buildRange('2025-01-10', '2026-12-31')]);
  });

  test.each([
    ['the one reached next', [540, 30, 90], 90],
    ['a recently reached one if none is left', [5, 40], 40],
    ['none if all were reached long ago', [5], undefined],
  ])('is nearest if it is %s', (_, targets, expected) => {
    const goals = targets.map((targetDays) => ({ ...GOAL, targetDays }));
    expect(findNearestGoal(buildLog(), goals, TODAY)?.goal.targetDays).toBe(expected);
  });
});

test('time between jobs is known, and a job’s time before its rotation is not', () => {
  const log = buildLog({
    jobs: [
      { id: 'job', lastDay: '2027-01-29' },
      { id: 'next', firstDay: '2027-02-10' },
    ],
    rotations: [buildRotation(), buildRotation({ jobId: 'next', startDate: '2027-02-20' })],
  });
  expect(buildReport(log, buildRange('2027-01-01', '2027-03-01')).unknownRanges).toEqual([
    buildRange('2027-02-10', '2027-02-19'),
  ]);
});

describe('vessel actions', () => {
  const kateFields = buildVesselFields(['2027-01-01', 'M/V Miss Kate']);

  test.each([
    [{ name: 'miss kate', isDistinct: false }, 1],
    [{ name: 'miss kate', isDistinct: true }, 2],
    [{ name: 'Kate', isDistinct: false }, 2],
  ])('an assignment to the typed vessel %j leaves %d vessels', (newVessel, expected) => {
    const { store } = createTestStore(kateFields);
    store.dispatch(
      saveAssignment({ from: '2027-02-12', service: { newVessel, twelveHourDays: false } }),
    );
    expect(store.getState().records.vessels).toHaveLength(expected);
  });

  test('correcting an assignment corrects the days taken off it', () => {
    const [assignment] = kateFields.assignments;
    const { service } = assignment;
    const { store } = createTestStore({
      ...kateFields,
      adjustments: [{ id: 'yard', date: '2027-01-05', days: -2, reason: 'Yard', service }],
    });
    store.dispatch(saveAssignment({ ...assignment, service: { ...service, position: 'Mate' } }));
    expect(store.getState().records.adjustments[0].service.position).toBe('Mate');
  });

  test('removing a vessel keeps its assignments', () => {
    const { store } = createTestStore(kateFields);
    store.dispatch(removeVessel('M/V Miss Kate'));
    expect(store.getState().records.assignments).toMatchObject([{ service: { vesselId: null } }]);
  });

  test('a removal that would make two letter rows conflict names the letter', () => {
    const { store } = createTestStore({
      ...kateFields,
      letters: [buildLetter(), buildLetter({ id: 'kate', service: { vesselId: 'M/V Miss Kate' } })],
    });
    expect(() => store.dispatch(removeVessel('M/V Miss Kate'))).toThrow(
      'Your letter from Old company needs this boat.',
    );
  });

  test('merging a vessel moves its days and particulars', () => {
    const duplicate = { ...kateFields.vessels[0], tonnage: '199' };
    const { store } = createTestStore({
      ...kateFields,
      vessels: [duplicate, { id: 'kate', name: 'Kate' }],
    });
    store.dispatch(mergeVessel(duplicate, 'kate'));
    expect(store.getState().records).toMatchObject({
      vessels: [{ id: 'kate', name: 'Kate', tonnage: '199' }],
      assignments: [{ service: { vesselId: 'kate' } }],
    });
  });
});
