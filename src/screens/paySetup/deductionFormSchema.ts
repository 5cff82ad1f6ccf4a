import { z } from 'zod/v3';

import type { FormOf } from '@/components/form/useRecordForm';
import type { Formatters } from '@/domain/formatting';
import { createFieldReader, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { deductionSchema, type Deduction, type DeductionAmount } from '@/domain/records/pay';

import { createTimingSchema } from './TimingFields';

export function createDeductionSchema(fields: FieldSchemas) {
  return z
    .object({
      name: z.string(),
      mode: z.enum(['percent', 'fixed']),
      value: z.string(),
      active: z.boolean(),
      taxTreatment: deductionSchema.shape.taxTreatment,
      limit: z.enum(['none', 'retirement', 'custom']),
      yearlyCap: z.string(),
    })
    .transform((values, context) => {
      const readField = createFieldReader(values, context);
      const { mode, active, taxTreatment, limit } = values;
      const value = readField(
        'value',
        mode === 'percent' ? fields.percent : fields.amountPer.check,
      );
      return {
        amount: { mode, value, active },
        details: {
          name: readField('name', deductionSchema.shape.name),
          taxTreatment,
          hasRetirementLimit: limit === 'retirement',
          yearlyCap: limit === 'custom' ? readField('yearlyCap', fields.amountPer.year) : null,
        },
      };
    })
    .and(z.object({ endsLaterAmounts: z.boolean() }))
    .and(createTimingSchema(fields));
}

export type DeductionFormState = FormOf<typeof createDeductionSchema>;

function getLimit(deduction: Deduction | undefined) {
  if (deduction?.yearlyCap) return 'custom';
  return deduction?.hasRetirementLimit ? 'retirement' : 'none';
}

export function toDeductionValues(
  deduction: Deduction | undefined,
  amount: DeductionAmount | undefined,
  { formatDecimal }: Formatters,
) {
  return {
    name: deduction?.name ?? '',
    mode: amount?.mode ?? 'fixed',
    value: formatDecimal(amount?.value),
    active: amount?.active ?? true,
    taxTreatment: deduction?.taxTreatment ?? 'afterTax',
    limit: getLimit(deduction),
    yearlyCap: formatDecimal(deduction?.yearlyCap),
  } satisfies Partial<DeductionFormState['values']>;
}
