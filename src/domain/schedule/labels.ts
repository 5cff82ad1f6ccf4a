import { formatCount } from '../formatting';
import type { HitchStatus, StretchStatus } from './hitchStatus';
import type { DayStatus } from './schedule';
import type { CrewLocation } from './stretches';
import type { Rotation } from '../records/schedule';

export const DAY_STATUS_LABELS: Record<DayStatus, string> = {
  on: 'On hitch',
  off: 'Off hitch',
  rideOver: 'Ride-over',
  homeEarly: 'Went home early',
  sick: 'Sick day',
  none: 'No schedule',
};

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
export function formatStretchLength({ totalDays, location }: StretchStatus): string {
  return location === 'home' ? `of ${totalDays} off` : `of ${totalDays}`;
}

/** Returns "Day 10 of 28" or "Day 8 of 14 off". */
export function formatDayCount(status: StretchStatus): string {
  return `Day ${status.currentDay} ${formatStretchLength(status)}`;
}

export function formatRotation({ daysOn, daysOff }: Pick<Rotation, 'daysOn' | 'daysOff'>): string {
  return `${daysOn} on, ${daysOff} off`;
}
