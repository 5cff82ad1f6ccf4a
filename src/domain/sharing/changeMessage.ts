import { getNextTwelveMonths, type DayNumber } from '../dates';
import type { Formatters } from '../formatting';
import type { CrewLocation } from '../records/schedule';
import { listCrewChanges, type CrewChange } from '../schedule/crewChanges';
import { findLocationInterval } from '../schedule/locationIntervals';
import type { Schedule } from '../schedule/schedule';

const MOVED_WORDS: Record<CrewLocation, string> = { home: 'home', aboard: 'back aboard' };
const FOLLOWING_WORDS: Record<CrewLocation, string> = { home: 'Home', aboard: 'Back' };

/** Returns `today` or, if a crew change moved across today, its date in the past. */
function findComparisonStart(before: Schedule, after: Schedule, today: DayNumber): DayNumber {
  const oldInterval = findLocationInterval(before, today - 1);
  const newInterval = findLocationInterval(after, today - 1);
  if (!oldInterval || !newInterval) return today;
  const hasMovedAcrossToday =
    oldInterval.location !== newInterval.location && oldInterval.from !== newInterval.from;
  return hasMovedAcrossToday ? Math.max(oldInterval.from, newInterval.from) : today;
}

function includesCrewChange(changes: CrewChange[], { day, destination }: CrewChange): boolean {
  return changes.some((change) => change.day === day && change.destination === destination);
}

/** Returns the earliest crew change, up to 12 months ahead, that only one of the schedules has. */
function findFirstDifference(before: Schedule, after: Schedule, today: DayNumber) {
  const range = { ...getNextTwelveMonths(today), from: findComparisonStart(before, after, today) };
  const oldChanges = listCrewChanges(before, range);
  const newChanges = listCrewChanges(after, range);
  const added = newChanges.find((change) => !includesCrewChange(oldChanges, change));
  const removed = oldChanges.find((change) => !includesCrewChange(newChanges, change));
  if (!added || !removed) return added ?? removed;
  return added.day <= removed.day ? added : removed;
}

/**
 * Returns a message such as "Now home Mon Feb 1 (was Fri Jan 29). Back Feb 15.", or null if no
 * coming crew change differs. Setting up the first rotation, or removing the last, moves nothing.
 */
export function buildChangeMessage(
  before: Schedule,
  after: Schedule,
  today: DayNumber,
  { formatDate }: Formatters,
): string | null {
  if (before === after || before.cycles.length === 0 || after.cycles.length === 0) return null;
  const difference = findFirstDifference(before, after, today);
  if (!difference) return null;

  const range = getNextTwelveMonths(difference.day);
  const hasSameDestination = ({ destination }: CrewChange) =>
    destination === difference.destination;
  const formatDay = ({ day }: CrewChange) => formatDate(day, 'weekday').replace(',', '');
  const newChanges = listCrewChanges(after, range);
  const newChange = newChanges.find(hasSameDestination);
  const words = MOVED_WORDS[difference.destination];
  if (!newChange) return `No longer ${words} ${formatDay(difference)}. No new date yet.`;

  let message = `Now ${words} ${formatDay(newChange)}`;
  const oldChange = listCrewChanges(before, range).find(hasSameDestination);
  if (oldChange && !includesCrewChange(newChanges, oldChange)) {
    message += ` (was ${formatDay(oldChange)})`;
  }
  const following = newChanges.find(({ day }) => day > newChange.day);
  if (!following) return `${message}.`;
  return `${message}. ${FOLLOWING_WORDS[following.destination]} ${formatDate(following.day, 'short')}.`;
}
