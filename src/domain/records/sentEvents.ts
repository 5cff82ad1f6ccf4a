import { z } from 'zod/v3';

import { allowMissingFlag, createIntegerSchema, idSchema, isoDateSchema } from './primitives';

/** Ten years of a 7/7 rotation, sent both as time aboard and as time at home, take about half. */
export const MAX_SENT_EVENT_COUNT = 1000;
/** The largest integer of iCalendar. */
export const MAX_SEQUENCE = 2 ** 31 - 1;

/** An event as the latest calendar file stated it. `id` is its UID. */
export const sentEventSchema = z.object({
  id: idSchema,
  location: z.enum(['aboard', 'home']),
  from: isoDateSchema,
  to: isoDateSchema,
  sequence: createIntegerSchema(0, MAX_SEQUENCE),
  isCancelled: allowMissingFlag(),
});

export type SentEvent = z.infer<typeof sentEventSchema>;
