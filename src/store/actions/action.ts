import type { DayNumber } from '@/domain/dates';
import type { CollectionItem, CollectionKey, Records } from '@/domain/records';
import { assertInvariants } from '@/domain/records/invariants';
import { parseChanges } from '@/domain/records/parsing';

export interface ActionContext {
  today: DayNumber;
  /** The current instant in ISO 8601. */
  timestamp: string;
  createId(): string;
}

/** Returns the new value of each key that it changes, or throws a ValidationError. */
export type RecordsAction = (records: Records, context: ActionContext) => Partial<Records>;

/** `Omit` for each member of a union. */
export type OmitFields<Item, Key extends PropertyKey> = Item extends unknown
  ? Omit<Item, Key>
  : never;

/** The fields of a record as a form provides them. `id` is absent for a new record. */
export type Draft<Item> = OmitFields<Item, 'id'> & { id?: string };

/** Returns the valid records that `action` produces, or throws a ValidationError. */
export function applyAction(records: Records, action: RecordsAction, context: ActionContext) {
  const result = parseChanges(records, action(records, context));
  assertInvariants(result, records);
  return result;
}

/** Replaces the item that has the id of `item`, or appends `item`. */
export function upsertItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}

/** Adds `draft` to the collection under `key`, or replaces the item that has its id. */
export function saveItem<Key extends CollectionKey>(
  key: Key,
  draft: Draft<CollectionItem<Key>>,
): RecordsAction {
  return (records, { createId }) => ({
    [key]: upsertItem<{ id: string }>(records[key], { ...draft, id: draft.id ?? createId() }),
  });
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
