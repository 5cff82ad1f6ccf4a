import { countDays, type DayRange } from '../dates';
import type { ServiceReport } from './report';
import { getServiceTextKey } from './serviceHistory';
import { findVessel, getDayCredit, type ServiceLog } from './serviceLog';
import type { Vessel } from '../records/seaService';
import type { Service } from '../records/service';

/** The days on one vessel, in one position and on one route, from the first of them to the last. */
export interface VesselTotal extends DayRange {
  key: string;
  /** The first service of the group. Null for days without one. */
  service: Service | null;
  dayCount: number;
  twelveHourDayCount: number;
  credit: number;
}

/** Splits the total of `report` by vessel, position and route, in date order. */
export function listVesselTotals(
  report: Pick<ServiceReport, 'letters' | 'intervals' | 'adjustments'>,
): VesselTotal[] {
  const totals = new Map<string, VesselTotal>();

  function addDays(service: Service | null, { from, to }: DayRange, dayCount: number): void {
    const key = JSON.stringify([
      service?.vesselId,
      getServiceTextKey(service?.position),
      getServiceTextKey(service?.route),
    ]);
    const emptyTotal = { key, service, from, to, dayCount: 0, twelveHourDayCount: 0, credit: 0 };
    const total = totals.get(key) ?? emptyTotal;
    total.from = Math.min(total.from, from);
    total.to = Math.max(total.to, to);
    total.dayCount += dayCount;
    total.credit += dayCount * getDayCredit(service);
    if (service?.twelveHourDays) total.twelveHourDayCount += dayCount;
    totals.set(key, total);
  }

  for (const row of report.letters) addDays(row.letter.service, row, row.dayCount);
  for (const interval of report.intervals) addDays(interval.service, interval, countDays(interval));
  for (const { day, adjustment } of report.adjustments) {
    addDays(adjustment.service, { from: day, to: day }, adjustment.days);
  }
  return [...totals.values()].sort((left, right) => left.from - right.from);
}

export function sumDayCounts(items: readonly { dayCount: number }[]): number {
  return items.reduce((sum, { dayCount }) => sum + dayCount, 0);
}

/** Returns the distinct vessels of `totals` that have days. */
export function listServedVessels(log: ServiceLog, totals: readonly VesselTotal[]): Vessel[] {
  const served = totals.filter(({ dayCount }) => dayCount > 0);
  return [...new Set(served.flatMap(({ service }) => findVessel(log, service) ?? []))];
}
