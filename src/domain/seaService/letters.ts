import { countDays, intersectRanges, type DayNumber, type DayRange } from '../dates';
import type { Letter } from '../records/seaService';
import type { Schedule } from '../schedule/schedule';
import type { Interval } from '../timeline';

export type LetterInterval = Interval<{ letter: Letter }>;

/** Returns the parts of `range` on which no rotation is in force. */
export function listUnscheduledRanges({ cycles }: Schedule, range: DayRange): DayRange[] {
  const gaps: DayRange[] = [];
  let from = range.from;
  for (const cycle of cycles) {
    if (cycle.from > range.to) break;
    if (cycle.from > from) gaps.push({ from, to: cycle.from - 1 });
    from = Math.max(from, cycle.to + 1);
  }
  return from <= range.to ? [...gaps, { from, to: range.to }] : gaps;
}

/** Returns the share of the letter's days that falls in `range` when they are spread evenly. */
export function spreadLetterDays(interval: LetterInterval, range: DayRange): number {
  const overlap = intersectRanges(interval, range);
  if (!overlap) return 0;
  const countDaysBefore = (day: DayNumber) =>
    Math.floor((interval.letter.days * (day - interval.from)) / countDays(interval));
  return countDaysBefore(overlap.to + 1) - countDaysBefore(overlap.from);
}
