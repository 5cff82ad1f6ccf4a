import { z } from 'zod/v3';

import {
  allowMissing,
  createIntegerSchema,
  END_BEFORE_START_MESSAGE,
  idSchema,
  isoDateSchema,
  noteSchema,
  shortTextSchema,
  moneySchema,
  timeSchema,
  timestampSchema,
} from './primitives';
import { serviceSchema } from './service';

const MAX_ROTATION_DAYS = 90;
export const MAX_SEGMENT_COUNT = 4;
const SEGMENT_COUNT_MESSAGE = `A rotation has 1 to ${MAX_SEGMENT_COUNT} parts.`;

export const jobSchema = z
  .object({
    id: idSchema,
    name: allowMissing(shortTextSchema),
    firstDay: allowMissing(isoDateSchema),
    lastDay: allowMissing(isoDateSchema),
    /** The early departure that ending the job mid-hitch logged. Reopening the job removes it. */
    departureEventId: idSchema.nullish(),
  })
  .refine(({ firstDay, lastDay }) => !firstDay || !lastDay || firstDay <= lastDay, {
    path: ['lastDay'],
    message: END_BEFORE_START_MESSAGE,
  });

export const segmentSchema = z.object({
  daysOn: createIntegerSchema(1, MAX_ROTATION_DAYS),
  daysOff: createIntegerSchema(1, MAX_ROTATION_DAYS),
});

export const rotationSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  segments: z
    .array(segmentSchema)
    .min(1, SEGMENT_COUNT_MESSAGE)
    .max(MAX_SEGMENT_COUNT, SEGMENT_COUNT_MESSAGE),
  startDate: isoDateSchema,
  crewChangeTime: allowMissing(timeSchema),
  effectiveFrom: isoDateSchema,
  createdAt: timestampSchema,
});

/** Moves one crew change, and every later one of its rotation by as much. */
export const shiftSchema = z.object({
  id: idSchema,
  destination: z.enum(['home', 'aboard']),
  scheduledDate: isoDateSchema,
  actualDate: isoDateSchema,
});

export const eventKindSchema = z.enum([
  'rideOver',
  'homeEarly',
  'sick',
  'tradeOn',
  'tradeOff',
  'otherWork',
  'paidAshore',
]);

/** Changes the days from `from` to `to`, and leaves the rest of the schedule in place. */
export const eventSchema = z
  .object({
    id: idSchema,
    kind: eventKindSchema,
    from: isoDateSchema,
    /** Null only for a `homeEarly` event that ends with its hitch. */
    to: allowMissing(isoDateSchema),
    rate: allowMissing(moneySchema),
    label: allowMissing(shortTextSchema),
    tradeId: allowMissing(idSchema),
    service: allowMissing(serviceSchema),
    createdAt: timestampSchema,
  })
  .superRefine(({ kind, from, to }, context) => {
    if (to === null && kind !== 'homeEarly') {
      context.addIssue({ code: 'custom', path: ['to'], message: 'Enter the last day.' });
    }
    if (to !== null && to < from) {
      context.addIssue({ code: 'custom', path: ['to'], message: END_BEFORE_START_MESSAGE });
    }
  });

export const dayNoteSchema = z.object({
  id: idSchema,
  date: isoDateSchema,
  text: noteSchema,
  /** A second note of the date that a migration could not fit into `text`. */
  overflowText: allowMissing(noteSchema),
});

export type Job = z.infer<typeof jobSchema>;
export type Segment = z.infer<typeof segmentSchema>;
export type Rotation = z.infer<typeof rotationSchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type CrewLocation = Shift['destination'];
export type DayEvent = z.infer<typeof eventSchema>;
export type EventKind = DayEvent['kind'];
export type DayNote = z.infer<typeof dayNoteSchema>;
