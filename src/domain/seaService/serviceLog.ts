import { toDayNumber, type DayNumber, type DayRange } from '../dates';
import { groupLetters, toLetterInterval, type LetterGroup, type LetterInterval } from './letters';
import { buildVesselLabels } from './vessels';
import type { Records } from '../records';
import type { Adjustment, Assignment, Vessel } from '../records/seaService';
import type { Service } from '../records/service';
import { resolveDay, type Schedule } from '../schedule/schedule';
import { buildTimeline, findInterval, type Interval } from '../timeline';

const TWELVE_HOUR_DAY_CREDIT = 1.5;

export type ServiceRecords = Pick<Records, 'vessels' | 'assignments' | 'adjustments' | 'letters'>;

/** The inputs of every sea-service figure, indexed by day number. */
export interface ServiceLog {
  schedule: Schedule;
  vessels: Vessel[];
  vesselsById: Map<string, Vessel>;
  vesselLabels: Map<string, string>;
  assignments: Interval<{ assignment: Assignment }>[];
  /** In date order. */
  adjustments: { day: DayNumber; adjustment: Adjustment }[];
  /** In order of their first day. They may overlap. */
  letters: LetterInterval[];
  letterGroups: LetterGroup[];
}

/** Ends each assignment before the next one, or with its job. `jobs` is in date order. */
export function buildAssignmentTimeline(
  assignments: readonly Assignment[],
  jobs: readonly DayRange[],
) {
  const findJobEnd = (day: DayNumber) => jobs.find(({ to }) => to >= day)?.to ?? Infinity;
  return buildTimeline(
    assignments.map((assignment) => ({ from: toDayNumber(assignment.from), assignment })),
  ).map((interval) => ({ ...interval, to: Math.min(interval.to, findJobEnd(interval.from)) }));
}

export function buildServiceLog(schedule: Schedule, records: ServiceRecords): ServiceLog {
  return {
    schedule,
    vessels: records.vessels,
    vesselLabels: buildVesselLabels(records.vessels),
    vesselsById: new Map(records.vessels.map((vessel) => [vessel.id, vessel])),
    assignments: buildAssignmentTimeline(records.assignments, schedule.jobs),
    adjustments: records.adjustments
      .map((adjustment) => ({ day: toDayNumber(adjustment.date), adjustment }))
      .sort((left, right) => left.day - right.day),
    letters: records.letters.map(toLetterInterval).sort((left, right) => left.from - right.from),
    letterGroups: groupLetters(records.letters),
  };
}

/** Returns the service of the day's event, else of its assignment, else null. */
export function findService(
  log: ServiceLog,
  day: DayNumber,
  { event } = resolveDay(log.schedule, day),
): Service | null {
  return event?.service ?? findInterval(log.assignments, day)?.assignment.service ?? null;
}

export function findVessel(log: ServiceLog, service: Service | null): Vessel | null {
  return (service?.vesselId && log.vesselsById.get(service.vesselId)) || null;
}

export function findVesselOn(log: ServiceLog, day: DayNumber): Vessel | null {
  return findVessel(log, findService(log, day));
}

/** Returns the estimated credit of one day of `service`. */
export function getDayCredit(service: Service | null): number {
  return service?.twelveHourDays ? TWELVE_HOUR_DAY_CREDIT : 1;
}

/** Returns the user-facing name of the service's vessel, which is unique among the vessels. */
export function findVesselLabel(log: ServiceLog, service: Service | null): string | null {
  return (service?.vesselId && log.vesselLabels.get(service.vesselId)) || null;
}
