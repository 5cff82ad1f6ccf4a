import { z } from 'zod/v3';

import type { FormOf } from '@/components/form/useRecordForm';
import type { IsoDate } from '@/domain/dates';
import {
  allowBlank,
  answerSchema,
  createFieldReader,
  type FieldSchemas,
} from '@/domain/input/fieldSchemas';
import { findPayCalendarError } from '@/domain/pay/calendarRules';
import { buildPayCycle, type StubDates } from '@/domain/pay/calendarSetup';
import { ZERO_AMOUNT } from '@/domain/pay/money';
import { FIXED_PERIOD_DAYS, getRepeatDay, type PayFrequency } from '@/domain/pay/periods';
import { crewChangePaySchema, payCycleSchema } from '@/domain/records/pay';

/** Returns the day number of a monthly payday that could mean either that number or the month's end. */
export function findAmbiguousPayday(
  frequency: PayFrequency,
  paydays: (IsoDate | null | undefined)[],
): number | undefined {
  if (FIXED_PERIOD_DAYS[frequency]) return undefined;
  const payday = paydays.find(
    (date) => date && getRepeatDay(date, true) !== getRepeatDay(date, false),
  );
  return payday ? getRepeatDay(payday, true) : undefined;
}

export function createStubDatesSchema(fields: FieldSchemas) {
  return z
    .object({
      frequency: payCycleSchema.shape.frequency,
      firstPayday: fields.date,
      periodEnd: fields.date,
      secondPayday: z.string(),
      secondPeriodEnd: z.string(),
      keepDayOfMonth: z.boolean().nullable(),
    })
    .transform((values, context) => {
      const readField = createFieldReader(values, context);
      const isSemimonthly = values.frequency === 'semimonthly';
      return {
        ...values,
        secondPayday: isSemimonthly ? readField('secondPayday', fields.date) : null,
        secondPeriodEnd: isSemimonthly ? readField('secondPeriodEnd', fields.date) : null,
      };
    })
    .transform((values, context): { stubDates: StubDates } => {
      const isAmbiguous = findAmbiguousPayday(values.frequency, [
        values.firstPayday,
        values.secondPayday,
      ]);
      const keepDayOfMonth = isAmbiguous
        ? createFieldReader(values, context)('keepDayOfMonth', answerSchema)
        : !!values.keepDayOfMonth;
      const stubDates = { ...values, keepDayOfMonth };
      const error = findPayCalendarError(buildPayCycle(stubDates));
      if (error) {
        const field = error.field === 'secondPeriodAnchor' ? 'secondPeriodEnd' : error.field;
        context.addIssue({ code: 'custom', path: [field], message: error.message });
      }
      return { stubDates };
    });
}

export function createRatesSchema(fields: FieldSchemas) {
  return z
    .object({
      basis: z.enum(['dayRate', 'salary']),
      dayRate: z.string(),
      annualSalary: z.string(),
      dockRate: z.string(),
      rideOverRate: z.string(),
      sickPaid: z.boolean(),
      sickRate: z.string(),
      crewChangePay: crewChangePaySchema,
    })
    .transform((values, context) => {
      const readField = createFieldReader(values, context);
      const { basis, sickPaid, crewChangePay } = values;
      const common = {
        rideOverRate: readField('rideOverRate', fields.amountPer.day),
        sickRate: sickPaid ? readField('sickRate', fields.amountPer.day) : null,
        inactiveSickRate: sickPaid ? null : (fields.amount.safeParse(values.sickRate).data ?? null),
      };
      if (basis === 'dayRate') {
        return {
          rates: {
            ...common,
            basis,
            crewChangePay,
            dayRate: readField('dayRate', fields.amountPer.day),
          },
        };
      }
      const annualSalary = readField('annualSalary', fields.amountPer.year);
      const absenceRate = readField('dockRate', allowBlank(fields.amount)) ?? ZERO_AMOUNT;
      return { rates: { ...common, basis, annualSalary, absenceRate } };
    });
}

export function createPayFormSchema(fields: FieldSchemas) {
  const optionsSchema = z.object({
    countsBack: z.boolean(),
    isRaise: z.boolean().nullable(),
    raiseDate: z.string(),
  });
  return createRatesSchema(fields).and(createStubDatesSchema(fields)).and(optionsSchema);
}

export type PayFormState = FormOf<typeof createPayFormSchema>;
export type PayFormOutput = z.output<ReturnType<typeof createPayFormSchema>>;
