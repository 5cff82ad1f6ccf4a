import { str as computeChecksum } from 'crc-32';

import { intersectRanges, toDayRange, toIsoDate, type DayNumber } from '../dates';
import type { SentEvent } from '../records/sentEvents';
import {
  findCrewChangeIndex,
  getCrewChangeDay,
  getUnshiftedCrewChangeDay,
} from '../schedule/cycles';
import { listLocationIntervals, type LocationInterval } from '../schedule/locationIntervals';
import { resolveDay, type Schedule } from '../schedule/schedule';

/** Returns the first day of `interval` that was scheduled at its location, or else its first day. */
function findAnchorDay(schedule: Schedule, { location, from, to }: LocationInterval): DayNumber {
  const expectedStatus = location === 'aboard' ? 'on' : 'off';
  for (let day = from; day <= to; day++) {
    if (resolveDay(schedule, day).scheduledStatus === expectedStatus) return day;
  }
  return from;
}

/**
 * Names `interval` by its rotation, whose random id separates installs, and by the day on which it
 * would start without shifts or events. Version 1 gave an unmoved hitch this same UID.
 */
function deriveUid(schedule: Schedule, interval: LocationInterval): string {
  const anchorDay = findAnchorDay(schedule, interval);
  const cycle = schedule.cycles.findLast(({ from }) => from <= anchorDay)!;
  const index = findCrewChangeIndex(cycle, anchorDay);
  const { daysOn, daysOff } = cycle.rotation.segments[0]!;
  const rotationHash = (computeChecksum(cycle.rotation.id) >>> 0).toString(16);
  const startDate = toIsoDate(getUnshiftedCrewChangeDay(cycle, index));
  // Events can split one hitch or time off into several intervals.
  const partNumber = listLocationIntervals(schedule, {
    from: Math.max(cycle.from, getCrewChangeDay(cycle, index)),
    to: anchorDay,
  }).filter(({ location }) => location === interval.location).length;

  const segments = ['hitchlight', rotationHash, daysOn, daysOff, startDate];
  if (interval.location === 'home') segments.push('home');
  if (partNumber > 1) segments.push(partNumber);
  return segments.join('-');
}

/**
 * Returns the finite `intervals` by UID. A new or corrected rotation changes the derived UIDs, so an
 * interval whose own was never sent takes over that of an unclaimed sent event that it overlaps.
 */
export function assignUids(
  schedule: Schedule,
  intervals: readonly LocationInterval[],
  sentEvents: readonly SentEvent[],
): Map<string, LocationInterval> {
  const intervalsByUid = new Map(
    intervals.map((interval) => [deriveUid(schedule, interval), interval]),
  );
  const sentUids = new Set(sentEvents.map(({ id }) => id));
  const unsentEntries = [...intervalsByUid].filter(([uid]) => !sentUids.has(uid));
  const unclaimedEvents = sentEvents
    .filter(({ id }) => !intervalsByUid.has(id))
    .sort((left, right) => Number(left.isCancelled) - Number(right.isCancelled));

  for (const event of unclaimedEvents) {
    const sentRange = toDayRange(event.from, event.to);
    const index = unsentEntries.findIndex(
      ([, interval]) =>
        interval.location === event.location && intersectRanges(interval, sentRange),
    );
    if (index === -1) continue;
    const [derivedUid, interval] = unsentEntries.splice(index, 1)[0]!;
    intervalsByUid.delete(derivedUid);
    intervalsByUid.set(event.id, interval);
  }
  return intervalsByUid;
}
