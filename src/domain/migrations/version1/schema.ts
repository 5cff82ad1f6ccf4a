import { z } from 'zod/v3';

import { credentialSchema } from '../../records/credentials';
import { assertCounts, parseCollection, parseValue, type RawValues } from '../../records/parsing';
import { crewChangePaySchema, payCycleSchema, refinePayCycle } from '../../records/pay';
import { personalDateSchema } from '../../records/personalDates';
import {
  allowMissing,
  createIntegerSchema,
  createNameSchema,
  currencySchema,
  idSchema,
  isoDateSchema,
  moneySchema,
  noteSchema,
  percentSchema,
  shortTextSchema,
  timeSchema,
  timestampSchema,
} from '../../records/primitives';
import { adjustmentSchema, goalSchema } from '../../records/seaService';
import { settingsSchema } from '../../records/settings';

// A record that later formats only extend with optional fields uses the current schema.

const rotationSchema = z.object({
  id: idSchema,
  daysOn: createIntegerSchema(1, 90),
  daysOff: createIntegerSchema(1, 90),
  startDate: isoDateSchema,
  crewChangeTime: allowMissing(timeSchema),
  effectiveFrom: isoDateSchema,
  createdAt: timestampSchema,
});

const overrideSchema = z.object({
  id: idSchema,
  date: isoDateSchema,
  kind: z.enum(['rideOver', 'homeEarly', 'sick']),
  note: allowMissing(noteSchema),
  returnDate: allowMissing(isoDateSchema),
  createdAt: timestampSchema,
});

const payProfileSchema = payCycleSchema
  .extend({
    id: idSchema,
    basis: z.enum(['dayRate', 'salary']),
    /** Under a salary, the amount docked for a missed day. */
    dayRate: moneySchema,
    annualSalary: allowMissing(moneySchema),
    rideOverRate: moneySchema,
    sickPaid: z.boolean(),
    sickRate: moneySchema,
    crewChangePay: crewChangePaySchema.default('boardingDay'),
    currency: currencySchema,
  })
  .refine(({ basis, annualSalary }) => basis === 'dayRate' || annualSalary !== null, {
    path: ['annualSalary'],
    message: 'Enter the salary.',
  })
  .superRefine(refinePayCycle);

const commonDeductionSchema = z.object({
  id: idSchema,
  name: createNameSchema('Enter a name.'),
  priority: z.number().int(),
  active: z.boolean(),
  from: allowMissing(isoDateSchema),
  until: allowMissing(isoDateSchema),
  yearlyCap: allowMissing(moneySchema),
});

const deductionSchema = z.discriminatedUnion('mode', [
  commonDeductionSchema.extend({ mode: z.literal('fixed'), value: moneySchema }),
  commonDeductionSchema.extend({ mode: z.literal('percent'), value: percentSchema }),
]);

const rateChangeSchema = z.object({
  id: idSchema,
  effectiveFrom: isoDateSchema,
  dayRate: allowMissing(moneySchema),
  annualSalary: allowMissing(moneySchema),
  rideOverRate: allowMissing(moneySchema),
  sickRate: allowMissing(moneySchema),
});

const extraPaySchema = z.object({
  id: idSchema,
  date: isoDateSchema,
  amount: moneySchema,
  label: createNameSchema('Say what this pay is for.'),
});

const assignmentSchema = z.object({
  id: idSchema,
  from: isoDateSchema,
  vesselName: createNameSchema('Enter the boat’s name.'),
  twelveHourDays: z.boolean(),
  position: allowMissing(shortTextSchema),
  officialNumber: allowMissing(shortTextSchema),
  tonnage: allowMissing(shortTextSchema),
  horsepower: allowMissing(shortTextSchema),
  route: allowMissing(shortTextSchema),
});

const dayNoteSchema = z.object({ id: idSchema, date: isoDateSchema, text: noteSchema });

const COLLECTIONS = {
  rotations: { schema: rotationSchema, noun: 'rotation', maxCount: 5000 },
  overrides: { schema: overrideSchema, noun: 'logged day', maxCount: 80_000 },
  credentials: { schema: credentialSchema, noun: 'credential', maxCount: 2000 },
  deductions: { schema: deductionSchema, noun: 'deduction', maxCount: 1000 },
  adjustments: {
    schema: adjustmentSchema.omit({ service: true }),
    noun: 'adjustment',
    maxCount: 5000,
  },
  notes: { schema: dayNoteSchema, noun: 'note', maxCount: 80_000 },
  rateChanges: { schema: rateChangeSchema, noun: 'raise', maxCount: 1999 },
  extraPay: { schema: extraPaySchema, noun: 'extra payment', maxCount: 20_000 },
  assignments: { schema: assignmentSchema, noun: 'boat', maxCount: 5000 },
  goals: { schema: goalSchema, noun: 'goal', maxCount: 200 },
  personalDates: { schema: personalDateSchema, noun: 'personal date', maxCount: 5000 },
};

/** The user-facing name of what each key holds. */
export const VERSION_1_KEY_NAMES: Record<string, string> = {
  ...Object.fromEntries(Object.entries(COLLECTIONS).map(([key, { noun }]) => [key, `${noun}s`])),
  payProfile: 'pay setup',
  settings: 'settings',
};

export function assertVersion1Counts(values: RawValues): void {
  assertCounts(COLLECTIONS, values);
}

export function parseVersion1(values: RawValues) {
  return {
    rotations: parseCollection('rotations', COLLECTIONS.rotations, values),
    overrides: parseCollection('overrides', COLLECTIONS.overrides, values),
    credentials: parseCollection('credentials', COLLECTIONS.credentials, values),
    deductions: parseCollection('deductions', COLLECTIONS.deductions, values),
    adjustments: parseCollection('adjustments', COLLECTIONS.adjustments, values),
    notes: parseCollection('notes', COLLECTIONS.notes, values),
    rateChanges: parseCollection('rateChanges', COLLECTIONS.rateChanges, values),
    extraPay: parseCollection('extraPay', COLLECTIONS.extraPay, values),
    assignments: parseCollection('assignments', COLLECTIONS.assignments, values),
    goals: parseCollection('goals', COLLECTIONS.goals, values),
    personalDates: parseCollection('personalDates', COLLECTIONS.personalDates, values),
    payProfile: parseValue(
      allowMissing(payProfileSchema),
      values.payProfile,
      'payProfile',
      'pay setup',
    ),
    settings: parseValue(settingsSchema, values.settings ?? {}, 'settings', 'settings'),
  };
}

export type Version1Records = ReturnType<typeof parseVersion1>;
