import { countDays } from '../dates';
import type { ServiceReport } from './report';
import { getDayCredit } from './serviceLog';
import type { Service } from '../records/service';

export interface VesselTotal {
  key: string;
  /** The first service of the group. Null for days without one. */
  service: Service | null;
  dayCount: number;
  credit: number;
}

/** Splits the total of `report` by vessel, position and route. */
export function listVesselTotals(report: ServiceReport): VesselTotal[] {
  const totals = new Map<string, VesselTotal>();

  function addDays(service: Service | null, dayCount: number): void {
    const key = JSON.stringify([
      service?.vesselId,
      service?.position?.toLowerCase(),
      service?.route?.toLowerCase(),
    ]);
    const total = totals.get(key) ?? { key, service, dayCount: 0, credit: 0 };
    total.dayCount += dayCount;
    total.credit += dayCount * getDayCredit(service);
    totals.set(key, total);
  }

  for (const { letter, dayCount } of report.letters) addDays(letter.service, dayCount);
  for (const interval of report.intervals) addDays(interval.service, countDays(interval));
  for (const { adjustment } of report.adjustments) addDays(adjustment.service, adjustment.days);
  return [...totals.values()];
}
