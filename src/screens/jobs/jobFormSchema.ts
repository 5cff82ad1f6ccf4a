import { z } from 'zod/v3';

import { allowBlank, optionalTextSchema, type FieldSchemas } from '@/domain/input/fieldSchemas';

import { createSegmentsSchema, type SegmentValues } from '../rotation/rotationFormSchema';

function isBlankSegment({ daysOn, daysOff }: SegmentValues): boolean {
  return daysOn.trim() === '' && daysOff.trim() === '';
}

export function createJobFormSchema(fields: FieldSchemas) {
  return z
    .object({
      previousLastDay: allowBlank(fields.date),
      firstDay: allowBlank(fields.date),
      name: optionalTextSchema,
      segments: z
        .array(z.object({ daysOn: z.string(), daysOff: z.string() }))
        .transform((segments) => (segments.every(isBlankSegment) ? null : segments))
        .pipe(createSegmentsSchema(fields).nullable()),
      crewChangeTime: allowBlank(fields.time),
    })
    .refine(({ segments, crewChangeTime }) => segments !== null || crewChangeTime === null, {
      path: ['crewChangeTime'],
      message: 'Enter your days on and off too, or leave this empty.',
    })
    .transform(({ segments, crewChangeTime, ...values }) => ({
      ...values,
      rotation: segments && { segments, crewChangeTime },
    }));
}
