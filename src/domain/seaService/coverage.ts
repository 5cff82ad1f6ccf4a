import { intersectRanges, isInRange, type DayRange } from '../dates';
import { formatCount, type Formatters } from '../formatting';
import { isShareApproximate, type LetterGroup, type LetterInterval } from './letters';
import type { ServiceLog } from './serviceLog';
import { getFirstScheduledDay } from '../schedule/schedule';

/** Returns the parts of `range` outside `excluded`, which is sorted by `from` and may overlap. */
export function subtractRanges(range: DayRange, excluded: readonly DayRange[]): DayRange[] {
  const parts: DayRange[] = [];
  let from = range.from;
  for (const other of excluded) {
    if (other.from > range.to) break;
    if (other.from > from) parts.push({ from, to: other.from - 1 });
    from = Math.max(from, other.to + 1);
  }
  return from <= range.to ? [...parts, { from, to: range.to }] : parts;
}

/** Returns the parts of `range` on which the letter row counts: its dates with no rotation in force. */
export function listCountedRanges(log: ServiceLog, row: LetterInterval, range: DayRange) {
  const overlap = intersectRanges(row, range);
  return overlap ? subtractRanges(overlap, log.schedule.cycles) : [];
}

/** Returns the first adjustment that adds days on a date on which `group` also counts. */
export function findOverlappingAdjustment(log: ServiceLog, group: LetterGroup) {
  const countedRanges = subtractRanges(group, log.schedule.cycles);
  return log.adjustments.find(
    ({ day, adjustment }) =>
      adjustment.days > 0 && countedRanges.some((range) => isInRange(day, range)),
  )?.adjustment;
}

/** Returns whether a total over `range` counts only a part of one of `rows`. */
export function cutsThroughLetter(
  log: ServiceLog,
  rows: readonly LetterInterval[],
  range: DayRange,
): boolean {
  return rows.some((row) => isShareApproximate(row, listCountedRanges(log, row, range)));
}

/** Returns the parts of the finite `range` with no schedule and no letter. Time between jobs is known. */
export function listUnknownRanges(log: ServiceLog, range: DayRange): DayRange[] {
  const { schedule, letterGroups } = log;
  const sinceFirstRotation = { from: getFirstScheduledDay(schedule) ?? Infinity, to: range.to };
  const betweenJobs = subtractRanges(sinceFirstRotation, schedule.jobs);
  const knownRanges: DayRange[] = [...schedule.cycles, ...betweenJobs, ...letterGroups];
  return subtractRanges(
    range,
    knownRanges.sort((left, right) => left.from - right.from),
  );
}

/** Returns the sentence that names the first `maxCount` of `unknownRanges`, or null if it is empty. */
export function describeUnknownRanges(
  unknownRanges: readonly DayRange[],
  { formatRange }: Pick<Formatters, 'formatRange'>,
  maxCount = 1,
): string | null {
  if (unknownRanges.length === 0) return null;
  const dates = unknownRanges.slice(0, maxCount).map((range) => formatRange(range));
  const otherCount = unknownRanges.length - maxCount;
  const others = otherCount > 0 ? ` and ${formatCount(otherCount, 'other period')}` : '';
  return `Nothing is recorded for ${dates.join('; ')}${others}.`;
}
