import { assertDateAllowed, ValidationError } from '@/domain/errors';
import {
  vesselSchema,
  type Adjustment,
  type Assignment,
  type Goal,
  type Vessel,
} from '@/domain/records/seaService';
import type { Service } from '@/domain/records/service';
import type { ServiceDraft } from '@/domain/seaService/serviceInput';
import { listVesselsNamed } from '@/domain/seaService/vessels';

import { combineActions, saveItem, type Draft, type RecordsAction } from './action';

/** Returns the service of `draft`, and `vessels` with the new vessel that it names, if any. */
function resolveService(
  { newVessel, ...service }: ServiceDraft,
  vessels: Vessel[],
  createId: () => string,
): { service: Service; vessels: Vessel[] } {
  if (!newVessel) return { service, vessels };
  const [saved, duplicate] = newVessel.isDistinct ? [] : listVesselsNamed(vessels, newVessel.name);
  if (duplicate) {
    throw new ValidationError(
      `More than one boat is named ${newVessel.name}. Pick one from the list.`,
    );
  }
  const vessel = saved ?? vesselSchema.parse({ id: createId(), name: newVessel.name });
  return {
    service: { ...service, vesselId: vessel.id },
    vessels: saved ? vessels : [...vessels, vessel],
  };
}

/** Runs the action that `createAction` returns for the service of `draft`, after adding its new vessel. */
export function runWithService(
  draft: ServiceDraft | null,
  createAction: (service: Service | null) => RecordsAction,
): RecordsAction {
  if (!draft) return createAction(null);
  return (records, context) => {
    const { service, vessels } = resolveService(draft, records.vessels, context.createId);
    return combineActions(() => ({ vessels }), createAction(service))(records, context);
  };
}

export function saveAdjustment(draft: Draft<Adjustment>): RecordsAction {
  return (records, context) => {
    assertDateAllowed(draft.date, context.today, 'date');
    return saveItem('adjustments', draft)(records, context);
  };
}

type AssignmentDraft = Draft<Omit<Assignment, 'service'>> & { service: Omit<Service, 'vesselId'> };

/** Saves an assignment together with its vessel. */
export function saveAssignment(draft: AssignmentDraft, vessel: Draft<Vessel>): RecordsAction {
  return (records, context) => {
    assertDateAllowed(draft.from, context.today, 'from');
    if (records.assignments.some(({ id, from }) => id !== draft.id && from === draft.from)) {
      throw new ValidationError('You already joined a boat on this date.', 'from');
    }
    const vesselId = vessel.id ?? context.createId();
    return combineActions(
      saveItem('vessels', { ...vessel, id: vesselId }),
      saveItem('assignments', { ...draft, service: { ...draft.service, vesselId } }),
    )(records, context);
  };
}

export function saveGoal(draft: Draft<Goal>): RecordsAction {
  return (records, context) => {
    assertDateAllowed(draft.startDate, context.today, 'startDate');
    return saveItem('goals', draft)(records, context);
  };
}
