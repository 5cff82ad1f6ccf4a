import { z } from 'zod/v3';

import { addDaysToDate, toDayNumber, type IsoDate } from '@/domain/dates';
import { allowBlank, createFieldReader, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { END_BEFORE_START_MESSAGE } from '@/domain/records/primitives';

/** Returns the days from `from` to `to`, or 0 without `to`. */
function getSpan(from: IsoDate, to: IsoDate | null): number {
  return to ? toDayNumber(to) - toDayNumber(from) : 0;
}

/** A side without a last day is as long as the other side. */
export function createTradeFormSchema(fields: FieldSchemas) {
  const createEndSchema = (from: IsoDate) =>
    allowBlank(fields.createEndDate(from).refine((to) => to >= from, END_BEFORE_START_MESSAGE));
  return z
    .object({ offFrom: fields.date, offTo: z.string(), onFrom: fields.date, onTo: z.string() })
    .transform((values, context) => {
      const readField = createFieldReader(values, context);
      return {
        ...values,
        offTo: readField('offTo', createEndSchema(values.offFrom)),
        onTo: readField('onTo', createEndSchema(values.onFrom)),
      };
    })
    .transform(({ offFrom, offTo, onFrom, onTo }) => ({
      offFrom,
      offTo: offTo ?? addDaysToDate(offFrom, getSpan(onFrom, onTo)),
      onFrom,
      onTo: onTo ?? addDaysToDate(onFrom, getSpan(offFrom, offTo)),
    }));
}
