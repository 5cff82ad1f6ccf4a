import type { DayNumber, DayRange } from './dates';

/** A value and the days on which it is in force. */
export type Interval<Value> = Value & DayRange;

/** Sorts `entries` and ends each on the day before the next. The last one ends at Infinity. */
export function buildTimeline<Entry extends { from: DayNumber }>(
  entries: readonly Entry[],
): Interval<Entry>[] {
  return [...entries]
    .sort((left, right) => left.from - right.from)
    .map((entry, index, sorted) => ({ ...entry, to: (sorted[index + 1]?.from ?? Infinity) - 1 }));
}

/** Finds the interval that contains `day` by binary search. */
export function findInterval<Entry extends DayRange>(
  timeline: readonly Entry[],
  day: DayNumber,
): Entry | undefined {
  let low = 0;
  let high = timeline.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    const interval = timeline[middle]!;
    if (day < interval.from) high = middle - 1;
    else if (day > interval.to) low = middle + 1;
    else return interval;
  }
  return undefined;
}
