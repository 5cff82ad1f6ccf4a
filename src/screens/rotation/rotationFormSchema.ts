import { z } from 'zod/v3';

import { allowBlank, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { segmentSchema } from '@/domain/records/schedule';

export function createRotationFormSchema(fields: FieldSchemas) {
  return z
    .object({
      daysOn: fields.integer.pipe(segmentSchema.shape.daysOn),
      daysOff: fields.integer.pipe(segmentSchema.shape.daysOff),
      startDate: fields.date,
      crewChangeTime: allowBlank(fields.time),
      effectiveFrom: allowBlank(fields.date),
    })
    .refine(
      ({ startDate, effectiveFrom }) => effectiveFrom === null || effectiveFrom <= startDate,
      {
        path: ['effectiveFrom'],
        message: 'This can’t be after the first day on.',
      },
    );
}

export type RotationFormOutput = z.output<ReturnType<typeof createRotationFormSchema>>;
