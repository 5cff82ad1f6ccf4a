import { assertDateAllowed, ValidationError } from '@/domain/errors';
import type { Adjustment, Assignment, Goal } from '@/domain/records/seaService';

import { upsertItem, type Draft, type RecordsAction } from './action';

export function saveAdjustment(draft: Draft<Adjustment>): RecordsAction {
  return ({ adjustments }, { today, createId }) => {
    assertDateAllowed(draft.date, today, 'date');
    return { adjustments: upsertItem(adjustments, { ...draft, id: draft.id ?? createId() }) };
  };
}

export function saveAssignment(draft: Draft<Assignment>): RecordsAction {
  return ({ assignments }, { today, createId }) => {
    assertDateAllowed(draft.from, today, 'from');
    const conflict = assignments.find(({ id, from }) => id !== draft.id && from === draft.from);
    if (conflict) {
      throw new ValidationError(`You already joined ${conflict.vesselName} on this date.`, 'from');
    }
    return { assignments: upsertItem(assignments, { ...draft, id: draft.id ?? createId() }) };
  };
}

export function saveGoal(draft: Draft<Goal>): RecordsAction {
  return ({ goals }, { today, createId }) => {
    assertDateAllowed(draft.startDate, today, 'startDate');
    return { goals: upsertItem(goals, { ...draft, id: draft.id ?? createId() }) };
  };
}
