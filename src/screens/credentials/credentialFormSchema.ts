import { z } from 'zod/v3';

import type { FormOf } from '@/components/form/useRecordForm';
import { allowBlank, optionalTextSchema, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { credentialFieldsSchema } from '@/domain/records/credentials';

export const DEFAULT_REMINDER_DAYS = 90;

/** Validates the fields that decide the reminders. With `expirySource` `mmc`, the form fills in the date. */
export function createTimingSchema(fields: FieldSchemas) {
  const reminderDays = fields.integer.pipe(credentialFieldsSchema.shape.reminderDays);
  const followUpsRequested = z.boolean();
  return z.discriminatedUnion('expirySource', [
    z.object({
      expirySource: z.enum(['date', 'mmc']),
      expiryDate: fields.date,
      reminderDays,
      followUpsRequested,
    }),
    z.object({
      expirySource: z.literal('none'),
      expiryDate: z.string().transform(() => null),
      reminderDays: z
        .string()
        .transform((text) => reminderDays.safeParse(text).data ?? DEFAULT_REMINDER_DAYS),
      followUpsRequested,
    }),
  ]);
}

export function createCredentialFormSchema(fields: FieldSchemas) {
  const { type, name } = credentialFieldsSchema.shape;
  return z
    .object({ type, name, issueDate: allowBlank(fields.date), number: optionalTextSchema })
    .and(createTimingSchema(fields));
}

export type CredentialFormState = FormOf<typeof createCredentialFormSchema>;
export type ExpirySource = CredentialFormState['values']['expirySource'];
