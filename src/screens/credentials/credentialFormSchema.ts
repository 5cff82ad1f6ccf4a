import { z } from 'zod/v3';

import type { FormOf } from '@/components/form/useRecordForm';
import { allowBlank, optionalTextSchema, type FieldSchemas } from '@/domain/input/fieldSchemas';
import { credentialFieldsSchema } from '@/domain/records/credentials';

export function createCredentialFormSchema(fields: FieldSchemas) {
  const { type, name, reminderDays } = credentialFieldsSchema.shape;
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
