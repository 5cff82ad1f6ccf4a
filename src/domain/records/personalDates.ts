import { z } from 'zod/v3';

import { createDay, getDateParts, MIN_YEAR } from '../dates';
import {
  allowMissing,
  createIntegerSchema,
  createNameSchema,
  idSchema,
  MAX_STORED_YEAR,
} from './primitives';

/** Every month and day exists in this year. */
export const LEAP_YEAR = 2000;
export const MIN_FIRST_YEAR = 1000;
const MAX_FIRST_YEAR = 9999;

export const personalDateSchema = z
  .object({
    id: idSchema,
    name: createNameSchema('Enter a name.'),
    /** Null for a date that repeats every year. */
    year: allowMissing(createIntegerSchema(MIN_YEAR, MAX_STORED_YEAR)),
    /** The year entered for a yearly date, such as a birth year. It does not occur before it. */
    firstYear: allowMissing(createIntegerSchema(MIN_FIRST_YEAR, MAX_FIRST_YEAR)),
    month: createIntegerSchema(1, 12),
    dayOfMonth: createIntegerSchema(1, 31),
  })
  .refine(
    ({ year, firstYear, month, dayOfMonth }) =>
      getDateParts(createDay(year ?? firstYear ?? LEAP_YEAR, month, dayOfMonth)).month === month,
    { path: ['dayOfMonth'], message: 'That date doesn’t exist.' },
  );

export type PersonalDate = z.infer<typeof personalDateSchema>;
export type PersonalDateFields = Omit<PersonalDate, 'id' | 'name'>;
