import { sortByText } from '@/lib/sorting';

import { toDayRange, type IsoDate } from '../dates';
import { buildHistory, findInterval } from '../timeline';

/** An entry that applies from a date. Null means from the start of its job. */
export interface HistoryEntry {
  from: IsoDate | null;
}

const DECIMAL_PATTERN = /^\d+(\.\d+)?$/;

export function sortHistory<Entry extends HistoryEntry>(entries: readonly Entry[]): Entry[] {
  return sortByText(entries, ({ from }) => from ?? '');
}

/** Returns the entry in force on `date`, where null is the start of the job. */
export function findEntryAt<Entry extends HistoryEntry>(
  entries: readonly Entry[],
  date: IsoDate | null,
): Entry | undefined {
  return findInterval(buildHistory(entries), toDayRange(date, null).from)?.item;
}

/** Compares two scalar field values. The decimal strings "300" and "300.00" are equal. */
export function isSameValue(left: unknown, right: unknown): boolean {
  const isDecimal = (value: unknown) => typeof value === 'string' && DECIMAL_PATTERN.test(value);
  return isDecimal(left) && isDecimal(right) ? Number(left) === Number(right) : left === right;
}

export function hasSameValues<Field extends string>(
  left: Partial<Record<Field, unknown>>,
  right: Partial<Record<Field, unknown>>,
  fields: readonly Field[],
): boolean {
  return fields.every((field) => isSameValue(left[field], right[field]));
}
