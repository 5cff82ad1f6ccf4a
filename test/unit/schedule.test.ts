import * as fc from 'fast-check';

import { addMonths, toDayNumber, toIsoDate } from '@/domain/dates';
import { buildMonthGrid } from '@/domain/monthGrid';
import { buildSchedule } from '@/domain/schedule/buildSchedule';
import { listCrewChanges } from '@/domain/schedule/crewChanges';
import { isAboard } from '@/domain/schedule/dayKinds';
import { getHitchStatus } from '@/domain/schedule/hitchStatus';
import { formatDayCount } from '@/domain/schedule/labels';
import { getInitialEffectiveDate } from '@/domain/schedule/rotationChanges';
import { getDayStatus, listDayStatuses } from '@/domain/schedule/schedule';
import { getLocalDay, getLocalInstant } from '@/domain/timeZones';

import { dayArbitrary, scheduleRecordsArbitrary, TEST_RANGE } from '../support/arbitraries';
import {
  buildEvent,
  buildRecords,
  buildRotation,
  buildRange,
  buildShift,
  JOB_ID,
  US_FORMATTERS,
} from '../support/builders';
import { simulateStatuses } from '../support/scheduleModel';

function getStatusOn(date, recordFields) {
  return getHitchStatus(buildSchedule(buildRecords(recordFields)), toDayNumber(date));
}

describe.each([
  'America/Chicago',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
])('in %s', (timeZone) => {
  beforeAll(() => setProcessTimeZone(timeZone));

  test('day statuses match the reference model', () => {
    fc.assert(
      fc.property(scheduleRecordsArbitrary, (records) => {
        expect(listDayStatuses(buildSchedule(records), TEST_RANGE)).toEqual(
          simulateStatuses(records, TEST_RANGE),
        );
      }),
    );
  });

  test('without events, the count follows the cycle formula', () => {
    const lengthArbitrary = fc.integer({ min: 1, max: 90 });
    fc.assert(
      fc.property(lengthArbitrary, lengthArbitrary, dayArbitrary, (daysOn, daysOff, day) => {
        const index = (day - toDayNumber('2027-01-01')) % (daysOn + daysOff);
        const expected =
          index < daysOn
            ? {
                location: 'aboard',
                currentDay: index + 1,
                totalDays: daysOn,
                remainingDays: daysOn - index - 1,
                crewChangeDay: day - index + daysOn,
              }
            : {
                location: 'home',
                currentDay: index - daysOn + 1,
                totalDays: daysOff,
                crewChangeDay: day - index + daysOn + daysOff,
              };
        expect(
          getStatusOn(toIsoDate(day), { rotations: [buildRotation({ daysOn, daysOff })] }),
        ).toMatchObject(expected);
      }),
    );
  });

  test('a date formats as the same calendar day', () => {
    expect(US_FORMATTERS.formatDate(toDayNumber('2027-09-05'), 'full')).toBe(
      'Sunday, September 5, 2027',
    );
  });

  test('adding a month clamps to the end of February', () => {
    expect(toIsoDate(addMonths(toDayNumber('2028-01-31'), 1))).toBe('2028-02-29');
  });

  test('the instant of 09:00 reads 09:00 on the same day', () => {
    fc.assert(
      fc.property(dayArbitrary, (day) => {
        const localTime = new Date(getLocalInstant(day, 9, timeZone)).toLocaleString('sv-SE', {
          timeZone,
        });
        expect(localTime).toBe(`${toIsoDate(day)} 09:00:00`);
      }),
    );
  });
});

test('the crew change is the first day on the other side', () => {
  fc.assert(
    fc.property(scheduleRecordsArbitrary, dayArbitrary, (records, today) => {
      const schedule = buildSchedule(records);
      const { crewChangeDay } = getHitchStatus(schedule, today);
      const sides = listDayStatuses(schedule, { from: today, to: today + 800 }).map(isAboard);
      expect(sides.indexOf(!sides[0])).toBe(crewChangeDay === null ? -1 : crewChangeDay - today);
    }),
  );
});

describe('after the last job ends', () => {
  const fields = { jobs: [{ id: JOB_ID, lastDay: '2027-01-31' }] };

  test.each([
    ['2027-01-30', 'jobEnding'],
    ['2040-01-01', 'betweenJobs'],
  ])('%s has no next day on', (date, reason) => {
    expect(getStatusOn(date, fields)).toMatchObject({ reason, crewChangeDay: null });
  });

  test('the last crew change is the relief', () => {
    const crewChanges = listCrewChanges(
      buildSchedule(buildRecords(fields)),
      buildRange('2027-01-02', '2047-01-01'),
    );
    expect(crewChanges.map(({ day }) => toIsoDate(day))).toEqual(['2027-01-29']);
  });
});

test('a next job without a rotation has no next day on', () => {
  const jobs = [
    { id: JOB_ID, lastDay: '2027-01-31' },
    { id: 'next', firstDay: '2027-03-01' },
  ];
  expect(getStatusOn('2027-02-10', { jobs }).crewChangeDay).toBeNull();
});

test('a schedule that begins mid-hitch makes no crew change', () => {
  const records = buildRecords({ rotations: [buildRotation({ effectiveFrom: '2027-01-05' })] });
  expect(listCrewChanges(buildSchedule(records), buildRange('2027-01-01', '2027-01-28'))).toEqual(
    [],
  );
});

test.each([
  ['has no rotation', [buildShift('2026-12-18', '2026-12-19')], 'no schedule'],
  ['is 8 days from a relief', [buildShift('2027-01-21', '2027-01-22')], 'within 7 days'],
  [
    'is not after the crew change before',
    [buildShift('2027-02-12', '2027-01-29', 'aboard')],
    'after the one before',
  ],
  [
    'moves to before its rotation',
    [buildShift('2027-01-01', '2026-12-30', 'aboard')],
    'before its rotation',
  ],
  [
    'repeats a move',
    [buildShift('2027-01-29', '2027-01-31'), buildShift('2027-01-31', '2027-02-02')],
    'already been moved',
  ],
])('a shift conflicts if it %s', (_name, shifts, reason) => {
  expect(buildSchedule(buildRecords({ shifts })).conflicts).toMatchObject([
    { record: shifts.at(-1), reason: expect.stringContaining(reason) },
  ]);
});

test('an early relief by a shift reports the scheduled date', () => {
  const shifts = [buildShift('2027-01-29', '2027-01-26')];
  expect(toIsoDate(getStatusOn('2027-01-10', { shifts }).scheduledCrewChangeDay)).toBe(
    '2027-01-29',
  );
});

test.each([
  ['2027-03-14T06:00:00Z', 'Day 3 of 14 off'],
  ['2027-03-15T04:59:00Z', 'Day 3 of 14 off'],
  ['2027-03-15T05:00:00Z', 'Day 4 of 14 off'],
])('across the start of DST in Chicago, %s is %s', (instant, expected) => {
  const date = toIsoDate(getLocalDay(Date.parse(instant), 'America/Chicago'));
  expect(formatDayCount(getStatusOn(date))).toBe(expected);
});

test('the day before the first rotation has no schedule', () => {
  expect(getDayStatus(buildSchedule(buildRecords()), toDayNumber('2026-12-31'))).toBe('none');
  expect(getStatusOn('2026-12-31').location).toBe('waiting');
});

test.each([
  ['a ride-over', buildEvent('2027-01-29', 'rideOver'), toDayNumber('2027-01-29')],
  ['an early departure', buildEvent('2027-01-20', 'homeEarly'), toDayNumber('2027-01-29')],
  ['a sick day', buildEvent('2027-01-28', 'sick'), null],
])('reports the scheduled relief only if it moved: %s', (_name, event, expected) => {
  expect(getStatusOn('2027-01-10', { events: [event] }).scheduledCrewChangeDay).toBe(expected);
});

test.each([
  ['2027-01-17', '2027-02-01'],
  ['2027-01-18', '2027-01-18'],
  ['2027-01-31', '2027-01-18'],
  ['2027-02-01', '2027-02-01'],
])('onboarding on %s for a hitch on 2027-02-01 takes effect on %s', (today, expected) => {
  expect(
    getInitialEffectiveDate(buildRotation({ startDate: '2027-02-01' }), toDayNumber(today)),
  ).toBe(expected);
});

test.each([
  ['Sunday', 0, 5],
  ['Monday', 1, 6],
])('August 2027 from %s', (_name, firstWeekday, rowCount) => {
  expect(buildMonthGrid(toDayNumber('2027-08-15'), firstWeekday).rowCount).toBe(rowCount);
});

test('14/7/14/14 has reliefs on January 15 and February 5, and restarts on February 19', () => {
  const segments = [
    { daysOn: 14, daysOff: 7 },
    { daysOn: 14, daysOff: 14 },
  ];
  const schedule = buildSchedule(buildRecords({ rotations: [buildRotation({ segments })] }));
  const crewChanges = listCrewChanges(schedule, buildRange('2027-01-02', '2027-02-28'));
  expect(crewChanges.map(({ day }) => toIsoDate(day))).toEqual([
    '2027-01-15',
    '2027-01-22',
    '2027-02-05',
    '2027-02-19',
  ]);
});
