import { z } from 'zod/v3';

import type { FormOf } from '@/components/form/useRecordForm';
import type { Formatters } from '@/domain/formatting';
import { allowBlank, createFieldReader, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { ZERO_AMOUNT } from '@/domain/pay/money';
import { withholdingSchema, type Withholding } from '@/domain/records/pay';

import { createTimingSchema } from './TimingFields';

/** A step 3 amount below this is a count of dependents, typed by mistake. */
const MIN_CREDIT_DOLLARS = 20;

function createW4Schema(fields: FieldSchemas) {
  const { filingStatus } = withholdingSchema.shape;
  const yearlyAmount = allowBlank(fields.amountPer.year).transform((text) => text ?? ZERO_AMOUNT);
  const credits = yearlyAmount.refine(
    (amount) => Number(amount) === 0 || Number(amount) >= MIN_CREDIT_DOLLARS,
    'Enter the dollar total from step 3, not the number of dependents.',
  );
  return z
    .object({
      hasTaxes: z.boolean(),
      filingStatus: filingStatus.nullable(),
      twoJobs: z.boolean(),
      credits: z.string(),
      otherIncome: z.string(),
      deductions: z.string(),
      extra: z.string(),
      statePercent: z.string(),
    })
    .transform((values, context) => {
      if (!values.hasTaxes) return { w4: null };
      const readField = createFieldReader(values, context);
      const requiredStatus = z.enum(filingStatus.options, { message: 'Choose one.' });
      return {
        w4: {
          filingStatus: readField('filingStatus', requiredStatus),
          twoJobs: values.twoJobs,
          credits: readField('credits', credits),
          otherIncome: readField('otherIncome', yearlyAmount),
          deductions: readField('deductions', yearlyAmount),
          extra: readField('extra', allowBlank(fields.amountPer.check)) ?? ZERO_AMOUNT,
          statePercent: readField('statePercent', allowBlank(fields.percent)) ?? '0',
        },
      };
    });
}

export function createWithholdingSchema(fields: FieldSchemas) {
  const conversionSchema = z.object({
    otherTaxIds: z.array(z.string()),
    appliesPresets: z.boolean(),
  });
  return createW4Schema(fields).and(conversionSchema).and(createTimingSchema(fields));
}

export type WithholdingFormState = FormOf<typeof createWithholdingSchema>;

export function toW4Values(withholding: Partial<Withholding>, { formatDecimal }: Formatters) {
  const formatOptional = (value?: string) => (Number(value) > 0 ? formatDecimal(value) : '');
  return {
    filingStatus: withholding.filingStatus ?? null,
    twoJobs: withholding.twoJobs ?? false,
    credits: formatOptional(withholding.credits),
    otherIncome: formatOptional(withholding.otherIncome),
    deductions: formatOptional(withholding.deductions),
    extra: formatOptional(withholding.extra),
    statePercent: formatOptional(withholding.statePercent),
  };
}
