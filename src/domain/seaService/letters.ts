import { groupItems } from '@/lib/grouping';

import { countDays, intersectRanges, toDayRange, type DayNumber, type DayRange } from '../dates';
import type { Letter } from '../records/seaService';
import type { Interval } from '../timeline';
import { getServiceTextKey } from './serviceHistory';

export type LetterInterval = Interval<{ letter: Letter }>;

/** One company letter: the rows that share a `groupId`, and the dates that it accounts for. */
export interface LetterGroup extends DayRange {
  id: string;
  company: string;
  rows: LetterInterval[];
  dayCount: number;
}

export function getLetterGroupId({ id, groupId }: Letter): string {
  return groupId ?? id;
}

export function toLetterInterval(letter: Letter): LetterInterval {
  return { letter, ...toDayRange(letter.from, letter.to) };
}

/** Returns whether two rows have the same vessel and position on a common date. */
export function areRowsConflicting(left: Letter, right: Letter): boolean {
  return (
    left.service.vesselId === right.service.vesselId &&
    left.from <= right.to &&
    right.from <= left.to &&
    getServiceTextKey(left.service.position) === getServiceTextKey(right.service.position)
  );
}

/** Returns the company letters in order of their first day. */
export function groupLetters(letters: readonly Letter[]): LetterGroup[] {
  return [...groupItems(letters, getLetterGroupId)]
    .map(([id, group]) => {
      const rows = group.map(toLetterInterval);
      const { company, from, to, groupFrom, groupTo } = group[0]!;
      const ranges = [toDayRange(groupFrom ?? from, groupTo ?? to), ...rows];
      return {
        id,
        company,
        rows,
        from: Math.min(...ranges.map((range) => range.from)),
        to: Math.max(...ranges.map((range) => range.to)),
        dayCount: group.reduce((sum, { days }) => sum + days, 0),
      };
    })
    .sort((left, right) => left.from - right.from);
}

/** Returns the share of the letter's days that falls in `range` when they are spread evenly. */
export function spreadLetterDays(interval: LetterInterval, range: DayRange): number {
  const overlap = intersectRanges(interval, range);
  if (!overlap) return 0;
  const countDaysBefore = (day: DayNumber) =>
    Math.floor((interval.letter.days * (day - interval.from)) / countDays(interval));
  return countDaysBefore(overlap.to + 1) - countDaysBefore(overlap.from);
}

/** Returns whether the row's share of `ranges`, which are disjoint parts of it, is an estimate. */
export function isShareApproximate(interval: LetterInterval, ranges: readonly DayRange[]): boolean {
  const rowDateCount = countDays(interval);
  const isPartial = (count: number) => count > 0 && count < rowDateCount;
  const dateCount = ranges.reduce((sum, range) => sum + countDays(range), 0);
  return isPartial(dateCount) && isPartial(interval.letter.days);
}
