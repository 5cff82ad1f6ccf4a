import type { Adjustment } from '../records/seaService';

const MAX_MONTH_DAYS = 31;

/** Returns whether it adds more days than a month holds, which were not served around its date. */
export function isBulkAdjustment({ days }: Pick<Adjustment, 'days'>): boolean {
  return days > MAX_MONTH_DAYS;
}

/**
 * Returns whether `adjustment` corrects scheduled days on one of `vesselIds`, in which null stands
 * for days without a vessel.
 */
export function isScheduleCorrection(
  adjustment: Adjustment,
  vesselIds: ReadonlySet<string | null>,
): boolean {
  const vesselId = adjustment.service?.vesselId ?? null;
  if (vesselId === null && adjustment.days < 0) return true;
  return vesselIds.has(vesselId) && !isBulkAdjustment(adjustment);
}
