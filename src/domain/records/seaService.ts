import { z } from 'zod/v3';

import {
  allowMissing,
  shortTextSchema,
  createIntegerSchema,
  createNameSchema,
  idSchema,
  isoDateSchema,
  MAX_NOTE_LENGTH,
} from './primitives';

export const adjustmentSchema = z.object({
  id: idSchema,
  date: isoDateSchema,
  days: createIntegerSchema(-365, 365),
  reason: createNameSchema('Enter a reason.', MAX_NOTE_LENGTH),
});

export const assignmentSchema = z.object({
  id: idSchema,
  from: isoDateSchema,
  vesselName: createNameSchema('Enter the boat’s name.'),
  twelveHourDays: z.boolean(),
  position: allowMissing(shortTextSchema),
  officialNumber: allowMissing(shortTextSchema),
  tonnage: allowMissing(shortTextSchema),
  horsepower: allowMissing(shortTextSchema),
  route: allowMissing(shortTextSchema),
});

export const goalSchema = z.object({
  id: idSchema,
  name: createNameSchema('Enter a name.'),
  targetDays: createIntegerSchema(1, 9999),
  startDate: isoDateSchema,
  /** Whether a day under a twelve-hour assignment counts 1.5 toward the goal. */
  countsCredit: z.boolean(),
});

export type Adjustment = z.infer<typeof adjustmentSchema>;
export type Assignment = z.infer<typeof assignmentSchema>;
export type Goal = z.infer<typeof goalSchema>;
