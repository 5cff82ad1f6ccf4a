import { assertDateAllowed, ValidationError } from '@/domain/errors';
import type { Adjustment, Assignment, Goal, Vessel } from '@/domain/records/seaService';
import type { Service } from '@/domain/records/service';

import { combineActions, saveItem, type Draft, type RecordsAction } from './action';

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
