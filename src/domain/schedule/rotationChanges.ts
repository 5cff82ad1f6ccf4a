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

/** Returns the `effectiveFrom` of a rotation that the user entered on `entryDay` without one. */
export function getDefaultEffectiveDate(
  fields: Pick<Rotation, 'startDate' | 'segments'>,
  otherRotations: readonly Rotation[],
  entryDay: DayNumber,
): IsoDate {
  const isFirst = otherRotations.every(({ effectiveFrom }) => effectiveFrom > fields.startDate);
  return isFirst ? getInitialEffectiveDate(fields, entryDay) : fields.startDate;
}
