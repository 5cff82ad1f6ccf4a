import * as fc from 'fast-check';

import { toDayNumber, toIsoDate } from '@/domain/dates';
import { findPayCalendarError } from '@/domain/pay/calendarRules';
import { buildPayCalendar } from '@/domain/pay/calendarSetup';
import { toAmount } from '@/domain/pay/money';

import { buildCredential, buildPayProfile, buildRecords, TIMESTAMP } from './builders';

const FIRST_DAY = toDayNumber('2027-01-01');
export const TEST_RANGE = { from: FIRST_DAY - 10, to: FIRST_DAY + 500 };

export const dayArbitrary = fc.integer({ min: FIRST_DAY, max: FIRST_DAY + 430 });
const dateArbitrary = dayArbitrary.map(toIsoDate);
const amountArbitrary = fc.integer({ min: 0, max: 300_000 }).map(toAmount);
const nameArbitrary = fc.string({ unit: 'grapheme', maxLength: 8 }).map((text) => `<${text}>`);

function createListArbitrary(shape, uniqueField, constraints = {}) {
  return fc
    .uniqueArray(fc.record(shape), {
      selector: (item) => item[uniqueField],
      maxLength: 4,
      ...constraints,
    })
    .map((items) =>
      items.map((item, index) => ({
        id: `id-${index}`,
        profileId: 'pay',
        createdAt: TIMESTAMP,
        ...item,
      })),
    );
}

const scheduleShape = {
  rotations: createListArbitrary(
    {
      daysOn: fc.integer({ min: 1, max: 90 }),
      daysOff: fc.integer({ min: 1, max: 90 }),
      startDate: dateArbitrary,
      effectiveFrom: dateArbitrary,
    },
    'effectiveFrom',
    { minLength: 1 },
  ),
  overrides: createListArbitrary(
    {
      date: dateArbitrary,
      kind: fc.constantFrom('rideOver', 'homeEarly', 'sick'),
      returnOffset: fc.option(fc.integer({ min: 1, max: 9 }), { freq: 2 }),
      note: fc.option(nameArbitrary),
    },
    'date',
    { maxLength: 40, size: 'max' },
  ).map((overrides) =>
    overrides.map((override) => ({
      ...override,
      returnDate:
        override.returnOffset && toIsoDate(toDayNumber(override.date) + override.returnOffset),
    })),
  ),
};

export const scheduleRecordsArbitrary = fc.record(scheduleShape).map(buildRecords);

export const stubDatesArbitrary = fc
  .record({
    frequency: fc.constantFrom('weekly', 'biweekly', 'semimonthly', 'monthly'),
    periodEnd: dayArbitrary,
    lagDays: fc.integer({ min: 0, max: 45 }),
    keepDayOfMonth: fc.boolean(),
  })
  .map(({ frequency, periodEnd, lagDays, keepDayOfMonth }) => ({
    frequency,
    keepDayOfMonth,
    periodEnd: toIsoDate(periodEnd),
    firstPayday: toIsoDate(periodEnd + lagDays),
    secondPeriodEnd: frequency === 'semimonthly' ? toIsoDate(periodEnd + 15) : null,
    secondPayday: frequency === 'semimonthly' ? toIsoDate(periodEnd + lagDays + 15) : null,
  }))
  .filter((stubDates) => !findPayCalendarError(buildPayCalendar(stubDates)));

const payProfileArbitrary = fc
  .record({
    stubDates: stubDatesArbitrary,
    basis: fc.constantFrom('dayRate', 'salary'),
    crewChangePay: fc.constantFrom('boardingDay', 'both', 'half'),
    dayRate: amountArbitrary,
    annualSalary: fc.integer({ min: 0, max: 20_000_000 }).map(toAmount),
    rideOverRate: amountArbitrary,
    sickPaid: fc.boolean(),
    sickRate: amountArbitrary,
  })
  .map(({ stubDates, ...rates }) => buildPayProfile({ ...rates, ...buildPayCalendar(stubDates) }));

export const recordsArbitrary = fc
  .record({
    ...scheduleShape,
    payProfile: payProfileArbitrary,
    deductions: createListArbitrary(
      {
        name: nameArbitrary,
        mode: fc.constantFrom('fixed', 'percent'),
        value: fc.integer({ min: 0, max: 10_000 }).map(toAmount),
        priority: fc.nat(9),
        active: fc.boolean(),
        from: fc.option(dateArbitrary, { freq: 2 }),
        yearlyCap: fc.option(amountArbitrary, { freq: 2 }),
      },
      'priority',
    ),
    rateChanges: createListArbitrary(
      { effectiveFrom: dateArbitrary, dayRate: amountArbitrary },
      'effectiveFrom',
    ),
    extraPay: createListArbitrary(
      { date: dateArbitrary, amount: amountArbitrary, label: nameArbitrary },
      'date',
    ),
    credentials: createListArbitrary(
      { name: nameArbitrary, number: fc.option(nameArbitrary), expiryDate: dateArbitrary },
      'name',
    ).map((items) => items.map(buildCredential)),
    adjustments: createListArbitrary(
      { date: dateArbitrary, days: fc.integer({ min: -365, max: 365 }), reason: nameArbitrary },
      'date',
    ),
    assignments: createListArbitrary(
      {
        from: dateArbitrary,
        vesselName: nameArbitrary,
        twelveHourDays: fc.boolean(),
        position: fc.option(nameArbitrary),
      },
      'from',
    ),
    goals: createListArbitrary(
      {
        name: nameArbitrary,
        targetDays: fc.integer({ min: 1, max: 999 }),
        startDate: dateArbitrary,
        countsCredit: fc.boolean(),
      },
      'name',
    ),
    notes: createListArbitrary({ date: dateArbitrary, text: nameArbitrary }, 'date'),
    personalDates: createListArbitrary(
      {
        name: nameArbitrary,
        month: fc.integer({ min: 1, max: 12 }),
        dayOfMonth: fc.integer({ min: 1, max: 29 }),
      },
      'name',
    ),
    settings: fc.record({
      theme: fc.constantFrom('system', 'dark'),
      showHolidays: fc.option(fc.boolean()),
      followUpReminders: fc.boolean(),
    }),
  })
  .map(buildRecords);
