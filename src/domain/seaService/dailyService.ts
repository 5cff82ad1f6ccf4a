import { countDays, isInRange, type DayRange } from '../dates';
import { listCountedRanges } from './coverage';
import { spreadLetterDays } from './letters';
import { findService, type ServiceLog } from './serviceLog';
import type { Service } from '../records/service';
import { isServed } from '../schedule/dayKinds';
import { resolveDays } from '../schedule/schedule';

/** Returns how much one day of `service` counts. */
export type ServiceWeight = (service: Service | null) => number;

/**
 * Returns, for each day of `range`, its days served times `getWeight` of their service. Index 0 is
 * `range.from`. It includes adjustments and letters.
 */
export function listDailyService(
  log: ServiceLog,
  range: DayRange,
  getWeight: ServiceWeight,
): Float64Array {
  const values = new Float64Array(Math.max(0, countDays(range)));
  resolveDays(log.schedule, range).forEach((resolved, index) => {
    if (isServed(resolved.status)) {
      values[index] = getWeight(findService(log, range.from + index, resolved));
    }
  });
  for (const { day, adjustment } of log.adjustments) {
    if (isInRange(day, range)) {
      values[day - range.from]! += adjustment.days * getWeight(adjustment.service);
    }
  }
  for (const interval of log.letters) {
    const weight = getWeight(interval.letter.service);
    for (const gap of listCountedRanges(log, interval, range)) {
      for (let day = gap.from; day <= gap.to; day++) {
        values[day - range.from]! += spreadLetterDays(interval, { from: day, to: day }) * weight;
      }
    }
  }
  return values;
}
