import { z } from 'zod/v3';

import { DATE_TOO_EARLY_MESSAGE } from '../dates';

export const MAX_NOTE_LENGTH = 2000;
const MAX_NAME_LENGTH = 60;
export const MAX_STORED_YEAR = 2199;

export const idSchema = z.string().min(1).max(100);

/** The upper limit does not depend on today, so a wrong device clock cannot invalidate a record. */
export const isoDateSchema = z
  .string()
  .date('That date doesn’t exist or isn’t written as YYYY-MM-DD.')
  // These patterns say `MIN_YEAR` to `MAX_STORED_YEAR`. A refinement is several times slower.
  .regex(/^(19[7-9]|[2-9])/, DATE_TOO_EARLY_MESSAGE)
  .regex(/^([01]|2[01])/, 'That date is too far in the future.');

export const timestampSchema = z
  .string()
  // `.datetime()` would compile this same pattern again for every value.
  .regex(z.datetimeRegex({ offset: true }), 'It must be written like 2027-01-05T12:00:00Z.');

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'That time doesn’t exist.');

export const moneySchema = z
  .string()
  .regex(/^\d{1,7}(\.\d{1,2})?$/, 'Enter an amount from 0 to 9,999,999.99.');

export const percentSchema = z
  .string()
  .regex(/^(100(\.0+)?|\d{1,2}(\.\d{1,6})?)$/, 'Enter a percentage from 0 to 100.');

export const currencySchema = z
  .string()
  .regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code, such as USD.');

export const noteSchema = z
  .string()
  .max(MAX_NOTE_LENGTH, 'A note can hold up to 2,000 characters.');

export const shortTextSchema = z
  .string()
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

/** A required, trimmed text of at most `maxLength` characters. */
export function createNameSchema(emptyMessage: string, maxLength = MAX_NAME_LENGTH) {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function createIntegerSchema(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.number({ message }).int(message).min(min, message).max(max, message);
}

/** Accepts a missing or null value, and outputs null for both. */
export function allowMissing<Output, Input>(schema: z.ZodType<Output, z.ZodTypeDef, Input>) {
  return schema.nullable().default(null);
}

export const END_BEFORE_START_MESSAGE = 'The last day can’t be before the first.';

/** A boolean that is false if it is missing or null. */
export function allowMissingFlag() {
  return allowMissing(z.boolean()).transform((flag) => flag ?? false);
}
