import * as z from 'zod';

import type { FormOf } from '@/components/form/useRecordForm';
import { allowBlank, optionalTextSchema, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { credentialSchema } from '@/domain/records/credentials';

export function createCredentialFormSchema(fields: FieldSchemas) {
  const { type, name, reminderDays } = credentialSchema.shape;
  return z.object({
    type,
    name,
    issueDate: allowBlank(fields.date),
    expiryDate: fields.date,
    reminderDays: fields.integer.pipe(reminderDays),
    number: optionalTextSchema,
  });
}

export type CredentialFormState = FormOf<typeof createCredentialFormSchema>;
