import * as fc from 'fast-check';

import { getYearRange, toIsoDate } from '@/domain/dates';
import { findPayCalendarError } from '@/domain/pay/calendarRules';
import { buildPayCycle, extendCycleToJanuary, toStubDates } from '@/domain/pay/calendarSetup';
import { getPayPeriod, listPayPeriods } from '@/domain/pay/periods';

import { stubDatesArbitrary } from '../support/arbitraries';
import { buildPayCalendar, buildRange } from '../support/builders';

function listPaydays(fields) {
  return listPayPeriods(buildPayCalendar(fields), getYearRange(2027)).map(({ payday }) =>
    toIsoDate(payday),
  );
}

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

test('a calendar gives back the stub dates that it was built from', () => {
  fc.assert(
    fc.property(stubDatesArbitrary, (stubDates) => {
      expect(toStubDates(buildPayCycle(stubDates))).toEqual(stubDates);
    }),
    { numRuns: 1000 },
  );
});

test('counting back to January leaves the later periods unchanged', () => {
  fc.assert(
    fc.property(stubDatesArbitrary, (stubDates) => {
      const calendar = buildPayCycle(stubDates);
      const laterRange = buildRange(stubDates.firstPayday, '2028-12-31');
      expect(listPayPeriods(extendCycleToJanuary(calendar, 2027), laterRange)).toEqual(
        listPayPeriods(calendar, laterRange),
      );
    }),
    { numRuns: 500 },
  );
});

test('counting back to January starts at the first payday of the year', () => {
  fc.assert(
    fc.property(stubDatesArbitrary, (stubDates) => {
      const calendar = extendCycleToJanuary(buildPayCycle(stubDates), 2027);
      expect(
        [-1, 0].map((index) => toIsoDate(getPayPeriod(calendar, index).payday).slice(0, 7)),
      ).toEqual(['2026-12', '2027-01']);
    }),
  );
});
