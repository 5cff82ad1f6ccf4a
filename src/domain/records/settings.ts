import { z } from 'zod/v3';

import {
  allowMissing,
  allowMissingFlag,
  createIntegerSchema,
  currencySchema,
  idSchema,
  isoDateSchema,
  shortTextSchema,
  timestampSchema,
} from './primitives';

/** For `currency`, `firstWeekday` and `showHolidays`, null means "follow the device locale". */
export const settingsSchema = z.object({
  currency: allowMissing(currencySchema),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  firstWeekday: allowMissing(createIntegerSchema(0, 6)),
  showHolidays: allowMissing(z.boolean()),
  followUpReminders: allowMissing(z.boolean()).transform((isEnabled) => isEnabled ?? true),
  crewChangeReminders: z.boolean().default(false),
  checklistDismissed: z.boolean().default(false),
  taxOfferDismissed: z.boolean().default(false),
  hibernationAdviceDismissed: allowMissingFlag(),
  letterSuggestionDismissedOn: allowMissing(isoDateSchema),
  /** The job for whose end the suggestion to ask for a letter was dismissed. */
  letterSuggestionDismissedJobId: allowMissing(idSchema),
  marinerName: allowMissing(shortTextSchema),
  marinerReferenceNumber: allowMissing(shortTextSchema),
  lastChangeAt: allowMissing(timestampSchema),
  lastExportAt: allowMissing(timestampSchema),
  /** The time of the oldest change that no export contains. */
  unexportedSince: allowMissing(timestampSchema),
});

export const SETTING_NAMES = settingsSchema.keyof().options;

export type Settings = z.infer<typeof settingsSchema>;
export type Mariner = Pick<Settings, 'marinerName' | 'marinerReferenceNumber'>;
