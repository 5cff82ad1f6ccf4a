import { z } from 'zod/v3';

import {
  allowMissing,
  allowMissingFlag,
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
  /** Null if it never expires. */
  expiryDate: allowMissing(isoDateSchema),
  /** Whether `expiryDate` is kept equal to that of the current MMC. */
  followsMmc: allowMissingFlag(),
  reminderDays: createIntegerSchema(0, 365),
  /** Whether the user asked for follow-ups to a reminder that was already past. */
  followUpsRequested: allowMissingFlag(),
  /** When `expiryDate` or `reminderDays` last changed. Null means at `updatedAt`. */
  datesSavedAt: allowMissing(timestampSchema),
  notificationId: allowMissing(z.string()),
  updatedAt: timestampSchema,
});

export const credentialSchema = credentialFieldsSchema.refine(
  ({ issueDate, expiryDate }) =>
    issueDate === null || expiryDate === null || issueDate <= expiryDate,
  {
    path: ['issueDate'],
    message: 'The issue date can’t be after the expiry date.',
  },
);

export type Credential = z.infer<typeof credentialSchema>;
export type CredentialType = Credential['type'];
