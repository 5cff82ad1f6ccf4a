import { toDayNumber, type DayNumber } from '../dates';
import { normalizeInput } from '../input/parseResult';
import type { Adjustment, Assignment } from '../records/seaService';
import type { DayStatus, Schedule } from '../schedule/schedule';
import { buildTimeline, findInterval, type Interval } from '../timeline';

const TWELVE_HOUR_DAY_CREDIT = 1.5;

/** The inputs of every sea-service figure, indexed by day number. */
export interface ServiceLog {
  schedule: Schedule;
  assignments: Interval<{ assignment: Assignment }>[];
  /** In date order. */
  adjustments: { day: DayNumber; adjustment: Adjustment }[];
}

export function buildServiceLog(
  schedule: Schedule,
  assignments: readonly Assignment[],
  adjustments: readonly Adjustment[],
): ServiceLog {
  return {
    schedule,
    assignments: buildTimeline(
      assignments.map((assignment) => ({ from: toDayNumber(assignment.from), assignment })),
    ),
    adjustments: adjustments
      .map((adjustment) => ({ day: toDayNumber(adjustment.date), adjustment }))
      .sort((left, right) => left.day - right.day),
  };
}

export function findAssignment(log: ServiceLog, day: DayNumber): Assignment | null {
  return findInterval(log.assignments, day)?.assignment ?? null;
}

export function isServed(status: DayStatus): boolean {
  return status === 'on' || status === 'rideOver';
}

/** Returns the estimated credit of one day served under `assignment`. */
export function getDayCredit(assignment: Assignment | null): number {
  return assignment?.twelveHourDays ? TWELVE_HOUR_DAY_CREDIT : 1;
}

/** Returns a comparison key that ignores case, accents, spacing, periods and an "M/V" prefix. */
export function getVesselKey(name: string): string {
  return normalizeInput(name)
    .normalize('NFD')
    .toLowerCase()
    .replace(/^m\s?[/.]?\s?v\b\.?(?=\s*\S)/, '')
    .replace(/[\u0300-\u036f\s.'’]/g, '');
}

/** Returns the assignments to the vessel that `vesselName` names. */
export function listVesselAssignments(log: ServiceLog, vesselName: string): Assignment[] {
  const key = getVesselKey(vesselName);
  if (key === '') return [];
  return log.assignments
    .map(({ assignment }) => assignment)
    .filter((assignment) => getVesselKey(assignment.vesselName) === key);
}
