import * as fc from 'fast-check';

import { addDaysToDate, toDayNumber, toIsoDate } from '@/domain/dates';
import { findPayCalendarError } from '@/domain/pay/calendarRules';
import { buildPayCycle } from '@/domain/pay/calendarSetup';
import { toAmount } from '@/domain/pay/money';
import { eventKindSchema } from '@/domain/records/schedule';

import {
  buildCredential,
  buildRecords,
  buildRotation,
  buildWithholding,
  JOB_ID,
  TIMESTAMP,
} from './builders';

const FIRST_DAY = toDayNumber('2027-01-01');
export const TEST_RANGE = { from: FIRST_DAY - 10, to: FIRST_DAY + 500 };

export const dayArbitrary = fc.integer({ min: FIRST_DAY, max: FIRST_DAY + 430 });
export const dateArbitrary = dayArbitrary.map(toIsoDate);
export const amountArbitrary = fc.integer({ min: 0, max: 300_000 }).map(toAmount);
export const nameArbitrary = fc
  .string({ unit: 'grapheme', maxLength: 8 })
  .map((text) => `<${text}>`);

export function createListArbitrary(shape, uniqueField, constraints = {}) {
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

export const segmentsArbitrary = fc.array(
  fc.record({ daysOn: fc.integer({ min: 1, max: 30 }), daysOff: fc.integer({ min: 1, max: 20 }) }),
  { minLength: 1, maxLength: 4 },
);
const jobIdArbitrary = fc.constantFrom(JOB_ID, 'second-job');
const serviceArbitrary = fc.record({
  vesselId: fc.constantFrom(null, 'vessel'),
  position: fc.option(nameArbitrary),
  twelveHourDays: fc.boolean(),
});

const jobsArbitrary = fc
  .record({ lastDay: dateArbitrary, gap: fc.nat(30), length: fc.option(fc.nat(100), { freq: 2 }) })
  .map(({ lastDay, gap, length }) => {
    const firstDay = addDaysToDate(lastDay, gap + 1);
    return [
      { id: JOB_ID, lastDay },
      {
        id: 'second-job',
        firstDay,
        lastDay: length === null ? null : addDaysToDate(firstDay, length),
      },
    ];
  });

const scheduleShape = {
  jobs: jobsArbitrary,
  vessels: fc.constant([{ id: 'vessel', name: 'M/V First' }]),
  rotations: createListArbitrary(
    {
      jobId: jobIdArbitrary,
      segments: segmentsArbitrary,
      startDate: dateArbitrary,
      effectiveFrom: dateArbitrary,
    },
    'effectiveFrom',
  ).map((rotations) => [buildRotation({ effectiveFrom: '2026-12-31' }), ...rotations]),
  shifts: createListArbitrary(
    {
      destination: fc.constantFrom('home', 'aboard'),
      scheduledDate: dateArbitrary,
      offset: fc.integer({ min: -12, max: 25 }),
    },
    'scheduledDate',
    { maxLength: 15, size: 'max' },
  ).map((shifts) =>
    shifts.map((shift) => ({
      ...shift,
      actualDate: addDaysToDate(shift.scheduledDate, shift.offset),
    })),
  ),
  events: createListArbitrary(
    {
      from: dateArbitrary,
      kind: fc.constantFrom(...eventKindSchema.options),
      length: fc.oneof(fc.nat(5), fc.nat(40)),
      rate: fc.option(amountArbitrary, { freq: 2 }),
      service: fc.option(serviceArbitrary, { freq: 2 }),
    },
    'from',
    { maxLength: 30, size: 'max' },
  ).map((events) =>
    events.map((event) => ({
      ...event,
      to:
        event.kind === 'homeEarly' && event.length % 2
          ? null
          : addDaysToDate(event.from, event.length),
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
  .filter((stubDates) => !findPayCalendarError(buildPayCycle(stubDates)));

const termsShape = {
  basis: fc.constantFrom('dayRate', 'salary'),
  crewChangePay: fc.constantFrom('boardingDay', 'both', 'half'),
  dayRate: amountArbitrary,
  annualSalary: fc.integer({ min: 0, max: 20_000_000 }).map(toAmount),
  absenceRate: amountArbitrary,
  rideOverRate: amountArbitrary,
  sickRate: fc.option(amountArbitrary),
  allowances: fc.array(
    fc.record({
      name: nameArbitrary,
      amount: amountArbitrary,
      per: fc.constantFrom('dayAboard', 'crewChange'),
      taxed: fc.boolean(),
    }),
    { maxLength: 2 },
  ),
};

/** Returns one record of `arbitrary` for each of the two jobs. */
function createPerJobArbitrary(arbitrary) {
  return fc
    .tuple(arbitrary, arbitrary)
    .map((items) =>
      [JOB_ID, 'second-job'].map((jobId, index) => ({ ...items[index], id: jobId, jobId })),
    );
}

/** The collections that have the same shape in every format version. */
export const commonRecordsShape = {
  credentials: createListArbitrary(
    { name: nameArbitrary, number: fc.option(nameArbitrary), expiryDate: dateArbitrary },
    'name',
  ).map((items) => items.map(buildCredential)),
  adjustments: createListArbitrary(
    { date: dateArbitrary, days: fc.integer({ min: -365, max: 365 }), reason: nameArbitrary },
    'date',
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
};

export const recordsArbitrary = fc
  .record({
    ...scheduleShape,
    payCalendars: createPerJobArbitrary(
      fc.tuple(stubDatesArbitrary, fc.boolean()).map(([stubDates, movesToBusinessDay]) => ({
        ...buildPayCycle(stubDates),
        movesToBusinessDay,
      })),
    ),
    payTerms: fc
      .tuple(
        createPerJobArbitrary(fc.record(termsShape)),
        createListArbitrary({ ...termsShape, jobId: jobIdArbitrary, from: dateArbitrary }, 'from'),
      )
      .map((lists) => lists.flat()),
    deductions: createListArbitrary(
      {
        jobId: jobIdArbitrary,
        name: nameArbitrary,
        priority: fc.nat(9),
        taxTreatment: fc.constantFrom('beforeAllTax', 'beforeIncomeTax', 'afterTax'),
        yearlyCap: fc.option(amountArbitrary, { freq: 2 }),
        amounts: createListArbitrary(
          {
            from: fc.option(dateArbitrary, { freq: 2 }),
            mode: fc.constantFrom('fixed', 'percent'),
            value: fc.integer({ min: 0, max: 10_000 }).map(toAmount),
            active: fc.boolean(),
          },
          'from',
        ),
      },
      'priority',
    ),
    withholdings: createListArbitrary(
      { jobId: jobIdArbitrary, from: dateArbitrary, twoJobs: fc.boolean(), extra: amountArbitrary },
      'from',
    ).map((items) => items.map(buildWithholding)),
    extraPay: createListArbitrary(
      {
        jobId: jobIdArbitrary,
        date: dateArbitrary,
        amount: amountArbitrary,
        label: nameArbitrary,
        taxed: fc.boolean(),
      },
      'date',
    ),
    letters: createListArbitrary(
      { company: nameArbitrary, from: dateArbitrary, days: fc.nat(60), service: serviceArbitrary },
      'from',
      { maxLength: 1 },
    ).map((letters) =>
      letters.map((letter) => ({ ...letter, to: addDaysToDate(letter.from, 60) })),
    ),
    assignments: createListArbitrary({ from: dateArbitrary, service: serviceArbitrary }, 'from'),
    ...commonRecordsShape,
  })
  .map(buildRecords);
