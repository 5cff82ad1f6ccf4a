import { z } from 'zod/v3';

import { answerSchema, createFieldReader, optionalTextSchema } from '../input/fieldSchemas';
import { vesselSchema } from '../records/seaService';
import type { Service } from '../records/service';

/** A service as a form provides it. `runWithService` turns it into a `Service`. */
export interface ServiceDraft extends Service {
  /** A typed name. It means the saved vessel of that name, if there is one, unless `isDistinct`. */
  newVessel?: { name: string; isDistinct: boolean };
}

const serviceValuesSchema = z.object({
  /** `none` is no service at all; `unnamed` is a service without a vessel. */
  vesselSource: z.enum(['none', 'saved', 'new', 'unnamed']),
  vesselId: z.string().nullable(),
  vesselName: z.string(),
  isDistinctVessel: z.boolean(),
  position: z.string(),
  route: z.string(),
  twelveHourDays: z.boolean().nullable(),
});

export type ServiceValues = z.infer<typeof serviceValuesSchema>;

function readService(values: ServiceValues, context: z.RefinementCtx): ServiceDraft {
  const readField = createFieldReader(values, context);
  return {
    vesselId: values.vesselSource === 'saved' ? values.vesselId : null,
    ...(values.vesselSource === 'new' && {
      newVessel: {
        name: readField('vesselName', vesselSchema.shape.name),
        isDistinct: values.isDistinctVessel,
      },
    }),
    position: readField('position', optionalTextSchema),
    route: readField('route', optionalTextSchema),
    twelveHourDays: readField('twelveHourDays', answerSchema),
  };
}

/** Outputs null if no vessel option is chosen. */
export const optionalServiceSchema = serviceValuesSchema.transform((values, context) =>
  values.vesselSource === 'none' ? null : readService(values, context),
);

export const requiredServiceSchema = serviceValuesSchema.transform((values, context) => {
  if (values.vesselSource !== 'none') return readService(values, context);
  context.addIssue({ code: 'custom', path: ['vesselSource'], message: 'Choose a boat.' });
  return z.NEVER;
});

/** Returns the form values that show `service`. */
export function getServiceValues(service: Service | null | undefined): ServiceValues {
  const savedSource = service?.vesselId ? 'saved' : 'unnamed';
  return {
    vesselSource: service ? savedSource : 'none',
    vesselId: service?.vesselId ?? null,
    vesselName: '',
    isDistinctVessel: false,
    position: service?.position ?? '',
    route: service?.route ?? '',
    twelveHourDays: service?.twelveHourDays ?? null,
  };
}

/** Returns the initial values of a required service. Without saved vessels, they ask for a name. */
export function getBlankServiceValues(hasSavedVessels: boolean): ServiceValues {
  return { ...getServiceValues(null), vesselSource: hasSavedVessels ? 'none' : 'new' };
}
