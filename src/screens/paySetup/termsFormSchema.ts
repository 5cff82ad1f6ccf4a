import { z } from 'zod/v3';

import type { FormOf } from '@/components/form/useRecordForm';
import type { Formatters } from '@/domain/formatting';
import { createFieldReader, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { allowanceSchema, crewChangePaySchema, type PayTerms } from '@/domain/records/pay';

import { createTimingSchema } from './TimingFields';

function createRatesSchema(fields: FieldSchemas) {
  return z
    .object({
      basis: z.enum(['dayRate', 'salary']),
      dayRate: z.string(),
      annualSalary: z.string(),
      absenceRate: z.string(),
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
        const dayRate = readField('dayRate', fields.amountPer.day);
        return { rates: { ...common, basis, crewChangePay, dayRate } };
      }
      const annualSalary = readField('annualSalary', fields.amountPer.year);
      const absenceRate = readField('absenceRate', fields.amountPer.day);
      return { rates: { ...common, basis, annualSalary, absenceRate } };
    });
}

function createAllowanceSchema(fields: FieldSchemas) {
  return allowanceSchema
    .extend({ name: z.string(), amount: z.string() })
    .transform((values, context) => {
      const readField = createFieldReader(values, context);
      const amountSchema = values.per === 'dayAboard' ? fields.amountPer.day : fields.amount;
      return {
        ...values,
        name: readField('name', allowanceSchema.shape.name),
        amount: readField('amount', amountSchema),
      };
    });
}

export function createTermsSchema(fields: FieldSchemas) {
  return createRatesSchema(fields)
    .and(z.object({ allowances: z.array(createAllowanceSchema(fields)) }))
    .and(createTimingSchema(fields));
}

export type TermsFormState = FormOf<typeof createTermsSchema>;

export function toTermsValues(terms: PayTerms | undefined, { formatDecimal }: Formatters) {
  const isSalary = terms?.basis === 'salary';
  return {
    basis: terms?.basis ?? 'dayRate',
    dayRate: isSalary ? '' : formatDecimal(terms?.dayRate),
    absenceRate: isSalary ? formatDecimal(terms.absenceRate) : '',
    annualSalary: isSalary ? formatDecimal(terms.annualSalary) : '',
    rideOverRate: formatDecimal(terms?.rideOverRate),
    sickPaid: !!terms?.sickRate,
    sickRate: formatDecimal(terms?.sickRate ?? terms?.inactiveSickRate),
    crewChangePay: (!isSalary && terms?.crewChangePay) || 'boardingDay',
    allowances: (terms?.allowances ?? []).map((allowance) => ({
      ...allowance,
      amount: formatDecimal(allowance.amount),
    })),
  } satisfies Partial<TermsFormState['values']>;
}
