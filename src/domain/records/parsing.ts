import isEqual from 'fast-deep-equal';
import type { z } from 'zod/v3';

import {
  assembleRecords,
  COLLECTION_KEYS,
  COLLECTIONS,
  type CollectionKey,
  type CollectionSpec,
  type Records,
} from '.';
import { RecordError } from '../errors';
import { settingsSchema } from './settings';

/** Unvalidated values by record key, as read from JSON. */
export type RawValues = Record<string, unknown>;

/** The longest list inside one record. zod reports on every element, so this is checked first. */
const MAX_NESTED_COUNT = 500;

/** Replaces zod's default messages, which are written for programmers. */
function describeIssue(issue: z.ZodIssueOptionalMessage, { data }: z.ErrorMapCtx) {
  if (data === undefined || data === null) return { message: 'It is missing.' };
  if (issue.code !== 'invalid_type') return { message: 'Its value isn’t allowed.' };
  return { message: `It must be of type ${issue.expected}, not ${issue.received}.` };
}

/** Throws a RecordError for the first issue. `location` names `value`, as in "credential 2". */
export function parseValue<Value>(
  schema: CollectionSpec<Value>['schema'],
  value: unknown,
  key: string,
  location: string,
): Value {
  const result = schema.safeParse(value, { errorMap: describeIssue });
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  const field = path.filter((segment) => typeof segment === 'string').at(-1);
  throw new RecordError(message, { key, location, field });
}

/** Throws unless `value` is a list within the count limit of `spec`. Accepts a missing list. */
function assertCount(key: string, { noun, maxCount }: CollectionSpec, value: unknown): void {
  if (value === undefined || value === null) return;
  const location = `${noun}s`;
  if (!Array.isArray(value)) throw new RecordError('It must be a list.', { key, location });
  if (value.length > maxCount) {
    const message = `Hitchlight holds up to ${maxCount.toLocaleString('en-US')} ${noun}s.`;
    throw new RecordError(message, { key, location });
  }
}

/** Checks the length of every list in `specs`, without reading any item. */
export function assertCounts(specs: Record<string, CollectionSpec>, values: RawValues): void {
  for (const [key, spec] of Object.entries(specs)) assertCount(key, spec, values[key]);
}

function parseItem<Item>(key: string, spec: CollectionSpec<Item>, item: unknown, index: number) {
  const location = `${spec.noun} ${index + 1}`;
  const isOversized = (field: unknown) => Array.isArray(field) && field.length > MAX_NESTED_COUNT;
  if (typeof item === 'object' && Object.values(item ?? {}).some(isOversized)) {
    throw new RecordError(`It can list up to ${MAX_NESTED_COUNT} entries.`, { key, location });
  }
  return parseValue(spec.schema, item, key, location);
}

/** Stops at the first invalid item. `values` must have passed `assertCounts`. */
export function parseCollection<Item>(
  key: string,
  spec: CollectionSpec<Item>,
  values: RawValues,
): Item[] {
  const items = values[key];
  return Array.isArray(items) ? items.map((item, index) => parseItem(key, spec, item, index)) : [];
}

/** Parses `values` of the current format. It checks each record alone, not the invariants. */
export function parseRecords(values: RawValues): Records {
  return assembleRecords(
    (key) => parseCollection<unknown>(key, COLLECTIONS[key], values),
    parseValue(settingsSchema, values.settings ?? {}, 'settings', 'settings'),
  );
}

function parseChangedItems(
  key: CollectionKey,
  items: { id: string }[],
  previous: { id: string }[],
) {
  if (items.length > previous.length) assertCount(key, COLLECTIONS[key], items);
  const previousById = new Map(previous.map((item) => [item.id, item]));
  const parsedItems = items.map((item, index) => {
    const previousItem = previousById.get(item.id);
    if (item === previousItem) return item;
    const parsedItem = parseItem<unknown>(key, COLLECTIONS[key], item, index);
    return [previousItem, item].find((candidate) => isEqual(candidate, parsedItem)) ?? parsedItem;
  });
  const holdsParsedItems = (list: unknown[]) =>
    list.length === parsedItems.length && list.every((item, index) => item === parsedItems[index]);
  return [previous, items].find(holdsParsedItems) ?? parsedItems;
}

/**
 * Returns `previous` with `changes` parsed and applied. Every item and list that is equal to its
 * previous value keeps its identity, and so does `previous` itself if nothing differs.
 */
export function parseChanges(previous: Records, changes: Partial<Records>): Records {
  const settings = changes.settings
    ? parseValue(settingsSchema, changes.settings, 'settings', 'settings')
    : previous.settings;
  const records = assembleRecords(
    (key) => {
      const items = changes[key] ?? previous[key];
      return items === previous[key] ? items : parseChangedItems(key, items, previous[key]);
    },
    isEqual(settings, previous.settings) ? previous.settings : settings,
  );
  const isUnchanged =
    records.settings === previous.settings &&
    COLLECTION_KEYS.every((key) => records[key] === previous[key]);
  return isUnchanged ? previous : records;
}
