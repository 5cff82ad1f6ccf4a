import { z } from 'zod/v3';

import { allowMissing, idSchema, shortTextSchema } from './primitives';

/** On which vessel, in which position and on which route days were served. */
export const serviceSchema = z.object({
  vesselId: allowMissing(idSchema),
  position: allowMissing(shortTextSchema),
  route: allowMissing(shortTextSchema),
  twelveHourDays: z.boolean(),
});

export type Service = z.infer<typeof serviceSchema>;
