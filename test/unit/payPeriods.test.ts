import * as fc from 'fast-check';

import { getYearRange, toDayNumber, toIsoDate } from '@/domain/dates';
import {
  countEarlierChecks,
  planCalendarChange,
  planCalendarCorrection,
} from '@/domain/pay/calendarChanges';
import { findPayCalendarError } from '@/domain/pay/calendarRules';
import { buildPayCycle, startCycleAt } from '@/domain/pay/calendarSetup';
import {
  buildCycleFromAnswers,
  findHolidayAfter,
  toPaydayAnswers,
} from '@/domain/pay/paydayAnswers';
import { getPayPeriod, listPayPeriods } from '@/domain/pay/periods';

import { stubDatesArbitrary } from '../support/arbitraries';
import { buildPayCalendar, JOB_ID } from '../support/builders';

function listPaydays(fields) {
  return listPayPeriods(buildPayCalendar(fields), getYearRange(2027)).map(({ payday }) =>
    toIsoDate(payday),
  );
}

function listPeriods(cycle, firstIndex = 0) {
  return Array.from({ length: 30 }, (_, offset) => getPayPeriod(cycle, firstIndex + offset));
}

/** Defaults to the first check of `buildPayCalendar`. */
function buildTypedCalendar(answers, movesToBusinessDay = false) {
  const cycle = buildCycleFromAnswers({
    frequency: 'biweekly',
    payday: '2027-01-22',
    periodStart: null,
    periodEnd: '2027-01-14',
    usualDays: [],
    ...answers,
  });
  return cycle && { ...cycle, jobId: JOB_ID, movesToBusinessDay };
}

const STORED_CALENDAR = { ...buildTypedCalendar(), id: 'stored' };

test.each([
  ['2027-01-31', false, ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['2027-01-30', false, ['2027-02-28', '2027-03-30', '2027-04-30']],
  ['2027-02-28', false, ['2027-03-31', '2027-04-30', '2027-05-31']],
  ['2027-02-28', true, ['2027-03-28', '2027-04-28', '2027-05-28']],
])('monthly paydays from %s with keepDayOfMonth %s', (firstPayday, keepDayOfMonth, expected) => {
  expect(listPaydays({ frequency: 'monthly', firstPayday, keepDayOfMonth }).slice(1, 4)).toEqual(
    expected,
  );
});

test('biweekly pay from 2027-01-01 has a 27th check on 2027-12-31', () => {
  expect(listPaydays({ firstPayday: '2027-01-01' }).slice(26)).toEqual(['2027-12-31']);
});

test('pay on the 15th and the last day has 24 checks', () => {
  const paydays = listPaydays({
    frequency: 'semimonthly',
    firstPayday: '2027-01-15',
    secondPayday: '2027-01-31',
    secondPeriodAnchor: '2027-01-16',
  });
  expect(paydays).toHaveLength(24);
  expect(paydays.slice(2, 4)).toEqual(['2027-02-15', '2027-02-28']);
});

test.each([
  ['2026-12-31', 'before its pay period starts'],
  ['2027-03-01', 'more than 45 days'],
])('rejects the payday %s for 2027-01-01 to 2027-01-14', (firstPayday, message) => {
  expect(findPayCalendarError(buildPayCalendar({ firstPayday })).message).toContain(message);
});

test('accepts a payday 45 days after the period', () => {
  expect(findPayCalendarError(buildPayCalendar({ firstPayday: '2027-02-28' }))).toBeNull();
});

test('the periods of consecutive years neither overlap nor leave gaps', () => {
  fc.assert(
    fc.property(stubDatesArbitrary, fc.integer({ min: 2027, max: 2045 }), (stubDates, year) => {
      const calendar = buildPayCycle(stubDates);
      const periods = [year, year + 1].flatMap((payYear) =>
        listPayPeriods(calendar, getYearRange(payYear)),
      );
      expect(periods.every(({ from, to }) => from <= to)).toBe(true);
      expect(periods.slice(1).map(({ from }) => from)).toEqual(
        periods.slice(0, -1).map(({ to }) => to + 1),
      );
    }),
  );
});

test('a cycle that starts at another period has the same periods', () => {
  fc.assert(
    fc.property(stubDatesArbitrary, fc.integer({ min: -40, max: 40 }), (stubDates, index) => {
      const cycle = buildPayCycle(stubDates);
      expect(listPeriods(startCycleAt(cycle, index))).toEqual(listPeriods(cycle, index));
    }),
    { numRuns: 500 },
  );
});

describe('the usual days', () => {
  const answers = {
    frequency: 'semimonthly',
    payday: '2027-02-26',
    periodStart: '2027-02-16',
    periodEnd: '2027-02-28',
  };

  test.each([
    [
      [15, 31],
      ['2027-02-28', '2027-03-15', '2027-03-31'],
    ],
    [
      [30, 15],
      ['2027-02-28', '2027-03-15', '2027-03-30'],
    ],
    [
      [13, 28],
      ['2027-02-28', '2027-03-13', '2027-03-28'],
    ],
  ])('%j set the paydays, although the stub’s date moved', (usualDays, expected) => {
    expect(listPaydays(buildTypedCalendar({ ...answers, usualDays })).slice(0, 3)).toEqual(
      expected,
    );
  });

  test('a payday can move into the month before', () => {
    const calendar = buildTypedCalendar({
      frequency: 'monthly',
      payday: '2027-04-30',
      periodEnd: '2027-04-25',
      usualDays: [1],
    });
    expect(listPaydays(calendar).slice(0, 2)).toEqual(['2027-05-01', '2027-06-01']);
  });

  test('a stub far from both has no cycle', () => {
    expect(buildTypedCalendar({ ...answers, usualDays: [5, 20] })).toBeNull();
  });
});

test.each([
  ['2026-12-31', '2027-01-01'],
  ['2027-10-08', '2027-10-11'],
  ['2027-01-22', null],
])('the bank holiday whose check comes on %s is %s', (payday, expected) => {
  expect(findHolidayAfter(toDayNumber(payday))).toBe(expected && toDayNumber(expected));
});

describe('a newer stub on the same cycle', () => {
  const plans = {
    change: (stored, typed) => planCalendarChange([stored], typed),
    correction: (stored, typed) => planCalendarCorrection(stored, typed, stored.periodAnchor),
  };

  test.each(Object.keys(plans))('leaves any calendar as it is, as a %s', (kind) => {
    fc.assert(
      fc.property(stubDatesArbitrary, fc.nat(600), (stubDates, index) => {
        const stored = buildPayCalendar(buildPayCycle(stubDates));
        expect(plans[kind](stored, buildTypedCalendar(toPaydayAnswers(stored, index)))).toEqual(
          stored,
        );
      }),
      { numRuns: 500 },
    );
  });

  test('is recognized although a holiday moved its payday', () => {
    const stored = {
      ...buildTypedCalendar({ payday: '2026-12-18', periodEnd: '2026-12-13' }, true),
      id: 'stored',
    };
    const typed = buildTypedCalendar({ payday: '2026-12-31', periodEnd: '2026-12-27' }, true);
    expect(planCalendarChange([stored], typed)).toEqual(stored);
  });

  test('starts a new calendar if its paydays begin to move', () => {
    const typed = buildTypedCalendar({ payday: '2027-07-09', periodEnd: '2027-07-01' }, true);
    expect(planCalendarChange([STORED_CALENDAR], typed)).toEqual(typed);
  });
});

test('an older stub on the same cycle adds the earlier checks', () => {
  const typed = buildTypedCalendar({ payday: '2027-01-08', periodEnd: '2026-12-31' });
  expect(planCalendarChange([STORED_CALENDAR], typed)).toEqual({ ...typed, id: 'stored' });
});

test('a correction from a newer stub keeps the earlier checks', () => {
  const typed = buildTypedCalendar({ payday: '2027-07-08', periodEnd: '2027-07-03' });
  expect(
    planCalendarCorrection(STORED_CALENDAR, typed, STORED_CALENDAR.periodAnchor),
  ).toMatchObject({ id: 'stored', periodAnchor: '2027-01-03', firstPayday: '2027-01-21' });
});

test.each([
  ['the first payday of the year', false, null, 20],
  ['the first payday that does not move into the year before', true, null, 19],
  ['the first day of the job', false, '2027-09-01', 2],
])('counting back stops at %s', (_name, movesToBusinessDay, firstDay, expected) => {
  const calendar = buildTypedCalendar(
    { payday: '2027-10-08', periodEnd: '2027-10-03' },
    movesToBusinessDay,
  );
  const job = { id: JOB_ID, firstDay, lastDay: null };
  expect(countEarlierChecks(calendar, job, toDayNumber('2027-10-12'))).toBe(expected);
});
