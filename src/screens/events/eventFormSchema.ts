import { z } from 'zod/v3';

import { addDaysToDate } from '@/domain/dates';
import {
  allowBlank,
  createFieldReader,
  optionalTextSchema,
  type FieldSchemas,
} from '@/domain/input/fieldSchemas';
import { END_BEFORE_START_MESSAGE, noteSchema } from '@/domain/records/primitives';
import { eventKindSchema } from '@/domain/records/schedule';
import { optionalServiceSchema } from '@/domain/seaService/serviceInput';

const RETURN_TOO_EARLY_MESSAGE = 'This must be after your first day home.';

/** The `to` field of an early departure holds the return date, which is the day after its last. */
export function createEventFormSchema(fields: FieldSchemas) {
  return z
    .object({
      kind: eventKindSchema,
      from: fields.date,
      to: z.string(),
      shiftsSchedule: z.boolean(),
      rate: allowBlank(fields.amountPer.day),
      label: optionalTextSchema,
      service: optionalServiceSchema,
      note: noteSchema,
    })
    .transform((values, context) => {
      const { kind, from } = values;
      const isAbsence = kind === 'homeEarly';
      const lastDateSchema = fields
        .createEndDate(from)
        .transform((date) => (isAbsence ? addDaysToDate(date, -1) : date))
        .refine(
          (date) => date >= from,
          isAbsence ? RETURN_TOO_EARLY_MESSAGE : END_BEFORE_START_MESSAGE,
        );
      const to = createFieldReader(values, context)('to', allowBlank(lastDateSchema));
      return { ...values, to: to ?? (isAbsence ? null : from) };
    });
}

export type EventFormOutput = z.output<ReturnType<typeof createEventFormSchema>>;
