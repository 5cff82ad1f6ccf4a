import type { DayRange } from '../dates';
import { formatCount, type Formatters } from '../formatting';
import { hasRotation, type DayStatus } from './dayKinds';
import type { HitchStatus, IntervalStatus } from './hitchStatus';
import type { CrewLocation, EventKind, Rotation } from '../records/schedule';

export const DAY_STATUS_LABELS: Record<DayStatus, string> = {
  on: 'On hitch',
  off: 'Off hitch',
  rideOver: 'Ride-over',
  homeEarly: 'Went home early',
  sick: 'Sick day',
  tradeOn: 'Traded on',
  tradeOff: 'Traded off',
  otherWork: 'Other work',
  paidAshore: 'Paid ashore',
  betweenJobs: 'Between jobs',
  none: 'No schedule',
};

/** Returns the name of an event as a whole, which is its own label if it has one. */
export function getEventName({ kind, label }: { kind: EventKind; label?: string | null }): string {
  return label || (kind === 'homeEarly' ? 'Home early' : DAY_STATUS_LABELS[kind]);
}

const EVENT_REQUIREMENTS: Record<EventKind, string> = {
  rideOver: 'A ride-over can only be logged on a day off.',
  homeEarly: 'Going home early can only be logged on a day on.',
  sick: 'A sick day can only be logged on a day on.',
  tradeOn: 'A day traded on can only be logged on a day off.',
  tradeOff: 'A day traded off can only be logged on a day on.',
  otherWork: 'Other work can only be logged on a day on.',
  paidAshore: 'A paid day ashore can only be logged on a plain day on or off.',
};

/** Explains why an event of `kind` does not count on a day of `status`. */
export function describeEventConflict(kind: EventKind, status: DayStatus): string {
  return hasRotation(status) ? EVENT_REQUIREMENTS[kind] : 'There is no schedule on this date.';
}

/** The name of the next crew change, by the user's current location. */
export const CREW_CHANGE_LABELS: Record<HitchStatus['location'], string> = {
  aboard: 'Relief',
  home: 'Next day on',
  waiting: 'First day on',
};

/** The name of a crew change, by its destination. */
export const DESTINATION_LABELS: Record<CrewLocation, string> = {
  home: 'Relief',
  aboard: 'Back aboard',
};

export function formatLocationCounts({ aboard, home }: Record<CrewLocation, number>): string {
  return `${formatCount(aboard, 'day')} aboard · ${home} at home`;
}

/** Returns "of 28" or "of 14 off". */
export function formatIntervalLength({ totalDays, location }: IntervalStatus): string {
  return location === 'home' ? `of ${totalDays} off` : `of ${totalDays}`;
}

/** Returns "Day 10 of 28" or "Day 8 of 14 off". */
export function formatDayCount(status: IntervalStatus): string {
  return `Day ${status.currentDay} ${formatIntervalLength(status)}`;
}

/** Formats a range whose ends may be infinite. Returns "" if both are. */
export function formatOpenRange(range: DayRange, { formatDate, formatRange }: Formatters): string {
  if (range.from === -Infinity) return range.to === Infinity ? '' : `Until ${formatDate(range.to)}`;
  return range.to === Infinity ? `From ${formatDate(range.from)}` : formatRange(range);
}

/** Returns "28 on, 14 off" or "14 on, 7 off, 14 on, 14 off". */
export function formatRotation({ segments }: Pick<Rotation, 'segments'>): string {
  return segments.map(({ daysOn, daysOff }) => `${daysOn} on, ${daysOff} off`).join(', ');
}
