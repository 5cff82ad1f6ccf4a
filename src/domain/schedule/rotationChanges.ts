import { toDayNumber, toIsoDate, type DayNumber, type IsoDate } from '../dates';
import type { Rotation } from '../records/schedule';

export type RotationFields = Omit<Rotation, 'id' | 'jobId' | 'createdAt'>;

/**
 * Returns the default `effectiveFrom` of the user's first rotation. If `today` is in the days off
 * directly before `startDate`, that is the first of those days; otherwise it is `startDate`.
 */
export function getInitialEffectiveDate(
  { startDate, segments }: Pick<Rotation, 'startDate' | 'segments'>,
  today: DayNumber,
): IsoDate {
  const startDay = toDayNumber(startDate);
  const firstDayOff = startDay - segments.at(-1)!.daysOff;
  return today >= firstDayOff && today < startDay ? toIsoDate(firstDayOff) : startDate;
}
