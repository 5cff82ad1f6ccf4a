import { z } from 'zod/v3';

import {
  allowMissing,
  createIntegerSchema,
  createNameSchema,
  idSchema,
  isoDateSchema,
  shortTextSchema,
  timestampSchema,
} from './primitives';

export const credentialFieldsSchema = z.object({
  id: idSchema,
  type: z.enum(['mmc', 'twic', 'medical', 'endorsement', 'other']),
  name: createNameSchema('Enter a name.'),
  number: allowMissing(shortTextSchema),
  issueDate: allowMissing(isoDateSchema),
  expiryDate: isoDateSchema,
  reminderDays: createIntegerSchema(0, 365),
  notificationId: allowMissing(z.string()),
  updatedAt: timestampSchema,
});

export const credentialSchema = credentialFieldsSchema.refine(
  ({ issueDate, expiryDate }) => issueDate === null || issueDate <= expiryDate,
  {
    path: ['issueDate'],
    message: 'The issue date can’t be after the expiry date.',
  },
);

export type Credential = z.infer<typeof credentialSchema>;
export type CredentialType = Credential['type'];
