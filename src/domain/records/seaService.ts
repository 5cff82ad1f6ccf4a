import { z } from 'zod/v3';

import { countDays, toDayRange } from '../dates';
import {
  allowMissing,
  createIntegerSchema,
  createNameSchema,
  END_BEFORE_START_MESSAGE,
  idSchema,
  isoDateSchema,
  MAX_NOTE_LENGTH,
  shortTextSchema,
} from './primitives';
import { serviceSchema } from './service';

const MAX_LETTER_DAYS = 30_000;

export const vesselSchema = z.object({
  id: idSchema,
  name: createNameSchema('Enter the boat’s name.'),
  officialNumber: allowMissing(shortTextSchema),
  tonnage: allowMissing(shortTextSchema),
  horsepower: allowMissing(shortTextSchema),
  propulsion: allowMissing(shortTextSchema),
  length: allowMissing(shortTextSchema),
  width: allowMissing(shortTextSchema),
  depth: allowMissing(shortTextSchema),
});

/** Applies from `from` until the next assignment, or until a job ends. */
export const assignmentSchema = z.object({
  id: idSchema,
  from: isoDateSchema,
  service: serviceSchema,
});

export const adjustmentSchema = z.object({
  id: idSchema,
  date: isoDateSchema,
  days: createIntegerSchema(-365, 365),
  reason: createNameSchema('Enter a reason.', MAX_NOTE_LENGTH),
  service: allowMissing(serviceSchema),
});

/** One row of a company letter. */
export const letterFieldsSchema = z.object({
  id: idSchema,
  /** Shared by the rows of one document. */
  groupId: allowMissing(idSchema),
  /** The dates of the whole document, which may be wider than those of its rows. */
  groupFrom: allowMissing(isoDateSchema),
  groupTo: allowMissing(isoDateSchema),
  company: createNameSchema('Enter the company’s name.'),
  from: isoDateSchema,
  to: isoDateSchema,
  days: createIntegerSchema(0, MAX_LETTER_DAYS),
  service: serviceSchema,
});

export const letterSchema = letterFieldsSchema.superRefine(({ from, to, days }, context) => {
  const dateCount = countDays(toDayRange(from, to));
  if (dateCount < 1) {
    context.addIssue({ code: 'custom', path: ['to'], message: END_BEFORE_START_MESSAGE });
  } else if (days > dateCount) {
    const message = `Those dates hold only ${dateCount} days.`;
    context.addIssue({ code: 'custom', path: ['days'], message });
  }
});

export const goalSchema = z.object({
  id: idSchema,
  name: createNameSchema('Enter a name.'),
  targetDays: createIntegerSchema(1, 9999),
  startDate: isoDateSchema,
  /** Whether a twelve-hour day counts 1.5 toward the goal. */
  countsCredit: z.boolean(),
  /** If set, only days in this position count. */
  position: allowMissing(shortTextSchema),
  /** If set, only days on this route count. */
  route: allowMissing(shortTextSchema),
});

export type Vessel = z.infer<typeof vesselSchema>;
export type Assignment = z.infer<typeof assignmentSchema>;
export type Adjustment = z.infer<typeof adjustmentSchema>;
export type Letter = z.infer<typeof letterSchema>;
export type Goal = z.infer<typeof goalSchema>;
