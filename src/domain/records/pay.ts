import { z } from 'zod/v3';

import {
  allowMissing,
  createIntegerSchema,
  createNameSchema,
  currencySchema,
  idSchema,
  isoDateSchema,
  moneySchema,
  percentSchema,
} from './primitives';
import { findPayCalendarError } from '../pay/calendarRules';

export const RATE_FIELDS = ['dayRate', 'annualSalary', 'rideOverRate', 'sickRate'] as const;
export type RateField = (typeof RATE_FIELDS)[number];

export const payProfileFieldsSchema = z.object({
  id: idSchema,
  basis: z.enum(['dayRate', 'salary']),
  dayRate: moneySchema,
  annualSalary: allowMissing(moneySchema),
  rideOverRate: moneySchema,
  sickPaid: z.boolean(),
  sickRate: moneySchema,
  frequency: z.enum(['weekly', 'biweekly', 'semimonthly', 'monthly']),
  firstPayday: isoDateSchema,
  periodAnchor: isoDateSchema,
  secondPayday: allowMissing(isoDateSchema),
  secondPeriodAnchor: allowMissing(isoDateSchema),
  keepDayOfMonth: z.boolean().default(false),
  anchorDay: allowMissing(createIntegerSchema(1, 31)),
  secondAnchorDay: allowMissing(createIntegerSchema(1, 31)),
  crewChangePay: z.enum(['boardingDay', 'both', 'half']).default('boardingDay'),
  currency: currencySchema,
});

export const payProfileSchema = payProfileFieldsSchema.superRefine((profile, context) => {
  if (profile.basis === 'salary' && profile.annualSalary === null) {
    context.addIssue({ code: 'custom', path: ['annualSalary'], message: 'Enter the salary.' });
  }
  const error = findPayCalendarError(profile);
  if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.message });
});

export const deductionBaseSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  name: createNameSchema('Enter a name.'),
  priority: z.number().int(),
  active: z.boolean(),
  from: allowMissing(isoDateSchema),
  until: allowMissing(isoDateSchema),
  yearlyCap: allowMissing(moneySchema),
});

export const deductionSchema = z.discriminatedUnion('mode', [
  deductionBaseSchema.extend({ mode: z.literal('fixed'), value: moneySchema }),
  deductionBaseSchema.extend({ mode: z.literal('percent'), value: percentSchema }),
]);

export const rateChangeSchema = z.object({
  id: idSchema,
  effectiveFrom: isoDateSchema,
  dayRate: allowMissing(moneySchema),
  annualSalary: allowMissing(moneySchema),
  rideOverRate: allowMissing(moneySchema),
  sickRate: allowMissing(moneySchema),
});

export const extraPaySchema = z.object({
  id: idSchema,
  date: isoDateSchema,
  amount: moneySchema,
  label: createNameSchema('Say what this pay is for.'),
});

export type PayProfile = z.infer<typeof payProfileSchema>;
export type Deduction = z.infer<typeof deductionSchema>;
export type RateChange = z.infer<typeof rateChangeSchema>;
export type ExtraPay = z.infer<typeof extraPaySchema>;
