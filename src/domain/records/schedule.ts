import { z } from 'zod/v3';

import {
  allowMissing,
  createIntegerSchema,
  idSchema,
  isoDateSchema,
  noteSchema,
  timeSchema,
  timestampSchema,
} from './primitives';

export const MAX_ROTATION_DAYS = 90;

export const rotationSchema = z.object({
  id: idSchema,
  daysOn: createIntegerSchema(1, MAX_ROTATION_DAYS),
  daysOff: createIntegerSchema(1, MAX_ROTATION_DAYS),
  startDate: isoDateSchema,
  crewChangeTime: allowMissing(timeSchema),
  effectiveFrom: isoDateSchema,
  createdAt: timestampSchema,
});

export const overrideSchema = z.object({
  id: idSchema,
  date: isoDateSchema,
  kind: z.enum(['rideOver', 'homeEarly', 'sick']),
  note: allowMissing(noteSchema),
  returnDate: allowMissing(isoDateSchema),
  createdAt: timestampSchema,
});

/** The note of a day without an override. A day with an override keeps its note in the override. */
export const dayNoteSchema = z.object({
  id: idSchema,
  date: isoDateSchema,
  text: noteSchema,
});

export type Rotation = z.infer<typeof rotationSchema>;
export type DayOverride = z.infer<typeof overrideSchema>;
export type OverrideKind = DayOverride['kind'];
