import { z } from 'zod/v3';

import { allowBlank, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { segmentSchema, type Rotation, type Segment } from '@/domain/records/schedule';

export type SegmentValues = Record<keyof Segment, string>;

export const BLANK_SEGMENT: SegmentValues = { daysOn: '', daysOff: '' };

/** Returns the form values that show the segments of `rotation`. */
export function getSegmentValues(rotation?: Pick<Rotation, 'segments'>): SegmentValues[] {
  return (rotation?.segments ?? [BLANK_SEGMENT]).map(({ daysOn, daysOff }) => ({
    daysOn: String(daysOn),
    daysOff: String(daysOff),
  }));
}

export function createSegmentsSchema(fields: FieldSchemas) {
  return z.array(
    z.object({
      daysOn: fields.integer.pipe(segmentSchema.shape.daysOn),
      daysOff: fields.integer.pipe(segmentSchema.shape.daysOff),
    }),
  );
}

export function createRotationFormSchema(fields: FieldSchemas) {
  return z
    .object({
      segments: createSegmentsSchema(fields),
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
