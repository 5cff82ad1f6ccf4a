import { z } from 'zod/v3';

import { createDay, getDateParts, MIN_YEAR } from '../dates';
import {
  allowMissing,
  createIntegerSchema,
  createNameSchema,
  idSchema,
  MAX_STORED_YEAR,
} from './primitives';

const LEAP_YEAR = 2000;

export const personalDateSchema = z
  .object({
    id: idSchema,
    name: createNameSchema('Enter a name.'),
    /** Null for a date that repeats every year. */
    year: allowMissing(createIntegerSchema(MIN_YEAR, MAX_STORED_YEAR)),
    month: createIntegerSchema(1, 12),
    dayOfMonth: createIntegerSchema(1, 31),
  })
  .refine(
    ({ year, month, dayOfMonth }) =>
      getDateParts(createDay(year ?? LEAP_YEAR, month, dayOfMonth)).month === month,
    { path: ['dayOfMonth'], message: 'That date doesn’t exist.' },
  );

export type PersonalDate = z.infer<typeof personalDateSchema>;
