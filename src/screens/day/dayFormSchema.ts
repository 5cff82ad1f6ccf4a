import { z } from 'zod/v3';

import { allowBlank, createFieldReader, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { noteSchema } from '@/domain/records/primitives';
import { eventKindSchema } from '@/domain/records/schedule';

export function createDayFormSchema(fields: FieldSchemas) {
  const optionalDate = allowBlank(fields.date);
  return z
    .object({
      kind: eventKindSchema.nullable(),
      lastDate: z.string(),
      returnDate: z.string(),
      shiftsSchedule: z.boolean(),
      note: noteSchema,
    })
    .transform((values, context) => {
      const readField = createFieldReader(values, context);
      const isRun = values.kind !== null && values.kind !== 'homeEarly';
      return {
        ...values,
        lastDate: isRun ? readField('lastDate', optionalDate) : null,
        returnDate: values.kind === 'homeEarly' ? readField('returnDate', optionalDate) : null,
      };
    });
}

export type DayFormOutput = z.output<ReturnType<typeof createDayFormSchema>>;
