import * as fc from 'fast-check';

import { addDaysToDate, toDayNumber, toIsoDate } from '@/domain/dates';
import { buildPayCycle } from '@/domain/pay/calendarSetup';
import { toAmount } from '@/domain/pay/money';

import {
  amountArbitrary,
  commonRecordsShape,
  createListArbitrary,
  dateArbitrary,
  nameArbitrary,
  stubDatesArbitrary,
} from './arbitraries';
import { TIMESTAMP } from './builders';

/** Shifts successive reliefs of the last rotation as version 1 did: with ride-overs and a rotation. */
function addLateReliefs({ lateReliefs, ...values }) {
  const rotations = values.rotations.toSorted((left, right) =>
    left.effectiveFrom.localeCompare(right.effectiveFrom),
  );
  const overridesByDate = new Map(values.overrides.map((override) => [override.date, override]));
  for (const dayCount of lateReliefs.filter(Boolean)) {
    const previous = rotations.at(-1);
    let relief = addDaysToDate(previous.startDate, previous.daysOn);
    while (relief < previous.effectiveFrom)
      relief = addDaysToDate(relief, previous.daysOn + previous.daysOff);
    for (let offset = 0; offset < dayCount; offset++) {
      const date = addDaysToDate(relief, offset);
      overridesByDate.set(date, { id: date, date, kind: 'rideOver', createdAt: TIMESTAMP });
    }
    const effectiveFrom = addDaysToDate(relief, dayCount);
    rotations.push({
      ...previous,
      id: effectiveFrom,
      effectiveFrom,
      startDate: addDaysToDate(effectiveFrom, previous.daysOff),
    });
  }
  return { ...values, rotations, overrides: [...overridesByDate.values()] };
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
  .map(({ stubDates, ...rates }) => ({
    id: 'pay',
    currency: 'USD',
    ...rates,
    ...buildPayCycle(stubDates),
  }));

export const version1Arbitrary = fc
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
        until: fc.option(dateArbitrary, { freq: 2 }),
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
    assignments: createListArbitrary(
      {
        from: dateArbitrary,
        vesselName: fc.constantFrom('<First>', '<Second>'),
        tonnage: fc.option(nameArbitrary),
        twelveHourDays: fc.boolean(),
        position: fc.option(nameArbitrary),
      },
      'from',
    ),
    ...commonRecordsShape,
    lateReliefs: fc.array(fc.integer({ min: 0, max: 20 }), { maxLength: 5 }),
  })
  .map(addLateReliefs);
