import isEqual from 'fast-deep-equal';

import { toDayNumber, type IsoDate } from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import type { Records } from '@/domain/records';
import { SERVICE_COLLECTION_KEYS } from '@/domain/records/invariants';
import {
  vesselSchema,
  type Adjustment,
  type Assignment,
  type Goal,
  type Vessel,
} from '@/domain/records/seaService';
import type { Service } from '@/domain/records/service';
import { getJobRange, sortJobs } from '@/domain/schedule/jobs';
import { areRowsConflicting } from '@/domain/seaService/letters';
import type { ServiceDraft } from '@/domain/seaService/serviceInput';
import { buildAssignmentTimeline } from '@/domain/seaService/serviceLog';
import { listVesselsNamed } from '@/domain/seaService/vessels';
import { findInterval } from '@/domain/timeline';

import { combineActions, removeItem, saveItem, type Draft, type RecordsAction } from './action';

/** Returns the service of `draft`, and `vessels` with the new vessel that it names, if any. */
export function resolveService(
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

export function saveAdjustment(
  draft: Draft<Omit<Adjustment, 'service'>> & { service: ServiceDraft | null },
): RecordsAction {
  return runWithService(draft.service, (service) => (records, context) => {
    assertDateAllowed(draft.date, context.today, 'date');
    return saveItem('adjustments', { ...draft, service })(records, context);
  });
}

function createServiceLookup({ assignments, jobs }: Records) {
  const timeline = buildAssignmentTimeline(assignments, sortJobs(jobs).map(getJobRange));
  return (date: IsoDate) => findInterval(timeline, toDayNumber(date))?.assignment.service ?? null;
}

/** Runs `action`. A negative adjustment that had the service of its date's assignment keeps having it. */
function changeAssignments(action: RecordsAction): RecordsAction {
  return (records, context) => {
    const changes = action(records, context);
    const findOldService = createServiceLookup(records);
    const findNewService = createServiceLookup({ ...records, ...changes });
    const adjustments = records.adjustments.map((item) =>
      item.days < 0 && isEqual(item.service, findOldService(item.date))
        ? { ...item, service: findNewService(item.date) }
        : item,
    );
    return { ...changes, adjustments };
  };
}

export function saveAssignment(
  draft: Draft<Omit<Assignment, 'service'>> & { service: ServiceDraft },
): RecordsAction {
  return changeAssignments((records, context) => {
    assertDateAllowed(draft.from, context.today, 'from');
    if (records.assignments.some(({ id, from }) => id !== draft.id && from === draft.from)) {
      throw new ValidationError('You already joined a boat on this date.', 'from');
    }
    const { service, vessels } = resolveService(draft.service, records.vessels, context.createId);
    return { vessels, ...saveItem('assignments', { ...draft, service })(records, context) };
  });
}

export function removeAssignment(id: string): RecordsAction {
  return changeAssignments(removeItem('assignments', id));
}

/** Throws if a letter row on vessel `id` would conflict with another once it has `replacementId`. */
function assertVesselReplaceable(
  { letters }: Records,
  id: string,
  replacementId: string | null,
): void {
  for (const row of letters.filter(({ service }) => service.vesselId === id)) {
    const replaced = { ...row, service: { ...row.service, vesselId: replacementId } };
    if (letters.some((other) => areRowsConflicting(replaced, other))) {
      throw new ValidationError(
        `Your letter from ${row.company} needs this boat. Change or remove its row there first.`,
      );
    }
  }
}

/** Removes vessel `id`. The records that name it take `replacementId`, and keep their days. */
export function removeVessel(id: string, replacementId: string | null = null): RecordsAction {
  const replacements = SERVICE_COLLECTION_KEYS.map((key): RecordsAction => (records) => ({
    [key]: records[key].map((item) =>
      item.service?.vesselId === id
        ? { ...item, service: { ...item.service, vesselId: replacementId } }
        : item,
    ),
  }));
  return (records, context) => {
    assertVesselReplaceable(records, id, replacementId);
    return combineActions(...replacements, removeItem('vessels', id))(records, context);
  };
}

/** Replaces `duplicate` with vessel `targetId`, which takes from it the particulars that it lacks. */
export function mergeVessel(duplicate: Vessel, targetId: string): RecordsAction {
  return (records, context) => {
    const target = records.vessels.find(({ id }) => id === targetId);
    if (!target) throw new ValidationError('That boat no longer exists.');
    const statedFields = Object.entries(target).filter(([, value]) => value !== null);
    return combineActions(
      saveItem('vessels', { ...duplicate, ...Object.fromEntries(statedFields) }),
      removeVessel(duplicate.id, targetId),
    )(records, context);
  };
}

export function saveGoal(draft: Draft<Goal>): RecordsAction {
  return (records, context) => {
    assertDateAllowed(draft.startDate, context.today, 'startDate');
    return saveItem('goals', draft)(records, context);
  };
}
