import { countDays } from '../dates';
import type { ServiceReport } from './report';
import { getDayCredit, getVesselKey } from './serviceLog';
import type { Assignment } from '../records/seaService';

export interface VesselTotal {
  key: string;
  /** The first assignment of the group. Null for days before the first assignment. */
  assignment: Assignment | null;
  dayCount: number;
  credit: number;
}

/** Splits the total of `report` by vessel and position. */
export function listVesselTotals(report: ServiceReport): VesselTotal[] {
  const totals = new Map<string, VesselTotal>();

  function addDays(assignment: Assignment | null, dayCount: number, credit: number): void {
    const key = JSON.stringify(
      assignment && [getVesselKey(assignment.vesselName), assignment.position?.toLowerCase()],
    );
    const total = totals.get(key) ?? { key, assignment, dayCount: 0, credit: 0 };
    total.dayCount += dayCount;
    total.credit += credit;
    totals.set(key, total);
  }

  for (const stretch of report.stretches) {
    const dayCount = countDays(stretch);
    addDays(stretch.assignment, dayCount, dayCount * getDayCredit(stretch.assignment));
  }
  for (const { assignment, adjustment } of report.adjustments) {
    addDays(assignment, adjustment.days, adjustment.days);
  }
  return [...totals.values()];
}
