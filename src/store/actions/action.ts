import type { DayNumber } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import { RECORD_KEYS, type CollectionKey, type Records } from '@/domain/records';

export interface ActionContext {
  today: DayNumber;
  /** The current instant in ISO 8601. */
  timestamp: string;
  createId(): string;
}

/** Returns the new value of each key that it changes, or throws a ValidationError. */
export type RecordsAction = (records: Records, context: ActionContext) => Partial<Records>;

/** The fields of a record as a form provides them. `id` is absent for a new record. */
export type Draft<Item> = Item extends unknown ? Omit<Item, 'id'> & { id?: string } : never;

/** Replaces the item that has the id of `item`, or appends `item`. */
export function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}

export function removeItem(key: CollectionKey, id: string): RecordsAction {
  return (records) => ({ [key]: records[key].filter((item) => item.id !== id) });
}

/** Combines `actions` into one atomic action. Each receives the result of the previous ones. */
export function combineActions(...actions: RecordsAction[]): RecordsAction {
  return (records, context) =>
    actions.reduce<Partial<Records>>(
      (changes, action) => ({ ...changes, ...action({ ...records, ...changes }, context) }),
      {},
    );
}

/** Reverts the records that differ between `before` and `after`, unless they changed again. */
export function revertChanges(before: Records, after: Records): RecordsAction {
  const keys = RECORD_KEYS.filter((key) => key !== 'settings' && before[key] !== after[key]);
  return (records) => {
    if (keys.some((key) => records[key] !== after[key])) {
      throw new ValidationError(
        'That can’t be undone, because you have made another change since.',
      );
    }
    return Object.fromEntries(keys.map((key) => [key, before[key]]));
  };
}
