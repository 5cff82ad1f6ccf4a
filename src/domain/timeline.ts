import { toDayRange, type DayNumber, type DayRange, type IsoDate } from './dates';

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

/** Returns the timeline of records that each apply from `from`. Null means from the beginning. */
export function buildHistory<Item extends { from: IsoDate | null }>(
  items: readonly Item[],
): Interval<{ item: Item }>[] {
  return buildTimeline(items.map((item) => ({ item, from: toDayRange(item.from, null).from })));
}

/** Returns the index of the interval that contains `day`, or -1. It uses binary search. */
export function findIntervalIndex(timeline: readonly DayRange[], day: DayNumber): number {
  let low = 0;
  let high = timeline.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    const interval = timeline[middle]!;
    if (day < interval.from) high = middle - 1;
    else if (day > interval.to) low = middle + 1;
    else return middle;
  }
  return -1;
}

export function findInterval<Entry extends DayRange>(
  timeline: readonly Entry[],
  day: DayNumber,
): Entry | undefined {
  const index = findIntervalIndex(timeline, day);
  return index === -1 ? undefined : timeline[index];
}
