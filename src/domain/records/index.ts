import { z } from 'zod/v3';

import { credentialSchema } from './credentials';
import { deductionSchema, extraPaySchema, payProfileSchema, rateChangeSchema } from './pay';
import { personalDateSchema } from './personalDates';
import { dayNoteSchema, overrideSchema, rotationSchema } from './schedule';
import { adjustmentSchema, assignmentSchema, goalSchema } from './seaService';
import { settingsSchema } from './settings';

/** The version of both the stored data and the backup file. */
export const FORMAT_VERSION = 1;

/** Each property is one storage key and one key of the backup file. */
export const recordsSchema = z.object({
  rotations: z.array(rotationSchema),
  overrides: z.array(overrideSchema),
  credentials: z.array(credentialSchema),
  payProfile: payProfileSchema.nullable(),
  deductions: z.array(deductionSchema),
  adjustments: z.array(adjustmentSchema),
  notes: z.array(dayNoteSchema).default([]),
  rateChanges: z.array(rateChangeSchema).default([]),
  extraPay: z.array(extraPaySchema).default([]),
  assignments: z.array(assignmentSchema).default([]),
  goals: z.array(goalSchema).default([]),
  personalDates: z.array(personalDateSchema).default([]),
  settings: settingsSchema.default({}),
});

export type Records = z.infer<typeof recordsSchema>;
export type RecordKey = keyof Records;
/** The keys whose value is a list of records with ids. */
export type CollectionKey = Exclude<RecordKey, 'payProfile' | 'settings'>;

export const RECORD_KEYS = recordsSchema.keyof().options;

export function createEmptyRecords(): Records {
  return recordsSchema.parse({
    rotations: [],
    overrides: [],
    credentials: [],
    payProfile: null,
    deductions: [],
    adjustments: [],
  });
}

/** Returns whether any record other than the settings exists. */
export function hasUserRecords(records: Records): boolean {
  return (
    records.payProfile !== null ||
    Object.values(records).some((value) => Array.isArray(value) && value.length > 0)
  );
}
