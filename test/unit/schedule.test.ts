import * as fc from 'fast-check';

import { addMonths, toDayNumber, toIsoDate } from '@/domain/dates';
import { buildMonthGrid } from '@/domain/monthGrid';
import { getHitchStatus } from '@/domain/schedule/hitchStatus';
import { formatDayCount } from '@/domain/schedule/labels';
import { getInitialEffectiveDate } from '@/domain/schedule/rotationChanges';
import { buildSchedule, getDayStatus, isAboard, listDayStatuses } from '@/domain/schedule/schedule';
import { getLocalDay, getLocalInstant } from '@/domain/timeZones';

import { dayArbitrary, scheduleRecordsArbitrary, TEST_RANGE } from '../support/arbitraries';
import { buildOverride, buildRecords, buildRotation, US_FORMATTERS } from '../support/builders';

function getStatusOn(date, recordFields) {
  return getHitchStatus(buildSchedule(buildRecords(recordFields)), toDayNumber(date));
}

/** A day-by-day reference model of the schedule rules. */
function simulateStatuses({ rotations, overrides }) {
  const latestFirst = rotations.toSorted((left, right) =>
    right.effectiveFrom.localeCompare(left.effectiveFrom),
  );
  function getHitchId(day) {
    const rotation = latestFirst.find(({ effectiveFrom }) => toDayNumber(effectiveFrom) <= day);
    if (!rotation) return 'none';
    const cycleLength = rotation.daysOn + rotation.daysOff;
    const offset = day - toDayNumber(rotation.startDate);
    const cycleNumber = Math.floor(offset / cycleLength);
    return offset - cycleNumber * cycleLength < rotation.daysOn
      ? `${rotation.id}/${cycleNumber}`
      : 'off';
  }

  const overridesByDay = new Map(
    overrides.map((override) => [toDayNumber(override.date), override]),
  );
  const statuses = [];
  let absence = null;
  for (let day = TEST_RANGE.from; day <= TEST_RANGE.to; day++) {
    const hitchId = getHitchId(day);
    if (absence?.hitchId !== hitchId || absence.returnDay === day) absence = null;
    let status = ['none', 'off'].includes(hitchId) ? hitchId : 'on';
    if (absence) status = 'off';

    const { kind, returnDate } = overridesByDay.get(day) ?? {};
    const returnDay = returnDate && toDayNumber(returnDate);
    if (kind === 'rideOver' && status === 'off') status = kind;
    if (kind === 'sick' && status === 'on') status = kind;
    if (
      kind === 'homeEarly' &&
      status === 'on' &&
      (!returnDay || getHitchId(returnDay) === hitchId)
    ) {
      status = kind;
      absence = { hitchId, returnDay };
    }
    statuses.push(status);
  }
  return statuses;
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
          simulateStatuses(records),
        );
      }),
    );
  });

  test('without overrides, the count follows the cycle formula', () => {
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
      const sides = listDayStatuses(schedule, { from: today, to: crewChangeDay }).map(isAboard);
      expect(sides.indexOf(!sides[0])).toBe(sides.length - 1);
    }),
  );
});

test('flagged overrides have no effect on any day', () => {
  fc.assert(
    fc.property(scheduleRecordsArbitrary, (records) => {
      const schedule = buildSchedule(records);
      const overrides = records.overrides.filter(
        (override) => !schedule.flagged.some((flagged) => flagged.override === override),
      );
      expect(listDayStatuses(buildSchedule({ ...records, overrides }), TEST_RANGE)).toEqual(
        listDayStatuses(schedule, TEST_RANGE),
      );
    }),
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
  ['a ride-over', buildOverride('2027-01-29', 'rideOver'), toDayNumber('2027-01-29')],
  ['an early departure', buildOverride('2027-01-20', 'homeEarly'), toDayNumber('2027-01-29')],
  ['a sick day', buildOverride('2027-01-28', 'sick'), null],
])('reports the scheduled relief only if it moved: %s', (_name, override, expected) => {
  expect(getStatusOn('2027-01-10', { overrides: [override] }).scheduledCrewChangeDay).toBe(
    expected,
  );
});

test.each([
  ['2027-01-17', '2027-02-01'],
  ['2027-01-18', '2027-01-18'],
  ['2027-01-31', '2027-01-18'],
  ['2027-02-01', '2027-02-01'],
])('onboarding on %s for a hitch on 2027-02-01 takes effect on %s', (today, expected) => {
  expect(
    getInitialEffectiveDate({ startDate: '2027-02-01', daysOff: 14 }, toDayNumber(today)),
  ).toBe(expected);
});

test.each([
  ['Sunday', 0, 5],
  ['Monday', 1, 6],
])('August 2027 from %s', (_name, firstWeekday, rowCount) => {
  expect(buildMonthGrid(toDayNumber('2027-08-15'), firstWeekday).rowCount).toBe(rowCount);
});
