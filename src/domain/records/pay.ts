import { z } from 'zod/v3';

import {
  allowMissing,
  allowMissingFlag,
  createIntegerSchema,
  createNameSchema,
  idSchema,
  isoDateSchema,
  moneySchema,
  percentSchema,
} from './primitives';
import { findPayCalendarError } from '../pay/calendarRules';
import type { PayCycle } from '../pay/periods';

export const MAX_ALLOWANCE_COUNT = 20;

export const payCycleSchema = z.object({
  frequency: z.enum(['weekly', 'biweekly', 'semimonthly', 'monthly']),
  firstPayday: isoDateSchema,
  periodAnchor: isoDateSchema,
  secondPayday: allowMissing(isoDateSchema),
  secondPeriodAnchor: allowMissing(isoDateSchema),
  keepDayOfMonth: allowMissingFlag(),
  anchorDay: allowMissing(createIntegerSchema(1, 31)),
  secondAnchorDay: allowMissing(createIntegerSchema(1, 31)),
});

export function refinePayCycle(cycle: PayCycle, context: z.RefinementCtx): void {
  const error = findPayCalendarError(cycle);
  if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.message });
}

export const payCalendarSchema = payCycleSchema
  .extend({
    id: idSchema,
    jobId: idSchema,
    movesToBusinessDay: z.boolean(),
    usualDay: allowMissing(createIntegerSchema(1, 31)),
    secondUsualDay: allowMissing(createIntegerSchema(1, 31)),
  })
  .superRefine(refinePayCycle);

export const allowanceSchema = z.object({
  name: createNameSchema('Enter a name.'),
  amount: moneySchema,
  per: z.enum(['dayAboard', 'crewChange']),
  taxed: z.boolean(),
});

export const crewChangePaySchema = z.enum(['boardingDay', 'both', 'half']);

const commonTermsSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  /** Null for the first terms of a job. */
  from: allowMissing(isoDateSchema),
  rideOverRate: moneySchema,
  /** Null if sick days are unpaid. */
  sickRate: allowMissing(moneySchema),
  /** The rate that the form offers when unpaid sick days become paid again. It earns nothing. */
  inactiveSickRate: allowMissing(moneySchema),
  allowances: z
    .array(allowanceSchema)
    .max(MAX_ALLOWANCE_COUNT, `You can have up to ${MAX_ALLOWANCE_COUNT} allowances.`)
    .default([]),
});

export const payTermsSchema = z.discriminatedUnion('basis', [
  commonTermsSchema.extend({
    basis: z.literal('dayRate'),
    dayRate: moneySchema,
    crewChangePay: crewChangePaySchema.default('boardingDay'),
  }),
  commonTermsSchema.extend({
    basis: z.literal('salary'),
    annualSalary: moneySchema,
    /** The amount docked for a missed day. */
    absenceRate: moneySchema,
  }),
]);

const commonAmountSchema = z.object({
  from: allowMissing(isoDateSchema),
  active: z.boolean(),
  /** True if the amount is inactive only because a withholding record takes the same tax. */
  replacedByWithholding: z.boolean().optional(),
});

const deductionAmountSchema = z.discriminatedUnion('mode', [
  commonAmountSchema.extend({ mode: z.literal('fixed'), value: moneySchema }),
  commonAmountSchema.extend({ mode: z.literal('percent'), value: percentSchema }),
]);

export const deductionSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  name: createNameSchema('Enter a name.'),
  priority: z.number().int(),
  taxTreatment: z.enum(['beforeAllTax', 'beforeIncomeTax', 'afterTax']),
  yearlyCap: allowMissing(moneySchema),
  /** True if it counts toward each year's 401(k) limit, which a job's deductions share. */
  hasRetirementLimit: allowMissingFlag(),
  amounts: z
    .array(deductionAmountSchema)
    .refine(
      (amounts) => new Set(amounts.map(({ from }) => from)).size === amounts.length,
      'Two amounts start on the same date.',
    )
    .default([]),
});

/** A Form W-4 of 2020 or later, and the state's share. */
export const withholdingSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  from: allowMissing(isoDateSchema),
  filingStatus: z.enum(['single', 'married', 'headOfHousehold']),
  twoJobs: z.boolean(),
  credits: moneySchema,
  otherIncome: moneySchema,
  deductions: moneySchema,
  extra: moneySchema,
  statePercent: percentSchema,
});

export const extraPaySchema = z.object({
  id: idSchema,
  jobId: idSchema,
  date: isoDateSchema,
  amount: moneySchema,
  label: createNameSchema('Say what this pay is for.'),
  taxed: z.boolean(),
});

export const stubSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  periodEnd: isoDateSchema,
  gross: moneySchema,
  net: moneySchema,
  settled: z.boolean(),
});

export type PayCalendar = z.infer<typeof payCalendarSchema>;
export type Allowance = z.infer<typeof allowanceSchema>;
export type PayTerms = z.infer<typeof payTermsSchema>;
export type Deduction = z.infer<typeof deductionSchema>;
export type DeductionAmount = z.infer<typeof deductionAmountSchema>;
export type TaxTreatment = Deduction['taxTreatment'];
export type Withholding = z.infer<typeof withholdingSchema>;
export type FilingStatus = Withholding['filingStatus'];
export type ExtraPay = z.infer<typeof extraPaySchema>;
export type Stub = z.infer<typeof stubSchema>;
