import type { z } from 'zod/v3';

import { credentialSchema } from './credentials';
import {
  deductionSchema,
  extraPaySchema,
  payCalendarSchema,
  payTermsSchema,
  stubSchema,
  withholdingSchema,
} from './pay';
import { personalDateSchema } from './personalDates';
import { dayNoteSchema, eventSchema, jobSchema, rotationSchema, shiftSchema } from './schedule';
import {
  adjustmentSchema,
  assignmentSchema,
  goalSchema,
  letterSchema,
  vesselSchema,
} from './seaService';
import { MAX_SENT_EVENT_COUNT, sentEventSchema } from './sentEvents';
import { settingsSchema, type Settings } from './settings';

/** The version of both the stored data and the backup file. */
export const FORMAT_VERSION = 2;

export interface CollectionSpec<Item = unknown> {
  schema: z.ZodType<Item, z.ZodTypeDef, unknown>;
  /** The singular, user-facing name of one item. */
  noun: string;
  /** Above ten careers' worth, and low enough that every figure stays quick to compute. */
  maxCount: number;
}

/** Every list of records. Each is one storage key and one key of the backup file. */
export const COLLECTIONS = {
  jobs: { schema: jobSchema, noun: 'job', maxCount: 200 },
  rotations: { schema: rotationSchema, noun: 'rotation', maxCount: 5000 },
  shifts: { schema: shiftSchema, noun: 'moved crew change', maxCount: 5000 },
  events: { schema: eventSchema, noun: 'logged change', maxCount: 30_000 },
  payCalendars: { schema: payCalendarSchema, noun: 'payday schedule', maxCount: 500 },
  payTerms: { schema: payTermsSchema, noun: 'pay rate', maxCount: 2000 },
  deductions: { schema: deductionSchema, noun: 'deduction', maxCount: 1000 },
  withholdings: { schema: withholdingSchema, noun: 'W-4', maxCount: 1000 },
  extraPay: { schema: extraPaySchema, noun: 'extra payment', maxCount: 20_000 },
  stubs: { schema: stubSchema, noun: 'pay stub', maxCount: 15_000 },
  vessels: { schema: vesselSchema, noun: 'boat', maxCount: 5000 },
  assignments: { schema: assignmentSchema, noun: 'boat assignment', maxCount: 5000 },
  adjustments: { schema: adjustmentSchema, noun: 'adjustment', maxCount: 5000 },
  letters: { schema: letterSchema, noun: 'letter row', maxCount: 2000 },
  credentials: { schema: credentialSchema, noun: 'credential', maxCount: 2000 },
  goals: { schema: goalSchema, noun: 'goal', maxCount: 200 },
  notes: { schema: dayNoteSchema, noun: 'note', maxCount: 80_000 },
  personalDates: { schema: personalDateSchema, noun: 'personal date', maxCount: 5000 },
  sentEvents: {
    schema: sentEventSchema,
    noun: 'sent calendar event',
    maxCount: MAX_SENT_EVENT_COUNT,
  },
} satisfies Record<string, CollectionSpec>;

export type CollectionKey = keyof typeof COLLECTIONS;
export type CollectionItem<Key extends CollectionKey> = z.infer<
  (typeof COLLECTIONS)[Key]['schema']
>;
export type Collections = { [Key in CollectionKey]: CollectionItem<Key>[] };
export type Records = Collections & { settings: Settings };
export type RecordKey = keyof Records;

export const COLLECTION_KEYS = Object.keys(COLLECTIONS) as CollectionKey[];
/** The lists that the user enters. The app itself maintains `sentEvents`. */
export const USER_COLLECTION_KEYS: CollectionKey[] = COLLECTION_KEYS.filter(
  (key) => key !== 'sentEvents',
);
export const RECORD_KEYS: RecordKey[] = [...COLLECTION_KEYS, 'settings'];

/** Builds records whose collection under each key is `getItems(key)`. */
export function assembleRecords(
  getItems: (key: CollectionKey) => unknown[],
  settings: Settings,
): Records {
  const entries = COLLECTION_KEYS.map((key) => [key, getItems(key)]);
  return { ...(Object.fromEntries(entries) as Collections), settings };
}

export function createEmptyRecords(): Records {
  return assembleRecords(() => [], settingsSchema.parse({}));
}

/** Returns whether the user has entered any record other than the settings. */
export function hasUserRecords(records: Records): boolean {
  return USER_COLLECTION_KEYS.some((key) => records[key].length > 0);
}
